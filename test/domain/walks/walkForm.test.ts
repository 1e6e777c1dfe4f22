import {
  createWalkDraft,
  parseWalkDraft,
  toWalkDraft,
  type WalkDraft,
} from '../../../src/domain/walks/walkForm';
import { buildWalk } from '../../support/factories';

const TODAY = '2026-04-15';

function parseDraft(overrides: Partial<WalkDraft>) {
  return parseWalkDraft(
    {
      ...createWalkDraft(TODAY),
      hours: 2,
      minutes: 10,
      weather: 'rain',
      ...overrides,
    },
    TODAY,
  );
}

test("a valid draft gives the walk's fields", () => {
  expect(parseDraft({ weatherNote: ' Cleared by noon ' }).value).toEqual({
    date: '2026-04-15',
    durationS: 7800,
    weather: 'rain',
    weatherNote: 'Cleared by noon',
    note: null,
  });
});

test('weather has no preselected value', () => {
  expect(
    parseWalkDraft({ ...createWalkDraft(TODAY), hours: 1 }, TODAY).error,
  ).toEqual({ weather: 'Choose the weather' });
});

test.each([
  [0, 1, 60],
  [72, 0, 259_200],
])('%d h %d min is accepted', (hours, minutes, durationS) => {
  expect(parseDraft({ hours, minutes }).value?.durationS).toBe(durationS);
});

test.each([
  [0, 0],
  [72, 1],
])('%d h %d min is rejected', (hours, minutes) => {
  expect(parseDraft({ hours, minutes }).error).toEqual({
    duration: 'Choose a time from 0:01 to 72:00',
  });
});

test.each([
  ['weatherNote', 81, 'Use 80 characters or fewer (this has 81)'],
  ['note', 501, 'Use 500 characters or fewer (this has 501)'],
])('a %s of %d characters is rejected', (field, length, message) => {
  expect(parseDraft({ [field]: 'a'.repeat(length) }).error).toEqual({
    [field]: message,
  });
});

test('tomorrow is rejected', () => {
  expect(parseDraft({ date: '2026-04-16' }).error).toEqual({
    date: "Date can't be in the future",
  });
});

describe('editing', () => {
  test('a stored date after today is accepted', () => {
    const walk = buildWalk({ date: '2026-04-16' });

    expect(parseWalkDraft(toWalkDraft(walk), TODAY, walk).value?.date).toBe(
      '2026-04-16',
    );
  });

  test('a date changed to after today is rejected', () => {
    const walk = buildWalk({ date: '2026-04-16' });

    expect(
      parseWalkDraft({ ...toWalkDraft(walk), date: '2026-04-17' }, TODAY, walk)
        .error,
    ).toEqual({ date: "Date can't be in the future" });
  });

  test('an untouched duration keeps its seconds', () => {
    const walk = buildWalk({ durationS: 7825 });

    expect(
      parseWalkDraft(toWalkDraft(walk), TODAY, walk).value?.durationS,
    ).toBe(7825);
  });
});
