import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { createFlexibleStyle, LAYOUT } from '../../styles/layout';
import { RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { Surface } from '../common/Surface';
import { HeightChangePair } from '../figures/HeightChange';

const MIN_CAPTION_WIDTH = 84;

interface ProfilePreviewProps {
  /** What a screen reader says before the ascent and descent. */
  label: string;
  caption: ReactNode;
  ascentM: number;
  descentM: number;
  /** On a sheet it has the page's colour. */
  isInSheet?: boolean;
  /** A silhouette, or what stands in for one. */
  children?: ReactNode;
}

/** A small card with a caption, the ascent and descent, and a picture of the profile. */
export function ProfilePreview({
  label,
  caption,
  ascentM,
  descentM,
  isInSheet = false,
  children,
}: ProfilePreviewProps): ReactElement {
  const { colors } = useTheme();
  const { formatHeight } = useFormatter();
  const { fontScale } = useScreenLayout();
  return (
    <Surface
      accessible
      role="group"
      aria-label={`${label}. Route ascent ${formatHeight(ascentM).spoken}, descent ${formatHeight(descentM).spoken}`}
      style={isInSheet && [styles.inSheet, { backgroundColor: colors.page }]}
    >
      <View style={[styles.heading, LAYOUT.spread]}>
        <View style={createFlexibleStyle(MIN_CAPTION_WIDTH * fontScale)}>
          {caption}
        </View>
        <View style={LAYOUT.wrap}>
          <HeightChangePair
            ascentM={ascentM}
            descentM={descentM}
            variant="pill"
          />
        </View>
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  inSheet: { borderRadius: RADII.field },
  heading: {
    minHeight: 40,
    alignContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
