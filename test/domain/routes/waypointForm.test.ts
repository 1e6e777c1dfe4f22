import { FOOT, KILOMETRE, METRE, MILE } from '../../../src/domain/format/units';
import {
  evaluateWaypointDraft,
  type WaypointDraft,
  type WaypointFormContext,
} from '../../../src/domain/routes/waypointForm';
import { buildWaypoint, buildWaypoints } from '../../support/factories';
import { ENGLISH_SEPARATORS } from '../formatters';

const METRIC = { distanceUnit: KILOMETRE, heightUnit: METRE };
const METRES_ONLY = { distanceUnit: METRE, heightUnit: METRE };
const IMPERIAL = { distanceUnit: MILE, heightUnit: FOOT };
const DUPLICATE_MESSAGE = 'A waypoint already exists at this distance';

function evaluateDraft(
  draft: Partial<WaypointDraft>,
  context: Partial<WaypointFormContext> = {},
) {
  return evaluateWaypointDraft(
    { distance: null, height: null, label: '', movesLater: false, ...draft },
    {
      ...METRIC,
      separators: ENGLISH_SEPARATORS,
      otherWaypoints: [],
      ...context,
    },
  );
}

test('a valid draft gives fields in metres', () => {
  const form = evaluateDraft({
    distance: '6',
    height: '500',
    label: ' Summit cairn ',
  });

  expect(form.result).toEqual({
    value: {
      fields: { distanceM: 6000, heightM: 500, label: 'Summit cairn' },
      movesLater: false,
    },
  });
});

test('each invalid field has its own error', () => {
  const form = evaluateDraft({
    distance: '',
    height: '',
    label: 'a'.repeat(41),
  });

  expect(form.result.error).toEqual({
    distance: 'Enter a distance',
    height: 'Enter a height',
    label: 'Use 40 characters or fewer (this has 41)',
  });
});

test("the first waypoint's distance is prefilled with 0", () => {
  expect(evaluateDraft({}).distance).toEqual({
    text: '0',
    isChanged: false,
    result: { value: 0 },
  });
});

test("a later waypoint's distance is blank", () => {
  expect(
    evaluateDraft({}, { otherWaypoints: [buildWaypoint()] }).distance.text,
  ).toBe('');
});

describe('duplicate distances', () => {
  test.each([
    [2000, '2', METRIC],
    [2010, '2.01', METRIC],
    [2000, '1.243', IMPERIAL],
    [2000.7, '1.243', IMPERIAL],
    [2000, '2000.4', METRES_ONLY],
    [2000, '1999.5', METRES_ONLY],
  ])(
    'with a waypoint at %d m, %j is rejected',
    (distanceM, distance, units) => {
      const otherWaypoints = buildWaypoints({
        heightsM: [0, 0, 0],
        distancesM: [0, distanceM, 9000],
      });

      expect(
        evaluateDraft({ distance }, { ...units, otherWaypoints }).distance
          .result,
      ).toEqual({ error: DUPLICATE_MESSAGE });
    },
  );

  test.each([
    ['1.24', 1995.58656, IMPERIAL],
    ['2.001', 2001, METRIC],
  ])(
    'with a waypoint at 2000 m, %j is accepted as %d m',
    (distance, value, units) => {
      const otherWaypoints = [buildWaypoint({ distanceM: 2000 })];

      expect(
        evaluateDraft({ distance }, { ...units, otherWaypoints }).distance
          .result,
      ).toEqual({ value });
    },
  );

  test('an out-of-range distance beside a waypoint gets the range error', () => {
    const form = evaluateDraft(
      { distance: '500000.4' },
      {
        ...METRES_ONLY,
        otherWaypoints: [buildWaypoint({ distanceM: 500_000 })],
      },
    );

    expect(form.distance.result).toEqual({
      error: 'Enter 0 to 500,000\u00a0m',
    });
  });
});

describe('limits', () => {
  test.each([
    ['500', '9000', METRIC],
    ['0.0', '-500', METRIC],
    ['310.68', '29,527', IMPERIAL],
    ['310.685', '-1,640', IMPERIAL],
  ])('distance %j and height %j are within them', (distance, height, units) => {
    expect(
      evaluateDraft({ distance, height }, units).result.error,
    ).toBeUndefined();
  });

  test.each([
    ['-1', 'Enter 0 to 500\u00a0km', METRIC],
    ['9'.repeat(400), 'Enter 0 to 500\u00a0km', METRIC],
    ['500,001', 'Enter 0 to 500,000\u00a0m', METRES_ONLY],
    ['310.686', 'Enter 0 to 310.68\u00a0mi', IMPERIAL],
  ])('out-of-range distance %# names the range', (distance, error, units) => {
    expect(evaluateDraft({ distance }, units).distance.result).toEqual({
      error,
    });
  });

  test.each([
    ['9000.1', 'Enter -500 to 9,000\u00a0m', METRIC],
    ['-500.1', 'Enter -500 to 9,000\u00a0m', METRIC],
    ['29528', 'Enter -1,640 to 29,527\u00a0ft', IMPERIAL],
    ['-1641', 'Enter -1,640 to 29,527\u00a0ft', IMPERIAL],
  ])('height %j gives "%s"', (height, error, units) => {
    expect(evaluateDraft({ height }, units).height.result).toEqual({ error });
  });

  test('a route with 10,000 waypoints takes no more', () => {
    const otherWaypoints = Array.from({ length: 10_000 }, (_, distanceM) =>
      buildWaypoint({ distanceM }),
    );

    expect(
      evaluateDraft({ distance: '20' }, { otherWaypoints }).distance.result,
    ).toEqual({
      error: 'A route can have up to 10,000 waypoints',
    });
  });
});

