import { pairs, range } from 'd3-array';
import fc from 'fast-check';
import { createSampleData } from '../../../dev/data/sampleData';
import {
  layOutHighLabel,
  layOutNames,
} from '../../../src/domain/charts/chartLabels';
import { computeProfileChartLayout } from '../../../src/domain/charts/profileChartLayout';
import {
  projectPoint,
  reducePoints,
} from '../../../src/domain/charts/profilePaths';
import { groupByRoute } from '../../../src/domain/routeRecord';
import { computeProfileStats } from '../../../src/domain/routes/profile';
import { createProfileArbitrary } from '../arbitraries';
import { metricFormatter } from '../formatters';

const nameArbitrary = fc.constantFrom(
  null,
  'Col',
  'Raven Crag',
  'WWWWWWWW',
  '富士山頂',
  'Heiligenblut, beside the parish church 1',
);

const routeArbitrary = createProfileArbitrary(2, 150).chain(points =>
  fc
    .array(nameArbitrary, {
      minLength: points.length,
      maxLength: points.length,
    })
    .map(labels =>
      points.map((point, index) => ({ ...point, label: labels[index] })),
    ),
);

function layOutChart(points, width = 356, fontSize = 12) {
  const stats = computeProfileStats(points);
  const highPoint = points[stats.highIndex];
  const layout = computeProfileChartLayout(
    stats,
    { width, height: 236, fontSize },
    metricFormatter,
    highPoint.label !== null,
  );
  const highLabel = layOutHighLabel(highPoint, layout, metricFormatter);
  return {
    layout,
    highLabel,
    names: layOutNames(points, stats.highIndex, highLabel.box, layout),
  };
}

function assertForAnyChart(predicate) {
  fc.assert(
    fc.property(
      routeArbitrary,
      fc.integer({ min: 286, max: 500 }),
      fc.integer({ min: 11, max: 16 }),
      (points, width, fontSize) =>
        predicate(layOutChart(points, width, fontSize), points),
    ),
  );
}

function containsPoint({ left, right, top, bottom }, { x, y }) {
  return x > left && x < right && y > top && y < bottom;
}

test("the names of a guidebook route all fit, with the high point's in its label", () => {
  const [{ waypoints }] = groupByRoute(createSampleData('2026-10-18'));

  const { highLabel, names } = layOutChart(waypoints);

  expect([highLabel.name, ...names.map(({ text }) => text)]).toEqual([
    'Summit cairn',
    'Bus stop',
    'Car park',
    'East top',
    'Raven Crag',
    'The col',
  ]);
});

test('no name overlaps another or the label', () => {
  assertForAnyChart(({ highLabel, names }) => {
    const boxes = [highLabel, ...names].map(({ box }) => box);
    return boxes.every((first, index) =>
      boxes
        .slice(index + 1)
        .every(
          second =>
            first.right <= second.left ||
            second.right <= first.left ||
            first.bottom <= second.top ||
            second.bottom <= first.top,
        ),
    );
  });
});

test('no name overlaps the drawn line', () => {
  assertForAnyChart(({ layout: { scale }, names }, points) => {
    const samples = pairs(
      reducePoints(points, scale).map(point => projectPoint(point, scale)),
    ).flatMap(([start, end]) =>
      range(0, 1, 0.02).map(share => ({
        x: start.x + (end.x - start.x) * share,
        y: start.y + (end.y - start.y) * share,
      })),
    );
    return names.every(
      ({ box }) => !samples.some(sample => containsPoint(box, sample)),
    );
  });
});

test('no name crosses an axis or the edge', () => {
  assertForAnyChart(({ layout: { plot, width }, names }) =>
    names.every(
      ({ box }) =>
        box.left >= plot.left &&
        box.right <= width &&
        box.top >= 0 &&
        box.bottom <= plot.bottom,
    ),
  );
});

test("the high point's label stays inside the chart", () => {
  assertForAnyChart(
    ({ layout: { width }, highLabel: { box } }) =>
      box.left >= 0 && box.right <= width && box.top >= 0,
  );
});
