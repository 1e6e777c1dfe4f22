import {
  useContext,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, type View } from 'react-native';
import { ScrollIntoViewContext } from '../../hooks/forms/useScrollIntoView';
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
  const frameRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    scrollIntoView(frameRef.current);
  }

  return (
    <FieldFrame
      ref={frameRef}
      label={
        <FieldLabel
          id={labelId}
          text={inputProps.label}
          isHidden={isLabelHidden}
        />
      }
      isActive={isFocused}
      error={error}
    >
      {leading}
      <AppTextInput
        {...inputProps}
        labelId={labelId}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          !leading && styles.paddedStart,
          !trailing && styles.paddedEnd,
          inputProps.multiline && styles.multiline,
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
    minHeight: 88,
    maxHeight: 176,
    lineHeight: TEXT_STYLES.body.lineHeight,
    paddingTop: SPACING.md,
    textAlignVertical: 'top',
  },
});
