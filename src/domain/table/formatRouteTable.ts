import { dsvFormat } from 'd3-dsv';
import type { WaypointFields } from '../entities';
import type { Formatter } from '../format/formatter';
import { formatLengthInput } from '../format/lengthInput';
import {
  FOOT,
  KILOMETRE,
  METRE,
  MILE,
  roundToTypeable,
  type LengthUnit,
} from '../format/units';
import { computeProfileStats } from '../routes/profile';

/** Not the device's, so that every phone reads the numbers alike. */
const PLAIN_SEPARATORS = { decimalSeparator: '.', groupingSeparator: '' };

/** Quotes only a name that would otherwise be split or unquoted when it is read. */
function escapeName(name: string): string {
  return /^"|\|/.test(name) ? dsvFormat('|').formatValue(name) : name;
}

/**
 * Returns a function that writes a length exactly where it can: in the first of `units` that fits the
 * whole column, or else in the first that fits the value. Metres, the last resort, are right to 5 cm.
 */
function createLengthWriter(
  valuesM: readonly number[],
  units: readonly LengthUnit[],
): (metres: number) => string {
  const isExact = (metres: number, unit: LengthUnit): boolean =>
    roundToTypeable(metres, unit) === metres;
  const columnUnit = units.find(unit =>
    valuesM.every(metres => isExact(metres, unit)),
  );
  return metres => {
    const unit =
      columnUnit ??
      units.find(candidate => isExact(metres, candidate)) ??
      METRE;
    return `${formatLengthInput(metres, unit, PLAIN_SEPARATORS)} ${unit.symbol}`;
  };
}

/** Plain text for a message, which "Paste a table" reads back as the same waypoints. */
export function formatRouteTable(
  name: string,
  waypoints: readonly WaypointFields[],
  formatter: Formatter,
): string {
  const { formatLength, formatHeight, distanceUnit, heightUnit } = formatter;
  const { lengthM, ascentM, descentM, highM } = computeProfileStats(waypoints);
  const writeDistance = createLengthWriter(
    waypoints.map(row => row.distanceM),
    [distanceUnit, KILOMETRE, MILE],
  );
  const writeHeight = createLengthWriter(
    waypoints.map(row => row.heightM),
    [heightUnit, METRE, FOOT],
  );

  return [
    escapeName(name),
    `Length ${formatLength(lengthM).text} · ascent ${formatHeight(ascentM).text} · descent ${formatHeight(descentM).text} · high point ${formatHeight(highM).text}`,
    '',
    'Distance | Height | Name',
    ...waypoints.map(({ distanceM, heightM, label }) =>
      [
        writeDistance(distanceM),
        writeHeight(heightM),
        label && escapeName(label),
      ]
        .filter(Boolean)
        .join(' | '),
    ),
  ].join('\n');
}
