import { useEffect, type ReactElement } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { FileXIcon } from '../components/common/icons';
import { RowContent } from '../components/common/RowContent';
import { Surface } from '../components/common/Surface';
import { RestoreSummary } from '../components/settings/RestoreSummary';
import { Sheet } from '../components/sheets/Sheet';
import { useAnnouncement } from '../hooks/announcements';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { popToRoutes } from '../navigation/navigationActions';
import type { ScreenProps } from '../navigation/routeParams';
import { restoreClosed } from '../store/restoreSlice';
import { applyRestore, pickRestoreFile } from '../store/restoreThunks';

export function RestoreSheet({
  navigation,
}: ScreenProps<'Restore'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const pendingRestore = useAppSelector(state => state.restore);
  const { isRunning, saveAndClose } = useSubmission();
  const { runTask } = useExclusiveTask();

  useAnnouncement(pendingRestore?.preview.error);

  // Releases the file's rows.
  useEffect(
    () => () => {
      dispatch(restoreClosed());
    },
    [dispatch],
  );

  if (pendingRestore === null) {
    return null;
  }
  const {
    fileName,
    preview: { value: preview, error },
  } = pendingRestore;

  if (error !== undefined) {
    return (
      <Sheet
        title="Can't restore this file"
        footer={
          <Button
            label="Choose another file"
            isBusy={isRunning}
            onPress={() => runTask(() => dispatch(pickRestoreFile()))}
          />
        }
      >
        <Surface accessible role="alert">
          <RowContent
            icon={FileXIcon}
            color="danger"
            title={fileName}
            subtitle={error}
          />
        </Surface>
        <AppText variant="secondary">
          Nothing on this phone has changed.
        </AppText>
      </Sheet>
    );
  }

  const hasAdditions =
    preview.additions.routes.length + preview.additions.walks.length > 0;
  return (
    <Sheet
      title="Restore from export"
      footer={
        hasAdditions ? (
          <Button
            label="Restore"
            isBusy={isRunning}
            onPress={() =>
              saveAndClose(() => dispatch(applyRestore(preview)), popToRoutes)
            }
          />
        ) : (
          <Button label="Done" onPress={() => navigation.goBack()} />
        )
      }
    >
      <RestoreSummary
        {...preview}
        fileName={fileName}
        hasAdditions={hasAdditions}
        appliesSettings={preview.settings !== null}
      />
    </Sheet>
  );
}
