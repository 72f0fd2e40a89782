import type { BinGroups } from '../bins/bin-groups';

/** The groups of both lists between their identical prefix and suffix. */
export function getChangedGroups(
  previous: BinGroups,
  next: BinGroups,
): BinGroups {
  if (previous === next) return [];
  let startIndex = 0;
  while (
    startIndex < next.length &&
    previous[startIndex] === next[startIndex]
  ) {
    startIndex++;
  }
  let previousEndIndex = previous.length;
  let nextEndIndex = next.length;
  while (
    nextEndIndex > startIndex &&
    previous[previousEndIndex - 1] === next[nextEndIndex - 1]
  ) {
    previousEndIndex--;
    nextEndIndex--;
  }
  return previous
    .slice(startIndex, previousEndIndex)
    .concat(next.slice(startIndex, nextEndIndex));
}
