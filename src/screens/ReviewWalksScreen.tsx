import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { EmptyMessage } from '../components/common/EmptyMessage';
import { getGroupPosition } from '../components/common/GroupedRow';
import { RidgeIllustration } from '../components/common/illustrations';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { VirtualList } from '../components/common/VirtualList';
import { OutdatedWalkRow } from '../components/walks/OutdatedWalkRow';
import { findOutdatedWalks, takeSnapshot } from '../domain/walks/snapshots';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useAppDispatch } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats } from '../store/memoizedFunctions';
import { retakeSnapshots } from '../store/walkThunks';

function toggleMember(ids: ReadonlySet<string>, id: string): Set<string> {
  const result = new Set(ids);
  return result.delete(id) ? result : result.add(id);
}

export function ReviewWalksScreen({
  route: { params },
}: ScreenProps<'ReviewWalks'>): ReactElement {
  const dispatch = useAppDispatch();
  const { formatCount } = useFormatter();
  const { route, waypoints, walks } = useRouteRecord(params.routeId);
  const { isRunning, saveAndClose } = useSubmission();
  const stats = getProfileStats(waypoints);
  const currentSnapshot = useMemo(() => takeSnapshot(stats), [stats]);
  const outdatedWalks = useMemo(
    () => findOutdatedWalks(walks, stats),
    [walks, stats],
  );

  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const toggleWalk = useCallback(
    (walkId: string) => setSelectedIds(ids => toggleMember(ids, walkId)),
    [],
  );
  const selectedWalks = outdatedWalks.filter(walk => selectedIds.has(walk.id));
  const selectionLink =
    selectedWalks.length === outdatedWalks.length
      ? { label: 'Select none', onPress: () => setSelectedIds(new Set()) }
      : {
          label: 'Select all',
          onPress: () =>
            setSelectedIds(new Set(outdatedWalks.map(walk => walk.id))),
        };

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
            saveAndClose(() => dispatch(retakeSnapshots(route.id, selectedIds)))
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
              link={selectionLink}
            />
          </View>
        }
        renderItem={({ item, index }) => (
          <OutdatedWalkRow
            walk={item}
            currentSnapshot={currentSnapshot}
            isSelected={selectedIds.has(item.id)}
            onToggle={toggleWalk}
            {...getGroupPosition(index, outdatedWalks.length)}
          />
        )}
      />
    </Screen>
  );
}
