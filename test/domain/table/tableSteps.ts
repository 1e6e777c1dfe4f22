import { readFileSync } from 'node:fs';
import { interpretTable } from '../../../src/domain/table/interpretTable';
import { parseTable } from '../../../src/domain/table/parseTable';
import { proposeColumns } from '../../../src/domain/table/proposeColumns';
import { metricFormatter } from '../formatters';

export function readTableFixture(fileName: string) {
  return readFileSync(`${__dirname}/../../fixtures/tables/${fileName}`, 'utf8');
}

export function interpretText(
  text: string,
  {
    answers = {},
    choices = {},
    formatter = metricFormatter,
    storedWaypoints = [],
  } = {},
) {
  const { value: table, error } = parseTable(text, formatter.separators);
  if (error !== undefined) {
    throw new Error(`parseTable rejected the text: ${error}`);
  }
  return interpretTable(
    table,
    { ...proposeColumns(table, formatter), ...choices },
    answers,
    { storedWaypoints, formatter },
  );
}

/** Each waypoint as `[distanceM, heightM, label]`. */
export function listPoints(text: string, options = {}) {
  return interpretText(text, options).result?.waypoints.map(
    ({ distanceM, heightM, label }) => [distanceM, heightM, label],
  );
}
