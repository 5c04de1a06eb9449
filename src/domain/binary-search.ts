/** Counts by binary search, so `isLeading` must be true for a prefix of `items` only. */
export function countLeadingItems<Item>(
  items: readonly Item[],
  isLeading: (item: Item) => boolean
): number {
  let lowIndex = 0;
  let highIndex = items.length;

  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);

    if (isLeading(items[middleIndex]!)) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }

  return lowIndex;
}
