import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findUnit } from '../../domain/format/numberText';
import { shortenInMiddle } from '../../domain/format/text';
import {
  FOOT,
  KILOMETRE,
  METRE,
  MILE,
  type LengthUnit,
} from '../../domain/format/units';
import { SAMPLE_ROW_COUNT } from '../../domain/table/cells';
import type { ParsedTable } from '../../domain/table/parseTable';
import {
  findColumnUnit,
  type ColumnChoices,
} from '../../domain/table/proposeColumns';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { LAYOUT } from '../../styles/layout';
import { SPACING } from '../../styles/metrics';
import { Surface } from '../common/Surface';
import { PickerField, type PickerOption } from '../forms/PickerField';
import { SegmentedControl } from '../forms/SegmentedControl';

const MAX_OPTION_LENGTH = 28;

/** A column is named by its title if that is unique, and otherwise by its number and first value. Empty columns are omitted. */
function listColumnOptions({
  titles,
  rows,
}: ParsedTable): PickerOption<number>[] {
  const sample = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter(row => row.fault === undefined);
  return titles
    .map((title, index) => ({
      title,
      index,
      firstValue: sample.find(row => row.cells[index])?.cells[index],
    }))
    .filter(({ title, firstValue }) => title !== '' || firstValue !== undefined)
    .map(({ title, index, firstValue }, position) => {
      const isUnique =
        title !== '' &&
        title.length <= MAX_OPTION_LENGTH &&
        titles.indexOf(title) === titles.lastIndexOf(title);
      return {
        value: index,
        label: isUnique
          ? title
          : shortenInMiddle(
              `Column ${position + 1}: ${title || firstValue}`,
              MAX_OPTION_LENGTH,
            ),
      };
    });
}

interface LengthColumnRowProps {
  unitLabel: string;
  units: readonly LengthUnit[];
  unit: LengthUnit;
  onChangeUnit(unit: LengthUnit): void;
  /** The picker of the column. */
  children: ReactNode;
}

function LengthColumnRow({
  unitLabel,
  units,
  unit,
  onChangeUnit,
  children,
}: LengthColumnRowProps): ReactElement {
  const { isStacked, fontScale } = useScreenLayout();
  // A table can name a unit that is unusual for its column.
  const options = Array.from(new Set([...units, unit]), ({ symbol }) => ({
    value: symbol,
    label: symbol,
  }));
  return (
    <View style={[LAYOUT.stack, !isStacked && styles.row]}>
      <View style={!isStacked && LAYOUT.fill}>{children}</View>
      <View
        style={
          !isStacked && [
            styles.units,
            { width: (options.length * 44 + SPACING.sm) * fontScale },
          ]
        }
      >
        <SegmentedControl
          label={unitLabel}
          options={options}
          value={unit.symbol}
          onChange={symbol => onChangeUnit(findUnit(symbol)!)}
        />
      </View>
    </View>
  );
}

interface ColumnControlsProps {
  table: ParsedTable;
  choices: ColumnChoices;
  onChange(changes: Partial<ColumnChoices>): void;
  children?: ReactNode;
}

export function ColumnControls({
  table,
  choices,
  onChange,
  children,
}: ColumnControlsProps): ReactElement {
  const [openLabel, setOpenLabel] = useState<string | null>(null);
  const options = useMemo(() => listColumnOptions(table), [table]);
  const getWheelProps = (
    label: string,
  ): { label: string; isWheelOpen: boolean; onToggleWheel(): void } => ({
    label,
    isWheelOpen: openLabel === label,
    onToggleWheel: () => setOpenLabel(openLabel === label ? null : label),
  });
  const needsHeights =
    choices.heightColumn === null ||
    choices.heightColumn === choices.distanceColumn;

  return (
    <Surface isPadded style={LAYOUT.stack}>
      <LengthColumnRow
        unitLabel="Distance unit"
        units={[KILOMETRE, METRE, MILE]}
        unit={choices.distanceUnit}
        onChangeUnit={distanceUnit => onChange({ distanceUnit })}
      >
        <PickerField
          {...getWheelProps('Distance')}
          options={options}
          value={choices.distanceColumn}
          onChange={distanceColumn =>
            onChange({
              distanceColumn,
              distanceUnit:
                findColumnUnit(table, distanceColumn) ?? choices.distanceUnit,
            })
          }
        />
      </LengthColumnRow>
      <LengthColumnRow
        unitLabel="Height unit"
        units={[METRE, FOOT]}
        unit={choices.heightUnit}
        onChangeUnit={heightUnit => onChange({ heightUnit })}
      >
        <PickerField<number | null>
          {...getWheelProps('Height')}
          options={[{ value: null, label: 'Choose' }, ...options]}
          value={choices.heightColumn}
          error={
            needsHeights
              ? 'Choose the column of heights above sea level'
              : undefined
          }
          onChange={heightColumn =>
            onChange({
              heightColumn,
              heightUnit:
                findColumnUnit(table, heightColumn) ?? choices.heightUnit,
            })
          }
        />
      </LengthColumnRow>
      <PickerField<number | null>
        {...getWheelProps('Name')}
        options={[{ value: null, label: 'No names' }, ...options]}
        value={choices.nameColumn}
        onChange={nameColumn => onChange({ nameColumn })}
      />
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  // Level with the picker's box, below its label.
  units: { marginTop: 26 },
});
