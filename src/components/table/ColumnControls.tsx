import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortenInMiddle } from '../../domain/format/text';
import { FOOT, KILOMETRE, METRE, MILE } from '../../domain/format/units';
import { SAMPLE_ROW_COUNT } from '../../domain/table/cells';
import type { ParsedTable } from '../../domain/table/parseTable';
import {
  findColumnUnit,
  type ColumnChoices,
} from '../../domain/table/proposeColumns';
import { SPACING } from '../../styles/metrics';
import { GroupedRow } from '../common/GroupedRow';
import type { PickerOption } from '../forms/PickerParts';
import { ColumnRow } from './ColumnRow';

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

interface ColumnControlsProps {
  table: ParsedTable;
  choices: ColumnChoices;
  onChange(changes: Partial<ColumnChoices>): void;
  /** A further control, in the card's last row. */
  children?: ReactElement | false;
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
    <View>
      <ColumnRow
        {...getWheelProps('Distance')}
        isFirst
        isLast={false}
        options={options}
        value={choices.distanceColumn}
        onChange={distanceColumn =>
          onChange({
            distanceColumn,
            distanceUnit:
              findColumnUnit(table, distanceColumn) ?? choices.distanceUnit,
          })
        }
        unitChoice={{
          units: [KILOMETRE, METRE, MILE],
          unit: choices.distanceUnit,
          onChange: distanceUnit => onChange({ distanceUnit }),
        }}
      />
      <ColumnRow<number | null>
        {...getWheelProps('Height')}
        isFirst={false}
        isLast={false}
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
        unitChoice={{
          units: [METRE, FOOT],
          unit: choices.heightUnit,
          onChange: heightUnit => onChange({ heightUnit }),
        }}
      />
      <ColumnRow<number | null>
        {...getWheelProps('Name')}
        isFirst={false}
        isLast={!children}
        options={[{ value: null, label: 'No names' }, ...options]}
        value={choices.nameColumn}
        onChange={nameColumn => onChange({ nameColumn })}
      />
      {children && (
        <GroupedRow isFirst={false} isLast>
          <View style={styles.footer}>{children}</View>
        </GroupedRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
