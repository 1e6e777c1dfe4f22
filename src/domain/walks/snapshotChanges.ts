import type { RouteSnapshot } from '../entities';
import type { Figure, Formatter } from '../format/formatter';
import type { SlopeDirection } from '../routes/slopes';

/** One value as it is, and as it would become. */
export interface ValueChange {
  label: string;
  direction?: SlopeDirection;
  before: Figure;
  after: Figure;
}

const SNAPSHOT_FIELDS: readonly {
  field: keyof RouteSnapshot;
  label: string;
  direction?: SlopeDirection;
}[] = [
  { field: 'routeLengthM', label: 'Length' },
  { field: 'routeAscentM', label: 'Ascent', direction: 'ascent' },
  { field: 'routeDescentM', label: 'Descent', direction: 'descent' },
];

/** The figures that differ. A change that rounding would hide is shown with the decimals that can be typed. */
export function describeSnapshotChanges(
  before: RouteSnapshot,
  after: RouteSnapshot,
  formatter: Formatter,
): ValueChange[] {
  return SNAPSHOT_FIELDS.filter(
    ({ field }) => before[field] !== after[field],
  ).map(({ field, label, direction }) => {
    const [formatValue, unit] = direction
      ? [formatter.formatHeight, formatter.heightUnit]
      : [formatter.formatLength, formatter.distanceUnit];
    const isHidden =
      formatValue(before[field]).value === formatValue(after[field]).value;
    const decimalCount = isHidden
      ? unit.inputDecimalCount
      : unit.displayDecimalCount;
    return {
      label,
      direction,
      before: formatValue(before[field], decimalCount),
      after: formatValue(after[field], decimalCount),
    };
  });
}
