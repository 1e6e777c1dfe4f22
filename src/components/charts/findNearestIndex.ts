/** The index of the value nearest to `target`. `values` is ascending. Runs on the UI thread, which cannot call d3. */
export function findNearestIndex(
  values: readonly number[],
  target: number,
): number {
  'worklet';
  let low = 0;
  let high = values.length - 1;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (values[middle] < target) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return target - values[low] <= values[high] - target ? low : high;
}