describe('the km | m switch', () => {
  const editedWaypoint = buildWaypoint({ distanceM: 2000 });

  test('is suggested when metres are typed as kilometres', () => {
    expect(evaluateDraft({ distance: '2000' }).distance.result).toEqual({
      error: 'Up to 500\u00a0km. For 2,000\u00a0m, switch to m',
    });
  });

  test('converts a prefilled value', () => {
    expect(
      evaluateDraft({}, { ...METRES_ONLY, editedWaypoint }).distance.text,
    ).toBe('2000');
  });

  test('leaves typed text as it is', () => {
    const form = evaluateDraft(
      { distance: '3' },
      { ...METRES_ONLY, editedWaypoint },
    );

    expect(form.distance).toMatchObject({ text: '3', result: { value: 3 } });
  });
});

describe('editing in imperial', () => {
  const editedWaypoint = buildWaypoint({ distanceM: 2000, heightM: 500 });
  const context = { ...IMPERIAL, editedWaypoint };

  test('prefills rounded conversions', () => {
    expect(evaluateDraft({}, context)).toMatchObject({
      distance: { text: '1.243' },
      height: { text: '1640.4' },
      isChanged: false,
    });
  });

  test('changing only the label keeps the stored numbers', () => {
    expect(
      evaluateDraft({ label: 'Col' }, context).result.value?.fields,
    ).toEqual({
      distanceM: 2000,
      heightM: 500,
      label: 'Col',
    });
  });

  test('changing the height keeps the stored distance', () => {
    expect(
      evaluateDraft({ height: '1000' }, context).result.value?.fields,
    ).toMatchObject({ distanceM: 2000, heightM: 304.8 });
  });

  test('an untouched distance skips the duplicate check', () => {
    const otherWaypoints = [buildWaypoint({ distanceM: 2001 })];

    expect(
      evaluateDraft({}, { ...context, otherWaypoints }).distance.result,
    ).toEqual({ value: 2000 });
  });

  test('an untouched height skips the range check', () => {
    const highest = buildWaypoint({ heightM: 9000 });

    expect(
      evaluateDraft({}, { ...IMPERIAL, editedWaypoint: highest }).height,
    ).toMatchObject({ text: '29527.6', result: { value: 9000 } });
  });
});

describe('a distance from the previous waypoint', () => {
  const context = {
    isFromPrevious: true,
    otherWaypoints: buildWaypoints({
      heightsM: [100, 400],
      distancesM: [0, 1300],
    }),
  };

  test.each(['0.9', '+0.9'])('%j is added to the last distance', distance => {
    expect(evaluateDraft({ distance }, context).distance.result).toEqual({
      value: 2200,
    });
  });

  test.each([
    ['0', DUPLICATE_MESSAGE],
    ['-0.5', 'Enter 0 to 500\u00a0km'],
    ['499', 'Too far: a route can be 0 to 500\u00a0km'],
  ])('%j is rejected', (distance, error) => {
    expect(evaluateDraft({ distance }, context).distance.result).toEqual({
      error,
    });
  });
});

test('"+1.3" from the start points to From previous', () => {
  expect(evaluateDraft({ distance: '+1.3' }).distance.result.error).toBe(
    'Remove the +, or add the leg with “From previous”',
  );
});

test('after a waypoint at 495 km, 502 is out of range', () => {
  const otherWaypoints = [buildWaypoint({ distanceM: 495_000 })];

  expect(
    evaluateDraft({ distance: '502' }, { otherWaypoints }).distance.result
      .error,
  ).toBe('Enter 0 to 500\u00a0km');
});

describe('moving the later waypoints', () => {
  const [first, editedWaypoint, ...later] = buildWaypoints({
    heightsM: [1, 2, 3, 4],
  });
  const context = { editedWaypoint, otherWaypoints: [first, ...later] };

  test('is not offered while the distance is unchanged', () => {
    expect(evaluateDraft({ height: '9' }, context).move).toBeUndefined();
  });

  test('is offered for a distance that is otherwise a duplicate', () => {
    expect(evaluateDraft({ distance: '4' }, context)).toMatchObject({
      move: { waypointCount: 2, offsetM: 2000 },
      result: { error: { distance: DUPLICATE_MESSAGE } },
    });
  });

  test.each([
    ['0', 'To move the later waypoints, stay after the previous one'],
    [
      '496.001',
      'Too far for the last waypoint: a route can be 0 to 500\u00a0km',
    ],
  ])('to %j km is rejected', (distance, error) => {
    expect(
      evaluateDraft({ distance, movesLater: true }, context).distance.result,
    ).toEqual({ error });
  });
});
