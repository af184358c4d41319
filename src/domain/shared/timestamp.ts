export function formatTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/**
 * Returns the updatedAt of a record that changes at nowMs. It is always later than
 * previousUpdatedAt, so a device clock set backwards cannot make an edit lose a restore merge.
 */
export function getNextUpdatedAt(previousUpdatedAt: string, nowMs: number): string {
  return formatTimestamp(Math.max(nowMs, Date.parse(previousUpdatedAt) + 1));
}
