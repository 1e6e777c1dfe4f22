import { MILE } from '../../../src/domain/format/units';
import { parseTable } from '../../../src/domain/table/parseTable';
import { ENGLISH_SEPARATORS } from '../formatters';
import { listPoints } from './tableSteps';

const EXPECTED = [
  [0, 980, 'Car park'],
  [2400, 1415, 'Camp 2'],
  [4750, 2031, 'Top'],
];

test.each([
  [
    'CR line breaks and a byte-order mark',
    '\ufeffName,km,m\rCar park,0,980\rCamp 2,2.4,1415\rTop,4.75,2031',
  ],
  [
    'padded, quoted cells',
    'Name, km, Height\n"Car park", 0, 980\n"Camp 2", 2.4, "1,415"\nTop, 4.75, "2,031"',
  ],
  [
    'the height first',
    'Altitude\tPlace\tDistance\n980\tCar park\t0\n1415\tCamp 2\t2.4\n2031\tTop\t4.75',
  ],
  [
    'no header and a row number',
    '1;Car park;0;980\n2;Camp 2;2,4;1415\n3;Top;4,75;2031',
  ],
  [
    'legs beside the running distance',
    'Point\tLeg (km)\tTotal (km)\tElevation gain\tElevation\nCar park\t0\t0\t0\t980\nCamp 2\t2.4\t2.4\t435\t1415\nTop\t2.35\t4.75\t616\t2031',
  ],
  [
    'distances in metres',
    'name,distance_m,elevation_m\nCar park,0,980\nCamp 2,2400,1415\nTop,4750,2031',
  ],
  [
    'units on a second header line',
    'Place\tDistance\tHeight\n\t(m)\t(m)\nCar park\t0\t980\nCamp 2\t2,400\t1,415\nTop\t4,750\t2,031',
  ],
  [
    'a line break in a title',
    'Place\t"Distance\n(km)"\tHeight\nCar park\t0\t980\nCamp 2\t2.4\t1415\nTop\t4.75\t2031',
  ],
  [
    'conversions and footnotes',
    'Place\tDistance\tElevation\nCar park\t0 km (0 mi)\t980 m (3,215 ft)\nCamp 2\t2.4 km (1.5 mi)\t~1,415 m[1]\nTop\tkm 4.75\t2,031 m*',
  ],
  [
    'Markdown emphasis and links',
    '| Place | km | Height |\n|---|---|---|\n| **Car park** | 0 | 980 |\n| [Camp 2](camp) | 2.4 | 1415 |\n| Top | **4.75** | 2031 |',
  ],
  [
    'aligned columns',
    'Place name   Distance km   Height m\n-----------------\nCar park     0             980\nCamp 2       2.4           1415\nTop          4.75          2031',
  ],
  [
    'spaces, with the name last',
    '0 980 Car park\n2.4 1415 Camp 2\n4.75 2031 Top',
  ],
  [
    'spaces, with the name between',
    '0 km Car park 980 m\n2.4 km Camp 2 1415 m\n4.75 km Top 2031 m',
  ],
  [
    'spaces, with a remark',
    'Car park 0 980 toilets\nCamp 2 2.4 1415\nTop 4.75 2031 fine view',
  ],
  [
    'spaces, also inside numbers',
    'Car park 0 980\nCamp 2 2,4 1 415\nTop 4,75 2 031',
  ],
  [
    'bullets and heights in brackets',
    '• 0 km Car park (980 m)\n• 2.4 km Camp 2 (1,415 m)\n• 4.75 km Top (2,031 m)',
  ],
  [
    'a colon after each name',
    'Car park: 0 km, 980 m\nCamp 2: 2.4 km, 1,415 m\nTop: 4.75 km, 2,031 m',
  ],
  [
    'a comma and a space between cells, and group commas',
    'Car park, 0 km, 980 m\nCamp 2, 2.4 km, 1,415 m\nTop, 4.75 km, 2,031 m',
  ],
  [
    'a comma and a space between cells, and decimal commas',
    '0, 980, Car park\n2,4, 1415, Camp 2\n4,75, 2031, Top',
  ],
  [
    'a title with numbers',
    'Day 3, 14, 1200\nPlace,km,Height\nCar park,0,980\nCamp 2,2.4,1415\nTop,4.75,2031',
  ],
  [
    'a total with two numbers',
    'Place,km,Height\nCar park,0,980\nCamp 2,2.4,1415\nTop,4.75,2031\nTotal,4.75,1051',
  ],
  [
    'distances that count down',
    'Place,km to go,Height\nCar park,4.75,980\nCamp 2,2.35,1415\nTop,0,2031',
  ],
])('a table with %s gives its waypoints', (_layout, text) => {
  expect(listPoints(text)).toEqual(EXPECTED);
});

test('a stray quote does not swallow the later lines', () => {
  expect(
    listPoints('"The Step\t0\t100\n"Old" bridge\t1\t200\nTop\t2\t300'),
  ).toEqual([
    [0, 100, '"The Step'],
    [1000, 200, '"Old" bridge'],
    [2000, 300, 'Top'],
  ]);
});

test('a quoted name keeps its commas', () => {
  expect(listPoints('"Hut, 1,200 m, shut", 0, 100\nTop, 2, 300')?.[0]).toEqual([
    0,
    100,
    'Hut, 1,200 m, shut',
  ]);
});

test('a title can name the units', () => {
  expect(
    listPoints('Distances in miles, heights in feet\n\n0\t1000\n1\t2000'),
  ).toEqual([
    [0, 304.8, null],
    [1609.344, 609.6, null],
  ]);
});

test('a chosen unit replaces the one that the table names', () => {
  expect(
    listPoints('0 m\t10 m\n2 m\t20 m', {
      choices: { distanceUnit: MILE },
    })?.[1],
  ).toEqual([3218.688, 20, null]);
});

test.each([
  ['no text', '', /doesn't look like a table/],
  [
    'prose',
    'Leave at 9 and walk for 3 hours.\nThen go home.',
    /doesn't look like a table/,
  ],
  [
    'prose with lengths',
    'We walked 12 km, and climbed a hill (900 m).\nThe next day: 8 km, with 400 m of descent.',
    /doesn't look like a table/,
  ],
  ['one very long line', '1 '.repeat(500_000), /doesn't look like a table/],
  ['one column', '100\n200\n300', /doesn't look like a table/],
  ['10,001 rows', '1\t2\n'.repeat(10_001), /too many rows.*10,000/],
  ['over 2 MB', 'a'.repeat(2 * 1024 * 1024 + 1), /more than 2\sMB/],
])('%s is rejected', (_description, text, message) => {
  expect(parseTable(text, ENGLISH_SEPARATORS).error).toMatch(message);
});
