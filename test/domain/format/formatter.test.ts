import { getAverageDurationS } from '../../../src/domain/format/durations';
import {
  formatGradient,
  formatShare,
} from '../../../src/domain/format/formatter';
import {
  germanFormatter,
  imperialFormatter,
  metricFormatter,
  toPlainText,
} from '../formatters';

describe('lengths and heights', () => {
  test.each([
    [0, '0.00 km'],
    [1004.999999, '1.00 km'],
    [1005, '1.01 km'],
    [8000, '8.00 km'],
    [1_234_567, '1,234.57 km'],
    [null, '—'],
  ])('a length of %s m shows as %s', (distanceM, expected) => {
    expect(toPlainText(metricFormatter.formatLength(distanceM))).toBe(expected);
  });

  test.each([
    [0, '0 m'],
    [28.5, '29 m'],
    [-28.5, '-29 m'],
    [-0.3048, '0 m'],
    [1160, '1,160 m'],
    [null, '—'],
  ])('a height of %s m shows as %s', (heightM, expected) => {
    expect(toPlainText(metricFormatter.formatHeight(heightM))).toBe(expected);
  });

  test('8,000 m shows as 4.97 mi', () => {
    expect(toPlainText(imperialFormatter.formatLength(8000))).toBe('4.97 mi');
  });

  test('500 m shows as 1,640 ft', () => {
    expect(toPlainText(imperialFormatter.formatHeight(500))).toBe('1,640 ft');
  });

  test('a figure cannot wrap between its value and unit', () => {
    expect(metricFormatter.formatLength(8000).text).toBe('8.00\u00a0km');
  });

  test.each([
    [8000, '8 kilometres'],
    [1000, '1 kilometre'],
    [1500, '1.5 kilometres'],
  ])('%d m is spoken as %s', (distanceM, expected) => {
    expect(metricFormatter.formatLength(distanceM).spoken).toBe(expected);
  });
});

test('a German device gets its own separators', () => {
  const figures = [
    germanFormatter.formatLength(8000),
    germanFormatter.formatHeight(1160),
    germanFormatter.formatHours(14_700),
  ];

  expect(figures.map(toPlainText)).toEqual(['8,00 km', '1.160 m', '4,1 h']);
});

describe('durations', () => {
  test.each([
    [243, '4.1 h'],
    [141, '2.4 h'],
    [1, '0.0 h'],
    [60_000, '1,000.0 h'],
  ])('%d min shows as %s', (minutes, expected) => {
    expect(toPlainText(metricFormatter.formatHours(minutes * 60))).toBe(
      expected,
    );
  });

  test('the exact time has two digits of minutes', () => {
    expect(toPlainText(metricFormatter.formatExactTime(14_700))).toBe(
      '4 h 05 min',
    );
  });

  test.each([
    [60, '0:01'],
    [3590, '1:00'],
    [6900, '1:55'],
    [102_540, '28:29'],
    [259_200, '72:00'],
  ])('a walk of %d s shows as %s', (durationS, expected) => {
    expect(metricFormatter.formatWalkTime(durationS).text).toBe(expected);
  });

  test('a walk time is spoken in hours and minutes', () => {
    expect(metricFormatter.formatWalkTime(6900).spoken).toBe(
      '1 hour 55 minutes',
    );
  });

  test('the average of 2:10 and 1:55 rounds up to 2:03', () => {
    expect(getAverageDurationS(14_700, 2)).toBe(7380);
  });
});

test.each([
  [1, '1 walk'],
  [0, '0 walks'],
  [1200, '1,200 walks'],
])('a count of %d shows as %s', (count, expected) => {
  expect(metricFormatter.formatCount(count, 'walk')).toBe(expected);
});

test.each([
  [1, 3, '33%'],
  [999, 1000, '>99%'],
  [1, 1000, '<1%'],
  [1, 8, '13%'],
  [16_000, 16_000, '100%'],
  [2.5e9, 5e9, '50%'],
])('a share of %d in %d shows as %s', (part, whole, expected) => {
  expect(formatShare(part, whole)).toBe(expected);
});

test.each([
  [280, 2000, '14%'],
  [2, 2000, '<1%'],
  [150, 100, '150%'],
])('%d m over %d m is a gradient of %s', (heightChangeM, lengthM, expected) => {
  expect(formatGradient(heightChangeM, lengthM)).toBe(expected);
});
