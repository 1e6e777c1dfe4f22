import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SlopeDirection } from '../../domain/routes/slopes';
import { useFormatter } from '../../hooks/useFormatter';
import { RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { DirectionArrow } from './DirectionArrow';

interface HeightChangeProps {
  direction: SlopeDirection;
  heightChangeM: number;
  variant?: 'regular' | 'small' | 'pill';
}

/** An ascent or a descent, with its arrow and colour. */
export function HeightChange({
  direction,
  heightChangeM,
  variant = 'regular',
}: HeightChangeProps): ReactElement {
  const { colors } = useTheme();
  const { formatHeight } = useFormatter();

  return (
    <View
      style={[
        styles.content,
        variant === 'pill' && [
          styles.pill,
          { backgroundColor: colors[`${direction}Tint`] },
        ],
      ]}
    >
      <DirectionArrow
        direction={direction}
        size={variant === 'regular' ? 16 : 14}
      />
      <AppText
        variant={variant === 'regular' ? 'bodyStrong' : 'secondaryStrong'}
        color={direction}
      >
        {formatHeight(heightChangeM).text}
      </AppText>
    </View>
  );
}

interface HeightChangePairProps extends Pick<HeightChangeProps, 'variant'> {
  ascentM: number;
  descentM: number;
}

/** An ascent and then a descent, as two items of the parent's layout. */
export function HeightChangePair({
  ascentM,
  descentM,
  variant,
}: HeightChangePairProps): ReactElement {
  return (
    <>
      <HeightChange
        direction="ascent"
        heightChangeM={ascentM}
        variant={variant}
      />
      <HeightChange
        direction="descent"
        heightChangeM={descentM}
        variant={variant}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  pill: {
    borderRadius: RADII.chip,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
  },
});
