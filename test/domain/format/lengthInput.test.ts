import {
  formatLengthInput,
  parseLength,
  toggleSign,
} from '../../../src/domain/format/lengthInput';
import { FOOT, KILOMETRE, METRE, MILE } from '../../../src/domain/format/units';
import {
  ENGLISH_SEPARATORS,
  GERMAN_SEPARATORS,
  toPlainText,
} from '../formatters';

const UNITS = { km: KILOMETRE, m: METRE, mi: MILE, ft: FOOT };

function parseInUnit(
  text: string,
  symbol: keyof typeof UNITS,
  separators = ENGLISH_SEPARATORS,
) {
  return parseLength(text, UNITS[symbol], separators, 'Enter a value');
}

test.each([
  ['4,3', 'km', 4300],
  ['4.3', 'km', 4300],
  ['2.01', 'km', 2010],
  ['.5', 'km', 500],
  ['5.', 'km', 5000],
  ['12,5', 'm', 12.5],
  ['12.50', 'm', 12.5],
  ['1', 'mi', 1609.344],
  ['0.001', 'mi', 1.609344],
  ['1001', 'ft', 305.1048],
  [' 8 km ', 'km', 8000],
  ['873 m', 'ft', 873],
  ['2570 ft.', 'm', 783.336],
  ["8,367'", 'm', 2550.2616],
  ['1,200 m', 'km', 1200],
  ['2 Miles', 'km', 3218.688],
] as const)('%j %s is %d m', (text, symbol, value) => {
  expect(parseInUnit(text, symbol)).toEqual({ value });
});

describe('grouping', () => {
  test.each([
    ['1,200', 1200],
    ['1 200', 1200],
    ['1\u202f200', 1200],
    ['1’200', 1200],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1 200,5', 1200.5],
  ])('%j in metres is %d', (text, value) => {
    expect(parseInUnit(text, 'm')).toEqual({ value });
  });

  test('"1.200" in metres is 1200 on a German device', () => {
    expect(parseInUnit('1.200', 'm', GERMAN_SEPARATORS)).toEqual({
      value: 1200,
    });
  });

  test.each([
    [
      '7.065',
      ENGLISH_SEPARATORS,
      'Is this 7,065 m or 7.065 m? Type 7065 or 7.1',
    ],
    [
      '6,217',
      GERMAN_SEPARATORS,
      'Is this 6.217 m or 6,217 m? Type 6217 or 6,2',
    ],
    ['٨٫٥٠٠', ENGLISH_SEPARATORS, 'Is this 8,500 m or 8.5 m? Type 8500 or 8.5'],
  ])(
    '%j is ambiguous where its mark is a decimal mark',
    (text, separators, expected) => {
      expect(toPlainText(parseInUnit(text, 'm', separators).error!)).toBe(
        expected,
      );
    },
  );

  test('"5,280" in feet is one mile', () => {
    expect(parseInUnit('5,280', 'ft')).toEqual({ value: 1609.344 });
  });

  test.each([
    ['km', 1200],
    ['mi', 1931.2128],
  ] as const)('"1,200" in %s is a fraction', (symbol, value) => {
    expect(parseInUnit('1,200', symbol)).toEqual({ value });
  });
});

test.each([
  ['-168', -168],
  ['\u2212168', -168],
  ['+168', 168],
  ['-0', 0],
  ['-1,200', -1200],
  ['١٢٠', 120],
  ['۱۲۰', 120],
  ['١٢٫٥', 12.5],
  ['－１２．５', -12.5],
  ['\u061c-١٢', -12],
])('the sign and digits of %j give %d', (text, value) => {
  expect(parseInUnit(text, 'm')).toEqual({ value });
});

describe('errors', () => {
  test.each(['', '  ', '-'])('%j is missing', text => {
    expect(parseInUnit(text, 'm')).toEqual({ error: 'Enter a value' });
  });

  test.each([
    '.',
    '1e3',
    '0x10',
    '12abc',
    '1.2.3',
    '1,200,5',
    '12 5',
    '1٫200٫500',
    '--5',
    'Infinity',
    '2 yd',
  ])('%j is not a number of metres', text => {
    expect(parseInUnit(text, 'm')).toEqual({
      error: 'Enter a number of metres',
    });
  });

  test.each([
    ['1.2345', 'km', 'Use at most 3 decimal places'],
    ['1.2345', 'mi', 'Use at most 3 decimal places'],
    ['12.55', 'm', 'Use at most 1 decimal place'],
    ['12.55', 'ft', 'Use at most 1 decimal place'],
    ['0.500', 'm', 'Use at most 1 decimal place'],
  ] as const)('%j %s has too many decimals', (text, symbol, error) => {
    expect(parseInUnit(text, symbol)).toEqual({ error });
  });
});

describe('prefilled text', () => {
  test("uses the device's decimal separator", () => {
    expect(formatLengthInput(4300, KILOMETRE, GERMAN_SEPARATORS)).toBe('4,3');
  });

  test('has no grouping', () => {
    expect(formatLengthInput(1200.5, METRE, ENGLISH_SEPARATORS)).toBe('1200.5');
  });
});

test.each([
  ['168', '-168'],
  ['-168', '168'],
  ['\u2212168', '168'],
  ['', '-'],
  ['-', ''],
])('± turns %j into %j', (text, expected) => {
  expect(toggleSign(text)).toBe(expected);
});
