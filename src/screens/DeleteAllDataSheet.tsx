import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ShareIcon } from '../components/common/icons';
import { TypedConfirmationSheet } from '../components/sheets/TypedConfirmationSheet';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useDataSummary } from '../hooks/useDataSummary';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import type { ScreenProps } from '../navigation/routeParams';
import { exportAllData } from '../store/exportThunks';
import { deleteAllData } from '../store/resetThunks';
import { selectHasRoutes } from '../store/selectors';

export function DeleteAllDataSheet({
  navigation,
}: ScreenProps<'DeleteAllData'>): ReactElement {
  const dispatch = useAppDispatch();
  const dataSummary = useDataSummary();
  const hasRoutes = useAppSelector(selectHasRoutes);
  const { isRunning, runTask } = useExclusiveTask();

  async function confirmDeletion(): Promise<void> {
    if ((await dispatch(deleteAllData())) && navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Routes' });
    }
  }

  return (
    <TypedConfirmationSheet
      title="Delete all data?"
      confirmLabel="Delete everything"
      onConfirm={confirmDeletion}
    >
      <AppText color="onSurfaceMuted">{`This removes ${dataSummary} from this phone, and resets your settings. It can't be undone.`}</AppText>
      {hasRoutes && (
        <Button
          label="Export first"
          variant="secondary"
          icon={ShareIcon}
          isBusy={isRunning}
          onPress={() => runTask(() => dispatch(exportAllData()))}
        />
      )}
    </TypedConfirmationSheet>
  );
}
