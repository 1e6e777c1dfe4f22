import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { estimateTextWidth } from '../../domain/charts/axes';
import type { Figure } from '../../domain/format/formatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { ColorToken } from '../../styles/colors';
import { SPACING } from '../../styles/metrics';
import { TEXT_STYLES, type TextVariant } from '../../styles/typography';
import { AppText } from '../common/AppText';

const VARIANTS_BY_SIZE = [
  'figureLarge',
  'figureMedium',
  'figureSmall',
] as const;

export function estimateFigureWidth(
  { value, unit }: Figure,
  variant: TextVariant,
  fontScale: number,
): number {
  const unitWidth =
    unit === undefined
      ? 0
      : estimateTextWidth(` ${unit}`, TEXT_STYLES.secondaryStrong.fontSize);
  return (
    (estimateTextWidth(value, TEXT_STYLES[variant].fontSize) + unitWidth) *
    fontScale
  );
}

interface FigureTextProps {
  figure: Figure;
  variant?: (typeof VARIANTS_BY_SIZE)[number];
  color?: ColorToken;
}

/** A value with its unit in smaller type. It steps down in size before it would overflow a card. */
export function FigureText({
  figure,
  variant = 'figureSmall',
  color,
}: FigureTextProps): ReactElement {
  const { contentWidth, fontScale } = useScreenLayout();
  const availableWidth = contentWidth - 2 * SPACING.lg;
  const fittingVariant =
    VARIANTS_BY_SIZE.slice(VARIANTS_BY_SIZE.indexOf(variant)).find(
      name => estimateFigureWidth(figure, name, fontScale) <= availableWidth,
    ) ?? 'button';

  return (
    <View style={styles.figure}>
      <AppText variant={fittingVariant} color={color}>
        {figure.value}
      </AppText>
      {figure.unit !== undefined && (
        <AppText
          variant={variant === 'figureLarge' ? 'bodyStrong' : 'secondaryStrong'}
          color={color}
        >
          {`\u00a0${figure.unit}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline' },
});
