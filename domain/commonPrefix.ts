/** Returns the number of leading items that are identical in both arrays. */
export function getCommonPrefixLength(first: unknown[], second: unknown[]): number {
  const mismatchIndex = first.findIndex((item, index) => item !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}
