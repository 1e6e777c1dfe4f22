import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { StaticProfile } from '../components/charts/StaticProfile';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { RouteFigures } from '../components/routes/RouteFigures';
import { SectionEndRow } from '../components/routes/SectionEndRow';
import { TimeEstimateCard } from '../components/routes/TimeEstimateCard';
import { extractSection, nameSection } from '../domain/routes/sections';
import { useSubmission } from '../hooks/forms/useSubmission';
import { useAppDispatch } from '../hooks/storeHooks';
import { useFormatter } from '../hooks/useFormatter';
import { usePace } from '../hooks/usePace';
import { useRouteRecord } from '../hooks/useRouteRecord';
import { replaceWithRoute } from '../navigation/navigationActions';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats, getSlopes } from '../store/memoizedFunctions';
import { insertRoute } from '../store/routeThunks';
import { LAYOUT } from '../styles/layout';

const CHART_HEIGHT = 216;

export function SectionScreen({
  navigation,
  route: { params },
}: ScreenProps<'Section'>): ReactElement {
  const { routeId, fromId, toId } = params;
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const { isRunning, saveAndClose } = useSubmission();
  const { route, waypoints, walks } = useRouteRecord(routeId);
  const pace = usePace(walks);

  function findIndex(
    waypointId: string | undefined,
    defaultIndex: number,
  ): number {
    const index = waypoints.findIndex(({ id }) => id === waypointId);
    return index < 0 ? defaultIndex : index;
  }

  const fromIndex = findIndex(fromId, 0);
  const toIndex = findIndex(toId, waypoints.length - 1);
  // An Undo can empty the route while this screen is open.
  const section = useMemo(
    () =>
      waypoints.length === 0
        ? []
        : extractSection(waypoints, fromIndex, toIndex),
    [waypoints, fromIndex, toIndex],
  );
  const stats = getProfileStats(section);

  function saveSection(): Promise<string | false> {
    const name = nameSection(
      route.name,
      [waypoints[fromIndex], waypoints[toIndex]],
      formatter,
    );
    return dispatch(
      insertRoute({ name, notes: null }, section, 'New route created'),
    );
  }

  return (
    <Screen
      header={<StackHeader title="Measure a section" subtitle={route.name} />}
      footer={
        <Button
          label="Save as a route"
          isDisabled={!stats.hasProfile}
          isBusy={isRunning}
          onPress={() => saveAndClose(saveSection, replaceWithRoute)}
        />
      }
    >
      <ScrollView contentContainerStyle={[LAYOUT.screenContent, LAYOUT.stack]}>
        {section.length > 0 && (
          <View>
            <SectionEndRow
              label="From"
              waypoints={waypoints}
              index={fromIndex}
              isFirst
              isLast={false}
              onPress={() =>
                navigation.navigate('ChooseWaypoint', {
                  routeId,
                  end: 'fromId',
                })
              }
            />
            <SectionEndRow
              label="To"
              waypoints={waypoints}
              index={toIndex}
              isFirst={false}
              isLast
              onPress={() =>
                navigation.navigate('ChooseWaypoint', { routeId, end: 'toId' })
              }
            />
          </View>
        )}
        {toIndex < fromIndex && (
          <Notice message="This is the way back, so ascent and descent swap." />
        )}
        {stats.hasProfile ? (
          <>
            <StaticProfile
              points={section}
              stats={stats}
              height={CHART_HEIGHT}
              hasKey
            />
            <RouteFigures stats={stats} slopes={getSlopes(section)} />
            <TimeEstimateCard stats={stats} pace={pace} />
          </>
        ) : (
          <Notice message="Choose two different waypoints." />
        )}
      </ScrollView>
    </Screen>
  );
}
