import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LAYOUT } from '../../styles/layout';
import { CONTROL_HEIGHT, SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { ChevronDownIcon } from '../common/icons';
import { FieldFrame } from './FieldFrame';
import { FieldLabel } from './FieldLabel';
import {
  getSelectedOption,
  PickerTarget,
  PickerWheel,
  type PickerModel,
} from './PickerParts';

interface PickerFieldProps<Value> extends PickerModel<Value> {
  error?: string;
  isInvalid?: boolean;
}

export function PickerField<Value>({
  error,
  isInvalid,
  ...picker
}: PickerFieldProps<Value>): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { value, label, icon } = getSelectedOption(picker);

  return (
    <View>
      <FieldFrame
        label={<FieldLabel text={picker.label} />}
        isActive={picker.isWheelOpen || isDialogOpen}
        error={error}
        isInvalid={isInvalid}
      >
        <PickerTarget picker={picker} onToggleDialog={setIsDialogOpen}>
          <View aria-hidden style={styles.display}>
            {icon && <Icon icon={icon} color="ascent" />}
            <AppText
              color={value === null ? 'onSurfaceMuted' : 'onSurface'}
              style={LAYOUT.fill}
            >
              {label}
            </AppText>
            <Icon icon={ChevronDownIcon} />
          </View>
        </PickerTarget>
      </FieldFrame>
      <PickerWheel picker={picker} />
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
});
