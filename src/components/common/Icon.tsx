import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import type { LucideIcon } from './icons';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the text or control around it carries the label. */
export function Icon({
  icon: IconComponent,
  color = 'onSurfaceMuted',
  size = 20,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <IconComponent color={colors[color]} size={size} />
    </View>
  );
}
