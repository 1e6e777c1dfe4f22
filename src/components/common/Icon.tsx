import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import type { LucideIcon } from './icons';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the text or control around it carries the label. */
export function Icon({
  glyph: Glyph,
  color = 'onSurfaceMuted',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
