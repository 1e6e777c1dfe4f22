import { nice, range as createRange, sum, ticks, tickStep } from 'd3-array';
import { SECONDS_PER_MINUTE } from '../format/durations';
import type { Range } from '../limits';

export interface Axis extends Range {
  tickValues: number[];
}

/** The densest round ticks within `range`, of which there are at most `maxCount` (at least 2). */
export function findTickValues(
  { min, max }: Range,
  maxCount: number,
): number[] {
  // d3 treats the count as a hint, and can return more.
  for (let count = maxCount; count > 1; count--) {
    const values = ticks(min, max, count);
    if (values.length <= maxCount) {
      return values;
    }
  }
  return ticks(min, max, 1);
}

/** Extends `range` outward to round ticks, of which there are at most `maxCount` (at least 3). */
export function createRoundAxis(range: Range, maxCount: number): Axis {
  for (let count = maxCount; ; count--) {
    const [min, max] = nice(range.min, range.max, count);
    const tickValues = ticks(min, max, count);
    if (tickValues.length <= maxCount || count === 2) {
      return { min, max, tickValues };
    }
  }
}

/** How far, relative to the data's span, an axis may extend to reach a round value. The data then fills over two thirds. */
const MAX_EXTENSION = { below: 0.2, above: 0.1 };
const MARGIN_BELOW = 0.1;

/** An axis that follows `range` closely, with at most `maxCount` (at least 4) round ticks. */
export function createFittedAxis(range: Range, maxCount: number): Axis {
  const span = range.max - range.min;
  for (let count = maxCount; ; count--) {
    const step = tickStep(range.min, range.max, count);
    const roundMin = Math.floor(range.min / step) * step;
    const roundMax = Math.ceil(range.max / step) * step;
    const min =
      range.min - roundMin <= span * MAX_EXTENSION.below
        ? roundMin
        : range.min - span * MARGIN_BELOW;
    const max =
      roundMax - range.max <= span * MAX_EXTENSION.above ? roundMax : range.max;
    const tickValues = createRange(
      Math.ceil(min / step),
      Math.floor(max / step) + 1,
    ).map(multiple => multiple * step + 0);
    if (tickValues.length <= maxCount || count === 1) {
      return { min, max, tickValues };
    }
  }
}

/** An upper bound for the width of `text` in the system font. SVG text cannot be measured before layout. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[\s.,·]/g)?.length ?? 0;
  const wideCount = text.match(/m/g)?.length ?? 0;
  return Math.ceil(
    (text.length * 0.62 + (wideCount - narrowCount) * 0.3) * fontSize,
  );
}

/** Widths relative to the font size, in the bold system font. Other scripts and emoji are at most `WIDEST_CHARACTER`. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijltfrI.,'’ ]/, 0.38],
  [/[mwMW@%]/, 0.98],
  [/[A-Z]/, 0.74],
  [/[ -~\u00df-\u017f]/, 0.62],
  [/[\u00a0-\u052f]/, 0.8],
];
const WIDEST_CHARACTER = 1.3;

/** As `estimateTextWidth`, for a name in any script. */
export function estimateNameWidth(name: string, fontSize: number): number {
  return Math.ceil(
    fontSize *
      sum(
        Array.from(name),
        character =>
          CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
          WIDEST_CHARACTER,
      ),
  );
}

const TIME_STEPS_S = [
  1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720, 1440,
].map(minutes => minutes * SECONDS_PER_MINUTE);

/** Extends `rangeS` outward to ticks that are round on a clock, of which there are at most `maxCount` (at least 4). */
export function createTimeAxis(rangeS: Range, maxCount: number): Axis {
  const axes = TIME_STEPS_S.map(stepS => {
    const min = Math.floor(rangeS.min / stepS) * stepS;
    const max = Math.max(Math.ceil(rangeS.max / stepS) * stepS, min + stepS);
    return { min, max, stepS };
  });
  const { min, max, stepS } = axes.find(
    axis => (axis.max - axis.min) / axis.stepS < maxCount,
  )!;
  return { min, max, tickValues: createRange(min, max + 1, stepS) };
}
