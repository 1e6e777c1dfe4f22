import { max } from 'd3-array';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StaticProfile } from '../components/charts/StaticProfile';
import { AppText } from '../components/common/AppText';
import { getGroupPosition } from '../components/common/GroupedRow';
import { Screen } from '../components/common/Screen';
import { StackHeader } from '../components/common/StackHeader';
import { VirtualList } from '../components/common/VirtualList';
import { HeightChangeTiles } from '../components/figures/HeightChangeTiles';
import { SlopeRow } from '../components/routes/SlopeRow';
import { describeRoundingGaps } from '../domain/routes/profileText';
import type { Slope } from '../domain/routes/slopes';
import { useFormatter } from '../hooks/useFormatter';
import { useRouteRecord } from '../hooks/useRouteRecord';
import type { ScreenProps } from '../navigation/routeParams';
import { getProfileStats, getSlopes } from '../store/memoizedFunctions';
import { LAYOUT } from '../styles/layout';
import { SCREEN_MARGIN, SPACING } from '../styles/metrics';

const CHART_HEIGHT = 200;

/** "Ascent and descent". The chart stays pinned, so that any row's highlight is in view. */
export function SlopesScreen({
  route: { params },
}: ScreenProps<'Slopes'>): ReactElement {
  const formatter = useFormatter();
  const { waypoints } = useRouteRecord(params.routeId);
  const stats = getProfileStats(waypoints);
  const slopes = getSlopes(waypoints);
  const maxHeightChangeM = max(slopes, slope => slope.heightChangeM) ?? 0;

  const [tappedSlope, setTappedSlope] = useState<Slope | undefined>();
  // An Undo can change the waypoints while this screen is open.
  const selectedSlope = slopes.find(slope => slope === tappedSlope);
  const toggleSlope = useCallback(
    (slope: Slope) =>
      setTappedSlope(current => (current === slope ? undefined : slope)),
    [],
  );

  const roundingNote = describeRoundingGaps(slopes, formatter);
  return (
    <Screen header={<StackHeader title="Ascent and descent" />}>
      <View style={styles.chart}>
        <StaticProfile
          points={waypoints}
          stats={stats}
          height={CHART_HEIGHT}
          highlightedSlope={selectedSlope}
        />
      </View>
      <VirtualList
        data={slopes}
        keyExtractor={slope => String(slope.startIndex)}
        ListHeaderComponent={
          <View style={[LAYOUT.stack, styles.listHeader]}>
            <HeightChangeTiles
              ascent={{ label: 'Ascent', heightChangeM: stats.ascentM }}
              descent={{ label: 'Descent', heightChangeM: stats.descentM }}
            />
            <AppText variant="secondary">
              Every climb counts. Going down never takes away from going up.
            </AppText>
          </View>
        }
        ListFooterComponent={
          roundingNote === '' ? null : (
            <AppText variant="secondary" style={styles.note}>
              {roundingNote}
            </AppText>
          )
        }
        renderItem={({ item, index }) => (
          <SlopeRow
            slope={item}
            points={waypoints}
            maxHeightChangeM={maxHeightChangeM}
            isSelected={item === selectedSlope}
            onPress={toggleSlope}
            {...getGroupPosition(index, slopes.length)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.md },
  note: { paddingTop: SPACING.md },
  listHeader: { paddingBottom: SPACING.md },
});
