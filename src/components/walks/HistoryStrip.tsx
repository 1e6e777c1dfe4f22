import type { ReactElement } from 'react';
import { formatDate } from '../../domain/format/dates';
import { createFigure } from '../../domain/format/formatter';
import type { WalkHistory } from '../../domain/walks/walkHistory';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import { AppText } from '../common/AppText';
import { FigureStrip } from '../figures/FigureStrip';
import { Surface } from '../common/Surface';

interface HistoryStripProps {
  history: WalkHistory | null;
  /** Shows the total hours in place of the last date. */
  hasTotalHours?: boolean;
}

export function HistoryStrip({
  history,
  hasTotalHours = false,
}: HistoryStripProps): ReactElement {
  const { formatCountFigure, formatWalkTime, formatHours } = useFormatter();
  const today = useToday();
  if (history === null) {
    return (
      <Surface isPadded>
        <AppText variant="secondary">Not walked yet</AppText>
      </Surface>
    );
  }

  const walked = {
    label: 'Walked',
    figure: formatCountFigure(history.walkCount, 'time'),
  };
  const fastest = {
    label: 'Fastest',
    figure: formatWalkTime(history.fastestWalk.durationS),
  };
  const lastWalked = {
    label: 'Last walked',
    figure: createFigure(formatDate(history.lastWalked, today)),
  };
  const totalHours = {
    label: 'Total hours',
    figure: formatHours(history.totalDurationS),
  };
  return (
    <FigureStrip
      figures={
        hasTotalHours
          ? [walked, fastest, totalHours]
          : [walked, lastWalked, fastest]
      }
    />
  );
}
