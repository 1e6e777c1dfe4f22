import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Figure } from '../../domain/format/formatter';
import type { SlopeDirection } from '../../domain/routes/slopes';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { DirectionArrow } from './DirectionArrow';
import { EqualColumns } from '../common/EqualColumns';
import { estimateFigureWidth, FigureText } from './FigureText';
import { Icon } from '../common/Icon';
import { ChevronRightIcon } from '../common/icons';
import { ReadableGroup } from '../common/ReadableGroup';
import { Surface } from '../common/Surface';

interface TileContent {
  label: string;
  heightChangeM: number | null;
  caption?: Pick<Figure, 'text' | 'spoken'>;
}

interface TileProps extends TileContent {
  direction: SlopeDirection;
  onPress?(): void;
}

function getTilePadding(isNarrow: boolean): number {
  return isNarrow ? SPACING.md : SPACING.lg;
}

function HeightChangeTile({
  direction,
  label,
  heightChangeM,
  caption,
  onPress,
}: TileProps): ReactElement {
  const figure = useFormatter().formatHeight(heightChangeM);
  const { isNarrow } = useScreenLayout();
  const spokenLabel = `${label} ${figure.spoken}${caption ? `, ${caption.spoken}` : ''}`;
  return (
    <ReadableGroup label={spokenLabel} onPress={onPress} style={LAYOUT.grow}>
      <Surface
        tint={`${direction}Tint`}
        isPadded
        style={[LAYOUT.grow, { paddingHorizontal: getTilePadding(isNarrow) }]}
      >
        <View style={LAYOUT.inline}>
          <DirectionArrow direction={direction} />
          <AppText
            variant="secondaryStrong"
            color={direction}
            style={LAYOUT.grow}
          >
            {label}
          </AppText>
          {onPress && (
            <Icon icon={ChevronRightIcon} color={direction} size={16} />
          )}
        </View>
        <FigureText figure={figure} variant="figureMedium" />
        {caption && <AppText variant="caption">{caption.text}</AppText>}
      </Surface>
    </ReadableGroup>
  );
}

interface HeightChangeTilesProps extends Record<SlopeDirection, TileContent> {
  onPress?(): void;
}

/** Ascent and descent side by side, or one below the other when a figure needs the width. */
export function HeightChangeTiles({
  ascent,
  descent,
  onPress,
}: HeightChangeTilesProps): ReactElement {
  const { contentWidth, fontScale, isNarrow, isStacked } = useScreenLayout();
  const longestFigure = useFormatter().formatHeight(
    Math.max(ascent.heightChangeM ?? 0, descent.heightChangeM ?? 0),
  );
  const availableWidth =
    (contentWidth - SPACING.md) / 2 - 2 * getTilePadding(isNarrow);
  const isTooWide =
    estimateFigureWidth(longestFigure, 'figureMedium', fontScale) >
    availableWidth;
  return (
    <EqualColumns isStacked={isStacked || isTooWide}>
      <HeightChangeTile direction="ascent" {...ascent} onPress={onPress} />
      <HeightChangeTile direction="descent" {...descent} onPress={onPress} />
    </EqualColumns>
  );
}
