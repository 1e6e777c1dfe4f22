import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { WaypointFields } from '../../domain/entities';
import { summarizeWaypoint } from '../../domain/routes/waypointSummary';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../styles/metrics';
import { ReadableGroup } from '../common/ReadableGroup';
import { ROW_HEIGHT } from './useDragToReorder';
import { WaypointFigures } from './WaypointFigures';

interface PlainWaypointRowProps {
  waypoints: readonly WaypointFields[];
  index: number;
  onPress?(): void;
}

/** A waypoint's row without the gestures that edit it. */
export function PlainWaypointRow({
  waypoints,
  index,
  onPress,
}: PlainWaypointRowProps): ReactElement {
  const summary = summarizeWaypoint(waypoints, index, useFormatter());
  return (
    <ReadableGroup label={summary.spoken} onPress={onPress} style={styles.row}>
      <WaypointFigures {...summary} />
    </ReadableGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ROW_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
});
