/**
 * Returns the leading scorer summaries whose total length is at most maxLength, followed by
 * "and 3 more" if any are left out. The first summary is always kept.
 */
export function limitScorers(summaries: string[], maxLength: number): string[] {
  let totalLength = 0;
  const listedSummaries = summaries.filter((summary, index) => {
    totalLength += summary.length;
    return index === 0 || totalLength <= maxLength;
  });
  const unlistedCount = summaries.length - listedSummaries.length;
  return unlistedCount === 0 ? summaries : [...listedSummaries, `and ${unlistedCount} more`];
}
