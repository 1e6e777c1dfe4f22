import type { ReactElement } from 'react';
import type { Figure } from '../../domain/format/formatter';
import { formatLegGradient } from '../../domain/routes/legs';
import type { ProfileStats } from '../../domain/routes/profile';
import {
  SLOPE_NOUNS,
  summarizeSlopes,
  type Slope,
} from '../../domain/routes/slopes';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { REGULAR_CONTENT_WIDTH } from '../../styles/metrics';
import { FigureStrip } from '../figures/FigureStrip';
import { HeightChangeTiles } from '../figures/HeightChangeTiles';

interface RouteFiguresProps {
  stats: ProfileStats;
  slopes: readonly Slope[];
  onOpenSlopes?(): void;
}

/** A caption of this length would wrap in its tile, on a phone of regular width. */
const MAX_INLINE_CAPTION_LENGTH = 26;

export function RouteFigures({
  stats,
  slopes,
  onOpenSlopes,
}: RouteFiguresProps): ReactElement {
  const { formatLength, formatHeight, formatCount } = useFormatter();
  const { contentWidth, fontScale } = useScreenLayout();
  const [ascentParts, descentParts] = (['ascent', 'descent'] as const).map(
    direction => {
      const { count, steepestLeg } = summarizeSlopes(slopes, direction);
      const noun = SLOPE_NOUNS[direction];
      return steepestLeg
        ? [
            formatCount(count, noun),
            `steepest\u00a0${formatLegGradient(steepestLeg)}`,
          ]
        : [`No ${noun}s`];
    },
  );
  // Where one caption would wrap, both break at the same point.
  const maxLength =
    (MAX_INLINE_CAPTION_LENGTH * contentWidth) /
    (REGULAR_CONTENT_WIDTH * fontScale);
  const separator = [ascentParts, descentParts].some(
    parts => parts.join(' · ').length >= maxLength,
  )
    ? '\n'
    : ' · ';
  const toCaption = (
    parts: string[],
  ): Pick<Figure, 'text' | 'spoken'> | undefined =>
    stats.hasProfile
      ? { text: parts.join(separator), spoken: parts.join(', ') }
      : undefined;

  return (
    <>
      <HeightChangeTiles
        ascent={{
          label: 'Ascent',
          heightChangeM: stats.ascentM,
          caption: toCaption(ascentParts),
        }}
        descent={{
          label: 'Descent',
          heightChangeM: stats.descentM,
          caption: toCaption(descentParts),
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
