import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findUnit } from '../../domain/format/numberText';
import type { LengthUnit } from '../../domain/format/units';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { MIN_TOUCH_SIZE, SPACING } from '../../styles/metrics';
import { AppText } from '../common/AppText';
import { GroupedRow, type GroupPosition } from '../common/GroupedRow';
import { Icon } from '../common/Icon';
import { ChevronDownIcon } from '../common/icons';
import { FieldGroup } from '../forms/FieldGroup';
import {
  getSelectedOption,
  PickerTarget,
  PickerWheel,
  type PickerModel,
} from '../forms/PickerParts';
import { SegmentedControl } from '../forms/SegmentedControl';

const LABEL_WIDTH = 68;
const UNIT_WIDTH = 44;

interface UnitChoice {
  units: readonly LengthUnit[];
  unit: LengthUnit;
  onChange(unit: LengthUnit): void;
}

function UnitControl({
  label,
  units,
  unit,
  onChange,
}: UnitChoice & { label: string }): ReactElement {
  const { isNarrow, fontScale } = useScreenLayout();
  // A table can name a unit that is unusual for its column.
  const options = Array.from(new Set([...units, unit]), ({ symbol }) => ({
    value: symbol,
    label: symbol,
  }));
  const width = (options.length * UNIT_WIDTH + SPACING.sm) * fontScale;
  return (
    <View style={isNarrow ? styles.unitsBelow : { width }}>
      <SegmentedControl
        label={label}
        options={options}
        value={unit.symbol}
        onChange={symbol => onChange(findUnit(symbol)!)}
      />
    </View>
  );
}

interface ColumnRowProps<Value> extends PickerModel<Value>, GroupPosition {
  error?: string;
  unitChoice?: UnitChoice;
}

/** Chooses the column for one field of the waypoints, and its unit if it is a length. */
export function ColumnRow<Value>({
  error,
  unitChoice,
  isFirst,
  isLast,
  ...picker
}: ColumnRowProps<Value>): ReactElement {
  const { isNarrow, isStacked, fontScale } = useScreenLayout();
  const color = error === undefined ? 'onSurface' : 'danger';
  const label = (
    <AppText
      aria-hidden
      variant="secondary"
      style={!isStacked && { width: LABEL_WIDTH * fontScale }}
    >
      {picker.label}
    </AppText>
  );
  const unitControl = unitChoice && (
    <UnitControl label={`${picker.label} unit`} {...unitChoice} />
  );

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <View style={[styles.row, error !== undefined && styles.rowWithError]}>
        <FieldGroup error={error}>
          {isStacked && label}
          <View style={styles.line}>
            {!isStacked && label}
            <PickerTarget picker={picker}>
              <View
                aria-hidden
                style={[LAYOUT.fill, LAYOUT.inline, styles.selection]}
              >
                <AppText
                  variant="bodyStrong"
                  color={color}
                  style={LAYOUT.shrink}
                >
                  {getSelectedOption(picker).label}
                </AppText>
                <Icon icon={ChevronDownIcon} size={16} />
              </View>
            </PickerTarget>
            {!isNarrow && unitControl}
          </View>
          {isNarrow && unitControl}
        </FieldGroup>
        <PickerWheel picker={picker} />
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  rowWithError: { paddingBottom: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center' },
  selection: { minHeight: MIN_TOUCH_SIZE, paddingRight: SPACING.xs },
  unitsBelow: { paddingBottom: SPACING.sm },
});
