import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../components/common/Button';
import { EmptyMessage } from '../components/common/EmptyMessage';
import { RidgeIllustration } from '../components/common/illustrations';
import { LAYOUT } from '../styles/layout';

export function UnexpectedErrorScreen({
  onReset,
}: {
  onReset(): void;
}): ReactElement {
  return (
    <SafeAreaView style={LAYOUT.fill}>
      <EmptyMessage
        illustration={<RidgeIllustration isFaded />}
        title="Something went wrong"
        message="Everything you saved is safe. Go back to your routes to carry on."
      >
        <Button label="Back to routes" onPress={onReset} />
      </EmptyMessage>
    </SafeAreaView>
  );
}
