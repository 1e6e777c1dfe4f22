import type { ReactElement, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from 'react-native';
import { useTheme } from '../../styles/theme';
import { MAX_FONT_SCALE, TEXT_STYLES } from '../../styles/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** The `id` of the input's `FieldLabel`. */
  labelId: string;
}

export function AppTextInput({
  label,
  labelId,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      accessibilityLabel={label}
      accessibilityLabelledBy={Platform.OS === 'android' ? labelId : undefined}
      autoComplete="off"
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceMuted}
      style={[styles.input, { color: colors.onSurface }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // A line height would misalign single-line text on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontSize: TEXT_STYLES.body.fontSize,
  },
});
