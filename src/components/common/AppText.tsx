import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../../styles/colors';
import { useTheme } from '../../styles/theme';
import {
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '../../styles/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** `secondary` and `caption` text defaults to the muted colour. */
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const defaultColor =
    variant === 'secondary' || variant === 'caption'
      ? 'onSurfaceMuted'
      : 'onSurface';
  return (
    <Text
      maxFontSizeMultiplier={
        textProps.role === 'heading' ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor] },
        style,
      ]}
      {...textProps}
    />
  );
}
