import type { ReactElement } from 'react';
import type { Figure } from '../../domain/format/formatter';
import type { ProfileStats } from '../../domain/routes/profile';
import {
  summarizeSlopes,
  type Slope,
  type SlopeSummary,
} from '../../domain/routes/slopes';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { FigureStrip } from '../figures/FigureStrip';
import { HeightChangeTiles } from '../figures/HeightChangeTiles';

interface RouteFiguresProps {
  stats: ProfileStats;
  slopes: readonly Slope[];
  onOpenSlopes(): void;
}

export function RouteFigures({
  stats,
  slopes,
  onOpenSlopes,
}: RouteFiguresProps): ReactElement {
  const { formatLength, formatHeight, formatCount } = useFormatter();
  const { isNarrow } = useScreenLayout();
  const summaries = summarizeSlopes(slopes);
  // Where one caption would wrap, both break at the same point.
  const separator = isNarrow || summaries.descent.count >= 10 ? '\n' : ' · ';

  function describeSlopes(
    { count, maxHeightChangeM }: SlopeSummary,
    noun: string,
  ): Pick<Figure, 'text' | 'spoken'> | undefined {
    if (!stats.hasProfile) {
      return undefined;
    }
    if (count === 0) {
      return { text: `No ${noun}s`, spoken: `no ${noun}s` };
    }
    const max = formatHeight(maxHeightChangeM);
    return {
      text: `${formatCount(count, noun)}${separator}max\u00a0${max.text}`,
      spoken: `${formatCount(count, noun)}, max ${max.spoken}`,
    };
  }

  return (
    <>
      <HeightChangeTiles
        ascent={{
          label: 'Ascent',
          heightChangeM: stats.ascentM,
          caption: describeSlopes(summaries.ascent, 'climb'),
        }}
        descent={{
          label: 'Descent',
          heightChangeM: stats.descentM,
          caption: describeSlopes(summaries.descent, 'descent'),
        }}
        onPress={slopes.length > 0 ? onOpenSlopes : undefined}
      />
      <FigureStrip
        figures={[
          { label: 'Length', figure: formatLength(stats.lengthM) },
          { label: 'High point', figure: formatHeight(stats.highM) },
          { label: 'Low point', figure: formatHeight(stats.lowM) },
        ]}
      />
    </>
  );
}
