import { pairs, sum } from 'd3-array';
import fc from 'fast-check';
import { toMicrometres } from '../../../src/domain/format/exactNumbers';
import { shiftPoints } from '../../../src/domain/routes/legs';
import { computeProfileStats } from '../../../src/domain/routes/profile';
import {
  extractSection,
  nameSection,
} from '../../../src/domain/routes/sections';
import { buildWaypoint } from '../../support/factories';
import { createProfileArbitrary } from '../arbitraries';
import { metricFormatter } from '../formatters';

function measureSectionUm(points, fromIndex: number, toIndex: number) {
  const { lengthM, ascentM, descentM } = computeProfileStats(
    extractSection(points, fromIndex, toIndex),
  );
  return [lengthM, ascentM, descentM].map(metres => toMicrometres(metres ?? 0));
}

test('sections that cover a route sum to its length, ascent and descent', () => {
  fc.assert(
    fc.property(
      createProfileArbitrary(),
      fc.array(fc.nat()),
      (profile, numbers) => {
        const points = shiftPoints(profile, -profile[0].distanceM);
        const cuts = [
          0,
          ...numbers.map(number => number % points.length),
          points.length - 1,
        ].sort((first, second) => first - second);
        const { lengthM, ascentM, descentM } = computeProfileStats(points);

        const sections = pairs(cuts, (from, to) =>
          measureSectionUm(points, from, to),
        );

        expect(
          [0, 1, 2].map(index => sum(sections, figures => figures[index])),
        ).toEqual([lengthM, ascentM, descentM].map(toMicrometres));
      },
    ),
  );
});

test('the way back swaps ascent and descent', () => {
  fc.assert(
    fc.property(
      createProfileArbitrary(),
      fc.nat(),
      fc.nat(),
      (points, first, second) => {
        const [from, to] = [first % points.length, second % points.length];
        const [length, ascent, descent] = measureSectionUm(points, from, to);

        expect(measureSectionUm(points, to, from)).toEqual([
          length,
          descent,
          ascent,
        ]);
      },
    ),
  );
});

test.each([
  [['Raven Crag', 'East top'], 'Raven Crag to East top'],
  [['Raven Crag', null], 'Ridge loop, Raven Crag to 2.00 km'],
])('a section with the ends %j is named "%s"', (labels, expected) => {
  expect(
    nameSection(
      'Ridge loop',
      labels.map(label => buildWaypoint({ label, distanceM: 2000 })),
      metricFormatter,
    ),
  ).toBe(expected);
});
