import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ChangeRow } from '../components/common/ChangeRow';
import { EmptyMessage } from '../components/common/EmptyMessage';
import { getGroupPosition } from '../components/common/GroupedRow';
import { RidgeIllustration } from '../components/common/illustrations';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { VirtualList } from '../components/common/VirtualList';
import { formatDate } from '../domain/format/dates';
import { describeSnapshotChanges } from '../domain/walks/snapshotChanges';
import { findOutdatedWalks, takeSnapshot } from '../domain/walks/snapshots';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useAppDispatch } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useSelection } from '../hooks/useSelection';
import { useToday } from '../hooks/useToday';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/memoizedFunctions';
import { retakeSnapshots } from '../store/walkThunks';

export function ReviewWalksScreen({
  route: { params },
}: ScreenProps<'ReviewWalks'>): ReactElement {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { formatCount } = formatter;
  const today = useToday();
  const { route, waypoints, walks } = useRouteRecord(params.routeId);
  const { isRunning, saveAndClose } = useSubmission();
  const stats = getProfileStats(waypoints);
  const outdatedWalks = useMemo(
    () => findOutdatedWalks(walks, stats),
    [walks, stats],
  );

  const { selectedKeys, toggleKey, toggleAllLink } = useSelection(
    outdatedWalks.map(walk => walk.id),
  );
  const selectedWalks = outdatedWalks.filter(walk => selectedKeys.has(walk.id));

  const header = <StackHeader title="Review walks" subtitle={route.name} />;
  if (outdatedWalks.length === 0) {
    return (
      <Screen header={header}>
        <EmptyMessage
          illustration={<RidgeIllustration />}
          title="All up to date"
          message="Every walk matches the route as it is now."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={
            selectedWalks.length === 0
              ? 'Update walks'
              : `Update ${formatCount(selectedWalks.length, 'walk')}`
          }
          isDisabled={selectedWalks.length === 0}
          isBusy={isRunning}
          onPress={() =>
            saveAndClose(() =>
              dispatch(retakeSnapshots(route.id, selectedKeys)),
            )
          }
        />
      }
    >
      <VirtualList
        data={outdatedWalks}
        keyExtractor={walk => walk.id}
        ListHeaderComponent={
          <View>
            <AppText color="onSurfaceMuted">
              Each walk keeps the figures its route had when you logged it. If
              you were fixing a mistake, tick the walks that should take the new
              figures.
            </AppText>
            <SectionHeader
              title={formatCount(outdatedWalks.length, 'walk')}
              link={toggleAllLink}
            />
          </View>
        }
        renderItem={({ item: walk, index }) => {
          const date = formatDate(walk.date, today);
          const duration = formatter.formatWalkTime(walk.durationS);
          return (
            <ChangeRow
              title={{
                text: `${date} · ${duration.text}`,
                spoken: `${date}, ${duration.spoken}`,
              }}
              changes={describeSnapshotChanges(
                walk,
                takeSnapshot(stats),
                formatter,
              )}
              isChecked={selectedKeys.has(walk.id)}
              onToggle={() => toggleKey(walk.id)}
              {...getGroupPosition(index, outdatedWalks.length)}
            />
          );
        }}
      />
    </Screen>
  );
}
