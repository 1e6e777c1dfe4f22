import { nice, ticks } from 'd3-array';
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

/** An upper bound for the width of `text` in the system font. SVG text cannot be measured before layout. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[\s.,·]/g)?.length ?? 0;
  const wideCount = text.match(/m/g)?.length ?? 0;
  return Math.ceil(
    (text.length * 0.62 + (wideCount - narrowCount) * 0.3) * fontSize,
  );
}
