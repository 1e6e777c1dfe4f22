import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Figure } from '../../domain/format/formatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { BORDER_WIDTH, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { FigureText } from './FigureText';
import { Icon } from '../common/Icon';
import { ChevronRightIcon } from '../common/icons';
import { ReadableGroup } from '../common/ReadableGroup';
import { Surface } from '../common/Surface';

export interface LabelledFigure {
  label: string;
  figure: Figure;
  onPress?(): void;
}

function FigureCell({ label, figure, onPress }: LabelledFigure): ReactElement {
  const { colors } = useTheme();
  const { isNarrow } = useScreenLayout();
  const style = [
    styles.cell,
    isNarrow && styles.narrowCell,
    { backgroundColor: colors.surface },
  ];
  const spokenLabel = `${label} ${figure.spoken}`;
  return (
    <ReadableGroup label={spokenLabel} onPress={onPress} style={style}>
      <View style={LAYOUT.inline}>
        <AppText variant="caption">{label}</AppText>
        {onPress && <Icon icon={ChevronRightIcon} color="ascent" size={14} />}
      </View>
      <FigureText figure={figure} />
    </ReadableGroup>
  );
}

/** Three figures side by side. One that does not fit moves to the next line. */
export function FigureStrip({
  figures,
}: {
  figures: readonly LabelledFigure[];
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Surface style={[styles.strip, { backgroundColor: colors.divider }]}>
      {figures.map(entry => (
        <FigureCell key={entry.label} {...entry} />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  // The background shows through the gaps as dividers.
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: BORDER_WIDTH },
  cell: {
    flexGrow: 1,
    minWidth: '28%',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  narrowCell: { paddingLeft: SPACING.md, paddingRight: SPACING.xs },
});
