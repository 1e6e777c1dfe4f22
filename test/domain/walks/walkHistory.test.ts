import { compareWalksNewestFirst } from '../../../src/domain/routeRecord';
import { computeProfileStats } from '../../../src/domain/routes/profile';
import { describeSnapshotChanges } from '../../../src/domain/walks/snapshotChanges';
import {
  findOutdatedWalks,
  takeSnapshot,
} from '../../../src/domain/walks/snapshots';
import {
  computeWalkHistory,
  isMarkedFastest,
} from '../../../src/domain/walks/walkHistory';
import { buildWalk, buildWaypoints } from '../../support/factories';
import { metricFormatter } from '../formatters';

describe('history', () => {
  const marchWalk = buildWalk({ date: '2026-03-10', durationS: 7800 });
  const aprilWalk = buildWalk({ date: '2026-04-02', durationS: 6900 });

  test('has the count, last date, fastest walk and total time', () => {
    expect(computeWalkHistory([aprilWalk, marchWalk])).toEqual({
      walkCount: 2,
      lastWalked: '2026-04-02',
      fastestWalk: aprilWalk,
      totalDurationS: 14_700,
    });
  });

  test('is null without walks', () => {
    expect(computeWalkHistory([])).toBeNull();
  });

  test('of equal times, the earlier walk is the fastest', () => {
    expect(
      computeWalkHistory([{ ...aprilWalk, durationS: 7800 }, marchWalk])
        ?.fastestWalk,
    ).toBe(marchWalk);
  });

  test('marks the fastest of several walks', () => {
    const walks = [aprilWalk, marchWalk];

    expect(
      walks.map(walk => isMarkedFastest(walk, computeWalkHistory(walks))),
    ).toEqual([true, false]);
  });

  test('does not mark an only walk', () => {
    expect(isMarkedFastest(marchWalk, computeWalkHistory([marchWalk]))).toBe(
      false,
    );
  });

  test('orders walks of one date by createdAt', () => {
    const evening = buildWalk({ createdAt: '2026-03-10T19:00:00.000Z' });
    const morning = buildWalk({ createdAt: '2026-03-10T08:00:00.000Z' });

    expect([morning, aprilWalk, evening].sort(compareWalksNewestFirst)).toEqual(
      [aprilWalk, evening, morning],
    );
  });
});

describe('snapshots', () => {
  function computeStats(heightsM: number[], distancesM?: number[]) {
    return computeProfileStats(buildWaypoints({ heightsM, distancesM }));
  }

  test('are 0 on a route without a profile', () => {
    expect(takeSnapshot(computeStats([120]))).toEqual({
      routeLengthM: 0,
      routeAscentM: 0,
      routeDescentM: 0,
    });
  });

  test('that match the route are not outdated', () => {
    expect(
      findOutdatedWalks([buildWalk()], computeStats([120, 400, 200, 500, 100])),
    ).toEqual([]);
  });

  test.each([
    ['length', computeStats([120, 400, 200, 500, 100], [0, 1, 2, 3, 9000])],
    ['ascent', computeStats([110, 400, 200, 500, 100])],
    ['descent', computeStats([120, 400, 200, 500, 90])],
  ])('are outdated by a change of %s alone', (_figure, stats) => {
    const walk = buildWalk();

    expect(findOutdatedWalks([walk], stats)).toEqual([walk]);
  });

  test('are not outdated by inserting 550 ft between 100 ft and 1000 ft', () => {
    const walk = buildWalk(
      takeSnapshot(computeStats([30.48, 304.8], [0, 4000])),
    );

    expect(
      findOutdatedWalks([walk], computeStats([30.48, 167.64, 304.8])),
    ).toEqual([]);
  });
});

describe('describeSnapshotChanges', () => {
  test('lists only the figures that differ', () => {
    expect(
      describeSnapshotChanges(
        buildWalk(),
        buildWalk({ routeLengthM: 6000, routeDescentM: 200 }),
        metricFormatter,
      ),
    ).toMatchObject([
      { label: 'Length', before: { value: '8.00' }, after: { value: '6.00' } },
      { label: 'Descent', before: { value: '600' }, after: { value: '200' } },
    ]);
  });

  test('adds a decimal where rounding would hide the change', () => {
    expect(
      describeSnapshotChanges(
        buildWalk(),
        buildWalk({ routeAscentM: 580.3 }),
        metricFormatter,
      ),
    ).toMatchObject([
      {
        label: 'Ascent',
        before: { value: '580.0' },
        after: { value: '580.3' },
      },
    ]);
  });
});
