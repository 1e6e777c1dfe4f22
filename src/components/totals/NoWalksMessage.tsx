import type { ReactElement } from 'react';
import { Button } from '../common/Button';
import { EmptyMessage } from '../common/EmptyMessage';
import { BarsIllustration } from '../common/illustrations';

export function NoWalksMessage({
  onOpenRoutes,
}: {
  onOpenRoutes(): void;
}): ReactElement {
  return (
    <EmptyMessage
      illustration={<BarsIllustration />}
      title="Log a walk to see totals."
      message="Your distance, climb and hours add up here, month by month."
    >
      <Button label="Go to routes" onPress={onOpenRoutes} />
    </EmptyMessage>
  );
}
