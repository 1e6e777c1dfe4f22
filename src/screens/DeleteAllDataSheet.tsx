import type { ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ShareIcon } from '../components/common/icons';
import { TypedConfirmationSheet } from '../components/sheets/TypedConfirmationSheet';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useDataSummary } from '../hooks/useDataSummary';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { popToRoutes } from '../navigation/navigationActions';
import { exportAllData } from '../store/exportThunks';
import { deleteAllData } from '../store/resetThunks';
import { selectHasCachedExport, selectHasRoutes } from '../store/selectors';

export function DeleteAllDataSheet(): ReactElement {
  const dispatch = useAppDispatch();
  const dataSummary = useDataSummary();
  const hasRoutes = useAppSelector(selectHasRoutes);
  const exportNote = useAppSelector(selectHasCachedExport)
    ? ' The copy of your recent export stays in the app for a day, so that it can finish sending.'
    : '';
  const { isRunning, runTask } = useExclusiveTask();

  return (
    <TypedConfirmationSheet
      title="Delete all data?"
      confirmLabel="Delete everything"
      onConfirm={() => dispatch(deleteAllData())}
      getCloseAction={popToRoutes}
    >
      <AppText color="onSurfaceMuted">{`This removes ${dataSummary} from this phone, and resets your settings. It can't be undone.${exportNote}`}</AppText>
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
