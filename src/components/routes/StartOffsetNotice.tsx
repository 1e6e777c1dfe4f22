import type { ReactElement } from 'react';
import type { Waypoint } from '../../domain/entities';
import { formatShortLength } from '../../domain/routes/legs';
import { useFormatter } from '../../hooks/useFormatter';
import { Notice } from '../common/Notice';

interface StartOffsetNoticeProps {
  waypoints: readonly Waypoint[];
  onStartAtFirst?(): void;
}

/** Length runs from 0, so a section typed in a long trail's mileage comes out too long. */
export function StartOffsetNotice({
  waypoints,
  onStartAtFirst,
}: StartOffsetNoticeProps): ReactElement | null {
  const formatter = useFormatter();
  if (waypoints.length < 2 || waypoints[0].distanceM === 0) {
    return null;
  }
  return (
    <Notice
      message={`${formatShortLength(waypoints[0].distanceM, formatter).text} of the length lies before the first waypoint.`}
      link={
        onStartAtFirst && {
          label: 'Start at the first waypoint',
          onPress: onStartAtFirst,
        }
      }
    />
  );
}
