import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADII } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { FieldGroup } from './FieldGroup';

interface FieldFrameProps {
  /** A `FieldLabel`. */
  label: ReactNode;
  isActive: boolean;
  /** A text input in the frame has the keyboard. */
  hasFocus?: boolean;
  error?: string;
  /** Marks the field where its error is shown elsewhere. */
  isInvalid?: boolean;
  children: ReactNode;
}

/** The label, border and error that every kind of field shares. */
export function FieldFrame({
  label,
  isActive,
  hasFocus,
  error,
  isInvalid = error !== undefined,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const inactiveColor = isActive ? colors.ascent : colors.inputBorder;
  const borderStyle = {
    borderColor: isInvalid ? colors.danger : inactiveColor,
    borderWidth: isActive || isInvalid ? 2 : BORDER_WIDTH,
  };
  return (
    <FieldGroup error={error} hasFocus={hasFocus}>
      {label}
      <View style={[styles.box, { backgroundColor: colors.page }]}>
        {children}
        {/* An overlay, so that a thicker border does not move the content. */}
        <View
          style={[
            StyleSheet.absoluteFill,
            LAYOUT.ignoresTouches,
            styles.border,
            borderStyle,
          ]}
        />
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.field,
  },
  border: { borderRadius: RADII.field },
});
