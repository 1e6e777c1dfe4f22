import type { DataSet, LocalDate } from '../../src/domain/entities';
import { buildDataSet, type RouteSeed } from './buildDataSet';

const MAX_LENGTH_NOTE =
  'Fill both bottles at the spring, as there is no water beyond it. '
    .repeat(8)
    .slice(0, 500);

/** Routes at the limits of the data model, for checking layouts. */
const EDGE_CASE_ROUTES: readonly RouteSeed[] = [
  {
    name: 'Großglockner-Hochalpenweg über die Pfandlscharte nach Fusch!',
    notes: MAX_LENGTH_NOTE,
    points: [
      [0, 1288, 'Heiligenblut, beside the parish church 1'],
      [1996, 1620],
      [2000, 1624.5],
      [9400, 2663, 'Untere Pfandlscharte'],
      [24000, 813],
    ],
    walks: [
      {
        daysAgo: 1,
        minutes: 1709,
        weather: 'snow',
        weatherNote:
          'Whiteout above the glacier from ten until well after the hut had closed for good',
        note: MAX_LENGTH_NOTE,
      },
    ],
  },
  {
    name: 'Longest possible',
    points: [
      [0, 100],
      [499_000, 9000],
      [500_000, 8990],
    ],
    walks: Array.from({ length: 500 }, (_, index) => ({
      daysAgo: 2 + index * 2,
      minutes: 4320 - index - ((index * 37) % 240),
      weather: 'wind',
    })),
  },
  {
    name: 'Canal towpath',
    points: [
      [0, 42],
      [3000, 42],
      [6500, 42],
    ],
    walks: [{ daysAgo: 3, minutes: 80, weather: 'rain' }],
  },
  {
    name: 'Below the sea',
    points: [
      [500, 60],
      [2500, -120],
      [4000, -85],
      [7000, -430.5, 'Shore'],
    ],
    walks: [{ daysAgo: 4, minutes: 130, weather: 'sunny' }],
  },
  {
    name: 'Not measured yet',
    points: [],
    walks: [{ daysAgo: 5, minutes: 45, weather: 'fog' }],
  },
];

export function createEdgeCaseData(today: LocalDate): DataSet {
  return buildDataSet(EDGE_CASE_ROUTES, today);
}
