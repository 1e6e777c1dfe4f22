import { useEffect, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { FileXIcon } from '../components/common/icons';
import { RowContent } from '../components/common/RowContent';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { Surface } from '../components/common/Surface';
import { useAnnouncement } from '../hooks/announcements';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { restoreClosed } from '../store/restoreSlice';
import { pickRestoreFile } from '../store/restoreThunks';
import { LAYOUT } from '../styles/layout';
import { RestoreListScreen } from './RestoreListScreen';

export function RestoreScreen(): ReactElement | null {
  const dispatch = useAppDispatch();
  const file = useAppSelector(state => state.restore);
  const { isRunning, runTask } = useExclusiveTask();

  useAnnouncement(file?.content.error);

  // Releases the file's rows.
  useEffect(
    () => () => {
      dispatch(restoreClosed());
    },
    [dispatch],
  );

  if (file === null) {
    return null;
  }
  const {
    fileName,
    content: { value: content, error },
  } = file;
  if (error === undefined) {
    return <RestoreListScreen fileName={fileName} content={content} />;
  }

  return (
    <Screen
      header={<StackHeader title="Can't restore this file" />}
      footer={
        <Button
          label="Choose another file"
          isBusy={isRunning}
          onPress={() => runTask(() => dispatch(pickRestoreFile()))}
        />
      }
    >
      <ScrollView contentContainerStyle={[LAYOUT.screenContent, LAYOUT.stack]}>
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
      </ScrollView>
    </Screen>
  );
}
