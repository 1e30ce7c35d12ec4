/**
 * Returns the index of the last item that satisfies `predicate`, or -1.
 * The items that satisfy it must form a prefix of `items`.
 */
export const searchLastIndex = (items, predicate) => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(items[middle])) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
};
