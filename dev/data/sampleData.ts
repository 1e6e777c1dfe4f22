import {
  WEATHER_KINDS,
  type DataSet,
  type LocalDate,
} from '../../src/domain/entities';
import { buildDataSet, type RouteSeed } from './buildDataSet';

const RIDGE_LOOP_DAYS_AGO = [
  14, 35, 52, 66, 75, 88, 99, 118, 141, 160, 185, 215, 280, 335,
];

const SAMPLE_ROUTES: readonly RouteSeed[] = [
  {
    name: 'Raven Crag horseshoe',
    notes: 'Park by the bridge. The last bus back leaves at 17:40.',
    points: [
      [0, 110, 'Car park'],
      [1200, 190],
      [2600, 520],
      [3400, 690, 'Raven Crag'],
      [4500, 560, 'The col'],
      [6200, 874, 'Summit cairn'],
      [7400, 735],
      [8300, 790, 'East top'],
      [10400, 410],
      [12600, 140, 'Bus stop'],
    ],
    walks: [
      {
        daysAgo: 7,
        minutes: 285,
        weather: 'sunny',
        weatherNote: 'Clear all the way to the sea',
      },
      { daysAgo: 43, minutes: 268, weather: 'wind' },
      {
        daysAgo: 57,
        minutes: 301,
        weather: 'rain',
        note: 'Boggy below the col',
      },
      { daysAgo: 106, minutes: 292, weather: 'cloudy' },
      {
        daysAgo: 127,
        minutes: 310,
        weather: 'fog',
        snapshot: { routeDescentM: 879 },
      },
      {
        daysAgo: 294,
        minutes: 344,
        weather: 'snow',
        snapshot: {
          routeLengthM: 12100,
          routeAscentM: 894,
          routeDescentM: 864,
        },
      },
    ],
  },
  {
    name: 'Ridge loop',
    points: [
      [0, 120],
      [2000, 400],
      [4000, 200],
      [6000, 500],
      [8000, 100],
    ],
    walks: RIDGE_LOOP_DAYS_AGO.map((daysAgo, index) => ({
      daysAgo,
      minutes: 115 + ((index * 7) % 24),
      weather: WEATHER_KINDS[index % 4],
    })),
  },
  {
    name: 'Coast path to the lighthouse',
    points: [
      [0, 8, 'Harbour'],
      [1000, 64],
      [1800, 18],
      [3000, 96],
      [4200, 112],
      [5000, 6, 'Shingle cove'],
      [6400, 88],
      [7500, 36],
      [9000, 134, 'Beacon'],
      [10200, 118],
      [11000, 48],
      [12600, 92],
      [14200, 40, 'Lighthouse'],
    ],
    walks: [22, 70, 150, 310].map((daysAgo, index) => ({
      daysAgo,
      minutes: 232 + index * 8,
      weather: WEATHER_KINDS[index],
    })),
  },
  {
    name: 'Reservoir stroll',
    points: [
      [0, 186],
      [900, 204],
      [1600, 231, 'Dam'],
      [2500, 198],
      [3400, 186],
    ],
  },
  { name: 'Glen traverse', points: [[0, 120]] },
];

export function createSampleData(today: LocalDate): DataSet {
  return buildDataSet(SAMPLE_ROUTES, today);
}
