import fc from 'fast-check';
import { createFormatter } from '../../../src/domain/format/formatter';
import {
  FOOT,
  KILOMETRE,
  METRE,
  MILE,
  roundToTypeable,
} from '../../../src/domain/format/units';
import { compareByDistance } from '../../../src/domain/routeRecord';
import { formatRouteTable } from '../../../src/domain/table/formatRouteTable';
import {
  ENGLISH_SEPARATORS,
  GERMAN_SEPARATORS,
  metricFormatter,
} from '../formatters';
import { interpretText } from './tableSteps';

fc.configureGlobal({ seed: 1018, numRuns: 1000 });

const SEPARATORS = [
  ENGLISH_SEPARATORS,
  GERMAN_SEPARATORS,
  { decimalSeparator: ',', groupingSeparator: '\u202f' },
];

const formatterArbitrary = fc
  .tuple(
    fc.constantFrom('metric', 'milesAndMetres', 'imperial'),
    fc.constantFrom(...SEPARATORS),
  )
  .map(([units, separators]) => createFormatter(units, separators));

const nameArbitrary = fc
  .array(
    fc.constantFrom(
      'Col',
      'Ö',
      '🥾',
      '12',
      '1.5 km',
      'Height',
      'Distance',
      ' ',
      '|',
      ',',
      ';',
      '"',
      '-',
      '**',
      '#',
    ),
    { maxLength: 5 },
  )
  .map(parts => parts.join('').trim() || null);

/** Each value was typed in one of `units`. */
function createLengthArbitrary(minM: number, maxM: number, units) {
  return fc
    .tuple(
      fc.integer({ min: minM * 10, max: maxM * 10 }),
      fc.constantFrom(...units),
    )
    .map(([decimetres, unit]) => roundToTypeable(decimetres / 10, unit));
}

const waypointsArbitrary = fc
  .tuple(
    fc.subarray([KILOMETRE, MILE, METRE], { minLength: 1 }),
    fc.subarray([METRE, FOOT], { minLength: 1 }),
  )
  .chain(([distanceUnits, heightUnits]) =>
    fc.array(
      fc.record({
        distanceM: createLengthArbitrary(0, 499_000, distanceUnits),
        heightM: createLengthArbitrary(-499, 8999, heightUnits),
        label: nameArbitrary,
      }),
      { minLength: 2, maxLength: 12 },
    ),
  )
  .map(rows =>
    rows
      .sort(compareByDistance)
      .filter(
        (row, index) =>
          index === 0 || row.distanceM - rows[index - 1].distanceM > 2,
      ),
  )
  .filter(rows => rows.length >= 2);

test('a shared route reads well in a message', () => {
  const waypoints = [
    { distanceM: 0, heightM: 110, label: 'Car park' },
    { distanceM: 6200, heightM: 1874, label: null },
  ];

  expect(
    formatRouteTable('Raven Crag', waypoints, metricFormatter)
      .replaceAll('\u00a0', ' ')
      .split('\n'),
  ).toEqual([
    'Raven Crag',
    'Length 6.20 km · ascent 1,764 m · descent 0 m · high point 1,874 m',
    '',
    'Distance | Height | Name',
    '0 km | 110 m | Car park',
    '6.2 km | 1874 m',
  ]);
});

test("pasting a shared route gives the same waypoints, whatever either phone's units and region", () => {
  fc.assert(
    fc.property(
      nameArbitrary,
      waypointsArbitrary,
      formatterArbitrary,
      formatterArbitrary,
      (name, waypoints, sender, receiver) => {
        const text = formatRouteTable(name ?? 'Route', waypoints, sender);

        const { result } = interpretText(text, {
          formatter: receiver,
          answers: { startsAtFirstRow: false },
        });

        expect(result?.waypoints).toEqual(waypoints);
      },
    ),
  );
});
