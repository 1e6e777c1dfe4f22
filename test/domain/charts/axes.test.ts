import { createTimeAxis } from '../../../src/domain/charts/axes';
import { formatDuration } from '../../../src/domain/format/durations';

test.each([
  [115, 138, ['1:50', '2:00', '2:10', '2:20']],
  [120, 120, ['2:00', '2:01']],
  [1, 4320, ['0:00', '24:00', '48:00', '72:00']],
])(
  'times from %d to %d min have the ticks %j',
  (minMinutes, maxMinutes, expected) => {
    expect(
      createTimeAxis(
        { min: minMinutes * 60, max: maxMinutes * 60 },
        4,
      ).tickValues.map(formatDuration),
    ).toEqual(expected);
  },
);
