import type { ReactElement } from 'react';
import { Button } from '../components/common/Button';
import { EmptyMessage } from '../components/common/EmptyMessage';
import { RidgeIllustration } from '../components/common/illustrations';
import { LinkButton } from '../components/common/LinkButton';
import { Screen } from '../components/common/Screen';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import type { ScreenProps } from '../navigation/routeParams';
import { retryOpen } from '../store/startupThunks';

const OPEN_FAILURE_TEXT = {
  title: "Couldn't open your routes",
  message:
    'Nothing has been deleted. If this keeps happening, free some storage on your phone and try again.',
};

const NEWER_SCHEMA_TEXT = {
  title: 'Update Ridgebook',
  message:
    'Your routes were saved by a newer version of Ridgebook. They have been left untouched. Update the app to open them.',
};

export function DatabaseErrorScreen({
  navigation,
}: ScreenProps<'DatabaseError'>): ReactElement {
  const dispatch = useAppDispatch();
  const isNewerSchema = useAppSelector(
    state => state.session.databaseStatus === 'newerSchema',
  );
  const hasRetryFailed = useAppSelector(
    state => state.session.openFailureCount > 1,
  );
  const { isRunning, runTask } = useExclusiveTask();

  return (
    <Screen>
      <EmptyMessage
        illustration={<RidgeIllustration isFaded />}
        {...(isNewerSchema ? NEWER_SCHEMA_TEXT : OPEN_FAILURE_TEXT)}
      >
        <Button
          label="Try again"
          isBusy={isRunning}
          onPress={() => runTask(() => dispatch(retryOpen()))}
        />
        {hasRetryFailed && !isRunning && (
          <LinkButton
            label="Start over"
            color="danger"
            onPress={() => navigation.navigate('StartOver')}
          />
        )}
      </EmptyMessage>
    </Screen>
  );
}
