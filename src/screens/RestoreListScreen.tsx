import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ChangeRow } from '../components/common/ChangeRow';
import { GroupedList } from '../components/common/GroupedList';
import { CheckIcon } from '../components/common/icons';
import { LinkButton } from '../components/common/LinkButton';
import { RowContent } from '../components/common/RowContent';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { Surface } from '../components/common/Surface';
import { RestoreFileCard } from '../components/settings/RestoreFileCard';
import { indexById } from '../domain/dataChange';
import type { ExportContent } from '../domain/export/exportFile';
import {
  isAddition,
  isAvailable,
  listRestoreItems,
  type RestoreItem,
} from '../domain/export/restorePlan';
import { describeRestoreItem } from '../domain/export/restoreText';
import { createFigure } from '../domain/format/formatter';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { useSelection } from '../hooks/useSelection';
import { useToday } from '../hooks/useToday';
import { popToRoutes } from '../navigation/navigationActions';
import { applyRestore } from '../store/restoreThunks';
import { createFlexibleStyle, LAYOUT } from '../styles/layout';

const MIN_HINT_WIDTH = 140;

interface RestoreListScreenProps {
  fileName: string;
  content: ExportContent;
}

/** The state of "Restore from export" in which the file is valid. */
export function RestoreListScreen({
  fileName,
  content,
}: RestoreListScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const today = useToday();
  const { guard, isRunning, saveAndClose } = useSubmission();
  const { fontScale } = useScreenLayout();
  const { dataSet } = content;
  const records = useAppSelector(state => state.records);
  const groups = useMemo(
    () => listRestoreItems(dataSet, records),
    [dataSet, records],
  );
  const routesById = useMemo(
    () =>
      indexById([...dataSet.routes, ...records.map(record => record.route)]),
    [dataSet, records],
  );
  const items = groups.flatMap(group => group.items);
  const { selectedKeys, toggleKey, toggleAllLink } = useSelection(
    items.map(item => item.key),
    items.filter(isAddition).map(item => item.key),
  );
  const isChecked = (item: RestoreItem): boolean =>
    selectedKeys.has(item.key) && isAvailable(item, selectedKeys);

  const header = <StackHeader title="Restore from export" />;
  const fileCard = <RestoreFileCard fileName={fileName} dataSet={dataSet} />;
  if (items.length === 0) {
    return (
      <Screen
        header={header}
        footer={<Button label="Done" onPress={() => guard.leaveSheet()} />}
      >
        <ScrollView
          contentContainerStyle={[LAYOUT.screenContent, LAYOUT.stack]}
        >
          {fileCard}
          <Surface>
            <RowContent
              icon={CheckIcon}
              color="ascent"
              title="Nothing to restore"
              subtitle="Everything in this file is already on this phone"
            />
          </Surface>
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Restore"
          isDisabled={!items.some(isChecked)}
          isBusy={isRunning}
          onPress={() =>
            saveAndClose(
              () => dispatch(applyRestore(content, selectedKeys)),
              popToRoutes,
            )
          }
        />
      }
    >
      <GroupedList
        groups={groups}
        header={
          <View style={LAYOUT.stack}>
            {fileCard}
            <View style={LAYOUT.spread}>
              <AppText
                variant="secondary"
                style={createFlexibleStyle(MIN_HINT_WIDTH * fontScale)}
              >
                {records.length === 0
                  ? 'Tick what to restore. Your settings are restored too.'
                  : 'Tick what to restore. Each arrow leads from this phone to the file. No route or walk is deleted.'}
              </AppText>
              <LinkButton {...toggleAllLink} />
            </View>
          </View>
        }
        renderHeading={group => (
          <SectionHeader
            title={group.storedRoute?.name ?? 'Not on this phone'}
          />
        )}
        renderItem={(item: RestoreItem, position) => {
          const { title, ...text } = describeRestoreItem(item, {
            formatter,
            today,
            routesById,
          });
          return (
            <ChangeRow
              title={createFigure(title)}
              {...text}
              {...position}
              isChecked={isChecked(item)}
              isDisabled={!isAvailable(item, selectedKeys)}
              onToggle={() => toggleKey(item.key)}
            />
          );
        }}
      />
    </Screen>
  );
}
