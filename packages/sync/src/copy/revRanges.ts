/** The revs above `afterRev`, up to and including `lastRev`. */
export type RevRange = [afterRev: number, lastRev: number];

/** Returns the union of `ranges` as sorted, disjoint, non-empty ranges. */
export function mergeRevRanges(ranges: readonly RevRange[]): RevRange[] {
  const mergedRanges: RevRange[] = [];
  for (const [afterRev, lastRev] of [...ranges].sort((first, second) => first[0] - second[0])) {
    const previous = mergedRanges.at(-1);
    if (previous && afterRev <= previous[1]) previous[1] = Math.max(previous[1], lastRev);
    else if (afterRev < lastRev) mergedRanges.push([afterRev, lastRev]);
  }
  return mergedRanges;
}

/** Returns the highest rev up to which `ranges` have no gap. */
export function findContiguousRev(ranges: readonly RevRange[]): number {
  const [firstRange] = mergeRevRanges(ranges);
  return firstRange?.[0] === 0 ? firstRange[1] : 0;
}
