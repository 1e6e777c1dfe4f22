import { useId, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { SPACING } from '../../styles/metrics';
import { TEXT_STYLES } from '../../styles/typography';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldFrame } from './FieldFrame';
import { FieldLabel } from './FieldLabel';

interface TextFieldProps extends Omit<
  AppTextInputProps,
  'labelId' | 'onFocus' | 'onBlur' | 'style'
> {
  /** For a field whose placeholder names it. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  isLabelHidden = false,
  error,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const labelId = useId();
  const { isShort } = useScreenLayout();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame
      label={
        <FieldLabel
          id={labelId}
          text={inputProps.label}
          isHidden={isLabelHidden}
        />
      }
      isActive={isFocused}
      hasFocus={isFocused}
      error={error}
    >
      {leading}
      <AppTextInput
        {...inputProps}
        labelId={labelId}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          !leading && styles.paddedStart,
          !trailing && styles.paddedEnd,
          inputProps.multiline && [
            styles.multiline,
            isShort && styles.shortMultiline,
          ],
        ]}
      />
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
  paddedStart: { paddingLeft: SPACING.md },
  paddedEnd: { paddingRight: SPACING.md },
  multiline: {
    minHeight: 72,
    maxHeight: 176,
    lineHeight: TEXT_STYLES.body.lineHeight,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
  // Leaves room for the error above the keyboard.
  shortMultiline: { maxHeight: 72 },
});
