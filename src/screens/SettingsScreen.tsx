import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { displayName, version } from '../../app.json';
import { ActionList } from '../components/common/ActionList';
import { AppText } from '../components/common/AppText';
import {
  ArchiveRestoreIcon,
  FileSpreadsheetIcon,
  ShareIcon,
  TrashIcon,
} from '../components/common/icons';
import { Screen } from '../components/common/Screen';
import { TabTitle } from '../components/common/TabTitle';
import { DisplaySettings } from '../components/settings/DisplaySettings';
import { PrivacyStatement } from '../components/settings/PrivacyStatement';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useDataSummary } from '../hooks/useDataSummary';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { exportAllData, exportWalkSpreadsheet } from '../store/exportThunks';
import { pickRestoreFile } from '../store/restoreThunks';
import {
  selectHasCachedExport,
  selectHasRoutes,
  selectWalkCount,
} from '../store/selectors';
import { saveSettings } from '../store/settingsThunks';
import { LAYOUT } from '../styles/layout';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const dataSummary = useDataSummary();
  const hasRoutes = useAppSelector(selectHasRoutes);
  const hasCachedExport = useAppSelector(selectHasCachedExport);
  const exportTask = useExclusiveTask();
  const spreadsheetTask = useExclusiveTask();
  const hasWalks = useAppSelector(state => selectWalkCount(state) > 0);
  const restoreTask = useExclusiveTask();

  async function startRestore(): Promise<void> {
    if (await dispatch(pickRestoreFile())) {
      navigation.navigate('Restore');
    }
  }

  return (
    <Screen isTab header={<TabTitle title="Settings" />}>
      <ScrollView contentContainerStyle={[LAYOUT.screenContent, LAYOUT.stack]}>
        <DisplaySettings
          settings={settings}
          onChange={changes => dispatch(saveSettings(changes))}
        />
        <ActionList
          actions={[
            {
              icon: ShareIcon,
              title: 'Export all data',
              subtitle: hasRoutes
                ? `${dataSummary} as a JSON file`
                : 'Nothing to export yet',
              isDisabled: !hasRoutes,
              isBusy: exportTask.isRunning,
              onPress: () =>
                exportTask.runTask(() => dispatch(exportAllData())),
            },
            {
              icon: FileSpreadsheetIcon,
              title: 'Export walks as a spreadsheet',
              subtitle: hasWalks
                ? 'A CSV file. Only the JSON export can be restored'
                : 'No walks to export yet',
              isDisabled: !hasWalks,
              isBusy: spreadsheetTask.isRunning,
              onPress: () =>
                spreadsheetTask.runTask(() =>
                  dispatch(exportWalkSpreadsheet()),
                ),
            },
            {
              icon: ArchiveRestoreIcon,
              title: 'Restore from export',
              subtitle: 'Bring your walks to this phone',
              isBusy: restoreTask.isRunning,
              onPress: () => restoreTask.runTask(startRestore),
            },
            {
              icon: TrashIcon,
              title: 'Delete all data',
              subtitle: hasCachedExport
                ? 'Removes everything but your recent export, which stays for a day'
                : 'Removes everything from this phone',
              color: 'danger',
              onPress: () => navigation.navigate('DeleteAllData'),
            },
          ]}
        />
        <PrivacyStatement />
        <AppText
          variant="caption"
          style={LAYOUT.centeredText}
        >{`${displayName} ${version}`}</AppText>
      </ScrollView>
    </Screen>
  );
}
