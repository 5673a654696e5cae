/**
 * Returns the first integer from `start` for which `isReached` holds, or `end` if none before it
 * does. `isReached` must also hold for every later integer.
 */
export function findFirstInteger(
  start: number,
  end: number,
  isReached: (value: number) => boolean,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isReached(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
