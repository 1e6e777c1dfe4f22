import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';

interface FieldLabelProps {
  text: string;
  /** Links the label to a text input, which names it in `accessibilityLabelledBy`. */
  id?: string;
  /** For screen readers only, where a placeholder names the field. */
  isHidden?: boolean;
}

export function FieldLabel({
  text,
  id,
  isHidden = false,
}: FieldLabelProps): ReactElement | null {
  // TalkBack ignores the `accessibilityLabel` of a filled text input. Any other control carries its own label.
  const isSpoken = Platform.OS === 'android' && id !== undefined;
  if (isHidden && !isSpoken) {
    return null;
  }
  return (
    <AppText
      nativeID={id}
      aria-hidden={!isSpoken}
      variant="secondaryStrong"
      style={isHidden ? styles.hidden : styles.label}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.xs },
  hidden: { position: 'absolute', width: 1, height: 1, color: 'transparent' },
});
