import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import { BORDER_WIDTH, RADII, SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';

interface SurfaceProps extends ViewProps {
  /** A tinted surface has no visible border. */
  tint?: ColorToken;
  isPadded?: boolean;
}

export function Surface({
  tint,
  isPadded = false,
  style,
  ...viewProps
}: SurfaceProps): ReactElement {
  const { colors } = useTheme();
  const colorStyle = {
    backgroundColor: colors[tint ?? 'surface'],
    borderColor: colors[tint ?? 'divider'],
  };
  return (
    <View
      style={[styles.surface, colorStyle, isPadded && styles.padded, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  surface: {
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
