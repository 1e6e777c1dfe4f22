import { readClock } from '../../src/store/clockThunks';
import { startTestStore } from './testStore';

test('a launch reads the local date', async () => {
  const { getState } = await startTestStore();

  expect(getState().session.today).toBe('2026-10-18');
});

test.each([
  ['2026-12-31', new Date(2026, 11, 31, 23, 30)],
  ['2027-01-01', new Date(2027, 0, 1, 0, 30)],
])('reading the clock again makes %s today', async (expected, instant) => {
  const { dispatch, getState, services } = await startTestStore();
  jest.spyOn(services, 'getCurrentTime').mockReturnValue(instant);

  expect(dispatch(readClock())).toBe(expected);
  expect(getState().session.today).toBe(expected);
});
