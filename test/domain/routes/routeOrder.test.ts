import {
  groupByRoute,
  type RouteRecord,
} from '../../../src/domain/routeRecord';
import {
  createNameCollator,
  searchRoutes,
  sortRoutes,
} from '../../../src/domain/routes/routeOrder';
import { buildRoute, buildWalk } from '../../support/factories';

const collator = createNameCollator('en-GB');

function buildRecord(
  name: string,
  createdOn = '2026-01-01',
  walkedOn?: string,
) {
  return {
    route: buildRoute({
      id: name,
      name,
      createdAt: `${createdOn}T09:00:00.000Z`,
    }),
    waypoints: [],
    walks: walkedOn ? [buildWalk({ routeId: name, date: walkedOn })] : [],
  };
}

function listNames(records: readonly RouteRecord[]) {
  return records.map(record => record.route.name);
}

describe('sortRoutes', () => {
  const records = [
    buildRecord('Old plan', '2026-01-01'),
    buildRecord('March walk', '2026-01-03', '2026-03-10'),
    buildRecord('New plan', '2026-01-04'),
    buildRecord('April walk', '2026-01-02', '2026-04-02'),
  ];

  test('by last walked puts never-walked routes last, newest created first', () => {
    expect(listNames(sortRoutes(records, 'lastWalked', collator))).toEqual([
      'April walk',
      'March walk',
      'New plan',
      'Old plan',
    ]);
  });

  test('by date created puts the newest first', () => {
    expect(listNames(sortRoutes(records, 'created', collator))).toEqual([
      'New plan',
      'March walk',
      'April walk',
      'Old plan',
    ]);
  });

  test('by name ignores case and accents, and compares numbers by value', () => {
    const named = ['Route 10', 'Ötscher', 'Route 2', 'alpha'].map(name =>
      buildRecord(name),
    );

    expect(listNames(sortRoutes(named, 'name', collator))).toEqual([
      'alpha',
      'Ötscher',
      'Route 2',
      'Route 10',
    ]);
  });
});

test.each([
  ['OTSCH', ['Ötscher loop']],
  ['loop öt', ['Ötscher loop']],
  ['grossglockner', ['Großglockner']],
  ["arthur's", ['Arthur’s Seat']],
  ['.*', []],
  [' ', ['Ötscher loop', 'Großglockner', 'Arthur’s Seat']],
])('searching for %j finds %j', (query, expected) => {
  const records = ['Ötscher loop', 'Großglockner', 'Arthur’s Seat'].map(name =>
    buildRecord(name),
  );

  expect(listNames(searchRoutes(records, query))).toEqual(expected);
});

test('a hyphen finds an en dash', () => {
  const records = groupByRoute({
    routes: [buildRoute({ name: 'Edale–Crowden' })],
    waypoints: [],
    walks: [],
  });

  expect(searchRoutes(records, 'edale-crow')).toEqual(records);
});
