import { buildWaypoint, buildWaypoints } from '../../support/factories';
import { interpretText, listPoints } from './tableSteps';

function listOmissions(text: string, options = {}) {
  return interpretText(text, options).result?.omittedLines.map(
    ({ lineNumber, reason }) => `${lineNumber} ${reason}`,
  );
}

function listDistancesM(text: string, options = {}) {
  return listPoints(text, options)?.map(([distanceM]) => distanceM);
}

describe('nothing is added until the user answers', () => {
  test.each([
    [
      'a distance falls',
      '0\t100\n1.3\t400\n0.9\t350',
      "The distance doesn't rise on line 3. Is each distance measured from the previous point?",
    ],
    [
      'most distances repeat',
      '0\t100\n1\t400\n1\t350\n1\t300',
      "The distance doesn't rise on line 3. Is each distance measured from the previous point?",
    ],
    [
      'rising distances are called legs',
      'Leg\tHeight\n0\t100\n1\t400\n2\t350',
      'The distance column is called “Leg”. Is each distance measured from the previous point?',
    ],
    [
      'the first distance is not 0',
      '154.6\t100\n170.2\t400',
      'The first row is at 154.60\u00a0km, not 0. How long is this route?',
    ],
    [
      'a fraction would be far below the other heights',
      '0\t980.0\n2\t1.415',
      'What does 1.415 mean in this table?',
    ],
    [
      'a mark can be either',
      '0\t980\n2\t1.415',
      'What does 1.415 mean in this table?',
    ],
  ])('where %s', (_case, text, question) => {
    expect(interpretText(text)).toEqual({
      questions: [expect.objectContaining({ text: question })],
    });
  });

  test('where the only other numbers are gains', () => {
    expect(interpretText('km\tGain\n0\t0\n2\t300').result).toBeUndefined();
  });
});

test('the question about the start shows both lengths', () => {
  expect(interpretText('154.6\t100\n170.2\t400').questions).toMatchObject([
    {
      noLabel: '170.20\u00a0km from 0',
      yesLabel: '15.60\u00a0km from the first row',
    },
  ]);
});

test.each([
  [true, [0, 15_600]],
  [false, [154_600, 170_200]],
])(
  'with startsAtFirstRow %s, the distances are %j',
  (startsAtFirstRow, expected) => {
    expect(
      listDistancesM('154.6\t100\n170.2\t400', {
        answers: { startsAtFirstRow },
      }),
    ).toEqual(expected);
  },
);

test.each([
  [true, 1415],
  [false, 1.4],
])('with isHeightGrouped %s, 1.415 is %d m', (isHeightGrouped, expected) => {
  expect(
    listPoints('0\t980\n2\t1.415', { answers: { isHeightGrouped } })?.[1][1],
  ).toBe(expected);
});

test('one unambiguous cell settles the mark for its column', () => {
  expect(listPoints('0\t2.5\n2\t1.415')?.[1][1]).toBe(1.4);
});

test('grouped heights that are out of range in metres are not read as fractions', () => {
  expect(
    listOmissions('0\t12,130\n2.5\t8,500', {
      answers: { startsAtFirstRow: true },
    }),
  ).toEqual(['1 has a height outside -500 to 9,000\u00a0m']);
});

describe('legs', () => {
  const answers = { isFromPrevious: true };

  test('a row without a height still adds its leg', () => {
    expect(
      listDistancesM('0\t100\n1.3\t400\n0.4\t\n0.9\t350', { answers }),
    ).toEqual([0, 1300, 2600]);
  });

  test('the first row needs no leg', () => {
    expect(
      listDistancesM('Leg\tHeight\n\t100\n1.3\t400\n0.9\t350', { answers }),
    ).toEqual([0, 1300, 2200]);
  });

  test('a distance to the next point belongs to the following row', () => {
    expect(
      listDistancesM('To next\tHeight\n1.3\t100\n0.9\t400\n\t350', { answers }),
    ).toEqual([0, 1300, 2200]);
  });

  test("they continue from the route's last waypoint", () => {
    const storedWaypoints = buildWaypoints({ heightsM: [1, 2] });

    expect(
      listDistancesM('1.3\t400\n0.9\t350\n1\t300', {
        answers,
        storedWaypoints,
      }),
    ).toEqual([3300, 4200, 5200]);
  });
});

test.each([
  ['\t300', '3 has no distance'],
  ['2\tn/a', '3 has no height'],
  ['2\t9001', '3 has a height outside -500 to 9,000\u00a0m'],
  ['501\t300', '3 has a distance outside 0 to 500\u00a0km'],
  ['1.0004\t200', '3 repeats the distance of line 2'],
])('the line %j is listed as left out', (line, expected) => {
  expect(listOmissions(`0\t100\n1\t200\n${line}`)).toEqual([expected]);
});

test('a line at the distance of a stored waypoint is left out', () => {
  expect(
    listOmissions('0\t100\n1\t200', { storedWaypoints: [buildWaypoint()] }),
  ).toEqual(['1 is at a distance that already has a waypoint']);
});

test('a line that an unquoted comma has shifted is left out', () => {
  expect(listOmissions('Place,km,Height\nFoot,0,980\nTop,2.4,1,415')).toEqual([
    '3 has more cells than the header',
  ]);
});

test('line numbers count blank lines and the lines inside a quoted cell', () => {
  expect(listOmissions('"Car\npark",0,100\n\nGate,1,200\nStile,2,')).toEqual([
    '5 has no height',
  ]);
});
