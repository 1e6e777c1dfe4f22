import { dsvFormat } from 'd3-dsv';
import { indexById } from '../dataChange';
import { formatDuration } from '../format/durations';
import type { Formatter } from '../format/formatter';
import { formatLengthInput } from '../format/lengthInput';
import { compareWalksNewestFirst } from '../routeRecord';
import type { RouteWalks } from '../walks/totals';
import { WEATHER_LABELS } from '../walks/weather';

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** A leading apostrophe stops a spreadsheet from evaluating text as a formula. */
function escapeText(text: string | null): string {
  return (text ?? '').replace(/^(?=[=+\-@])/, "'");
}

/** CSV with one row for each walk, newest first. Where the decimal mark is a comma, semicolons separate the cells, as Excel expects. */
export function formatWalkSpreadsheet(
  routes: readonly RouteWalks[],
  { distanceUnit, heightUnit, separators }: Formatter,
): string {
  const hasDecimalComma = separators.decimalSeparator === ',';
  const cellSeparators = {
    decimalSeparator: hasDecimalComma ? ',' : '.',
    groupingSeparator: '',
  };
  const routesById = indexById(routes.map(({ route }) => route));
  const header = [
    'Date',
    'Route',
    `Distance (${distanceUnit.symbol})`,
    `Ascent (${heightUnit.symbol})`,
    `Descent (${heightUnit.symbol})`,
    'Time (h:mm)',
    'Weather',
    'Weather note',
    'Note',
  ];
  const rows = routes
    .flatMap(({ walks }) => walks)
    .sort(compareWalksNewestFirst)
    .map(walk => [
      walk.date,
      escapeText(routesById.get(walk.routeId)!.name),
      formatLengthInput(walk.routeLengthM, distanceUnit, cellSeparators),
      formatLengthInput(walk.routeAscentM, heightUnit, cellSeparators),
      formatLengthInput(walk.routeDescentM, heightUnit, cellSeparators),
      formatDuration(walk.durationS),
      WEATHER_LABELS[walk.weather],
      escapeText(walk.weatherNote),
      escapeText(walk.note),
    ]);

  const { formatRow } = dsvFormat(hasDecimalComma ? ';' : ',');
  return (
    BYTE_ORDER_MARK +
    [header, ...rows].map(row => `${formatRow(row)}\r\n`).join('')
  );
}
