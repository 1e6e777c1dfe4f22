import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { InteractiveProfile } from '../components/charts/InteractiveProfile';
import { ProfilePlaceholder } from '../components/charts/ProfilePlaceholder';
import { ActionRow } from '../components/common/ActionList';
import { DeferredContent } from '../components/common/DeferredContent';
import { IconButton } from '../components/common/IconButton';
import { ClipboardPasteIcon, EllipsisIcon } from '../components/common/icons';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { StackHeader } from '../components/common/StackHeader';
import { Surface } from '../components/common/Surface';
import { RouteActions } from '../components/routes/RouteActions';
import { RouteFigures } from '../components/routes/RouteFigures';
import { RouteNotes } from '../components/routes/RouteNotes';
import { StartOffsetNotice } from '../components/routes/StartOffsetNotice';
import { TimeEstimateCard } from '../components/routes/TimeEstimateCard';
import { HistoryStrip } from '../components/walks/HistoryStrip';
import { RecentWalks } from '../components/walks/RecentWalks';
import { WaypointSection } from '../components/waypoints/WaypointSection';
import type { RouteRecord } from '../domain/routeRecord';
import { findOutdatedWalks } from '../domain/walks/snapshots';
import { useAppDispatch } from '../hooks/storeHooks';
import { usePace } from '../hooks/usePace';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { useWaypointActions } from '../hooks/useWaypointActions';
import type { ScreenProps } from '../navigation/routeParams';
import {
  getProfileStats,
  getSlopes,
  getWalkHistory,
} from '../store/memoizedFunctions';
import { startAtFirstWaypoint } from '../store/waypointThunks';
import { LAYOUT } from '../styles/layout';

const RouteDetail = memo(function RouteDetailView({
  record,
}: {
  record: RouteRecord;
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { route, waypoints, walks } = record;
  const routeId = route.id;
  const waypointActions = useWaypointActions();
  const stats = getProfileStats(waypoints);
  const pace = usePace(walks);
  const history = getWalkHistory(walks);
  const addWaypoint = (): void =>
    navigation.navigate('WaypointEditor', { routeId });
  const openHistory = (): void =>
    navigation.navigate('WalkHistory', { routeId });
  const reviewLink = {
    label: 'Review',
    onPress: () => navigation.navigate('ReviewWalks', { routeId }),
  };

  return (
    <Screen
      header={
        <StackHeader
          title={route.name}
          action={
            <IconButton
              label="Route menu"
              icon={EllipsisIcon}
              onPress={() => navigation.navigate('RouteMenu', { routeId })}
            />
          }
        />
      }
      footer={
        <RouteActions
          hasProfile={stats.hasProfile}
          onAddWaypoint={addWaypoint}
          onLogWalk={() => navigation.navigate('WalkEditor', { routeId })}
        />
      }
    >
      <ScrollView contentContainerStyle={LAYOUT.screenContent}>
        <View style={LAYOUT.stack}>
          {stats.hasProfile ? (
            <InteractiveProfile
              waypoints={waypoints}
              stats={stats}
              pace={pace}
              onEdit={waypointActions.onEdit}
            />
          ) : (
            <Surface>
              <ProfilePlaceholder />
              <ActionRow
                icon={ClipboardPasteIcon}
                title="Paste a table"
                subtitle="From a website or spreadsheet"
                onPress={() => navigation.navigate('PasteTable', { routeId })}
              />
            </Surface>
          )}
          <RouteFigures
            stats={stats}
            slopes={getSlopes(waypoints)}
            onOpenSlopes={() => navigation.navigate('Slopes', { routeId })}
          />
          <StartOffsetNotice
            waypoints={waypoints}
            onStartAtFirst={() => dispatch(startAtFirstWaypoint(record))}
          />
          <TimeEstimateCard stats={stats} pace={pace} />
        </View>

        <SectionHeader
          title="History"
          link={
            history ? { label: 'See all', onPress: openHistory } : undefined
          }
        />
        <View style={LAYOUT.stack}>
          <HistoryStrip history={history} />
          {findOutdatedWalks(walks, stats).length > 0 && (
            <Notice
              message="Route changed since some walks were logged"
              link={stats.hasProfile ? reviewLink : undefined}
            />
          )}
        </View>

        {route.notes !== null && (
          <RouteNotes
            notes={route.notes}
            onEdit={() =>
              navigation.navigate('EditRoute', { routeId, field: 'notes' })
            }
          />
        )}

        <DeferredContent>
          <WaypointSection
            waypoints={waypoints}
            stats={stats}
            actions={waypointActions}
            onAdd={addWaypoint}
            onShowAll={() => navigation.navigate('AllWaypoints', { routeId })}
          />

          {history !== null && (
            <RecentWalks
              walks={walks}
              history={history}
              onOpenWalk={walk =>
                navigation.navigate('WalkEditor', { routeId, walkId: walk.id })
              }
              onSeeAll={openHistory}
            />
          )}
        </DeferredContent>
      </ScrollView>
    </Screen>
  );
});

export function RouteDetailScreen({
  route: { params },
}: ScreenProps<'RouteDetail'>): ReactElement {
  const record = useRouteRecord(params.routeId);
  const deferredRecord = useDeferredValue(record);
  // While unfocused, rendering must not delay typing in an editor. While focused, a swiped row must unmount before Undo reinserts it.
  const isFocused = useIsFocused();
  return <RouteDetail record={isFocused ? record : deferredRecord} />;
}
