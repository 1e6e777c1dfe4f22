import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfileStats } from '../../domain/routes/profile';
import { takeSnapshot } from '../../domain/walks/snapshots';
import {
  describePaceSource,
  estimateTimeS,
  type Pace,
} from '../../domain/walks/timeEstimate';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../common/AppText';
import { ClockIcon } from '../common/icons';
import { ReadableGroup } from '../common/ReadableGroup';
import { RowContent } from '../common/RowContent';
import { Surface } from '../common/Surface';
import { FigureText } from '../figures/FigureText';

const TITLE = 'Your time';
const NO_PACE_MESSAGE = 'Log a walk to see your time for every route';

export function TimeEstimateCard({
  stats,
  pace,
}: {
  stats: ProfileStats;
  pace: Pace | null;
}): ReactElement | null {
  const { formatShortTime } = useFormatter();
  if (!stats.hasProfile) {
    return null;
  }
  const time =
    pace && formatShortTime(estimateTimeS(takeSnapshot(stats), pace));
  const subtitle = pace ? describePaceSource(pace) : NO_PACE_MESSAGE;
  return (
    <ReadableGroup
      label={[TITLE, time && `about ${time.spoken}`, subtitle]
        .filter(Boolean)
        .join(', ')}
    >
      <Surface>
        <RowContent icon={ClockIcon} title={TITLE} subtitle={subtitle}>
          {time && (
            <View style={styles.time}>
              <AppText variant="caption">About</AppText>
              <FigureText figure={time} />
            </View>
          )}
        </RowContent>
      </Surface>
    </ReadableGroup>
  );
}

const styles = StyleSheet.create({ time: { alignItems: 'flex-end' } });
