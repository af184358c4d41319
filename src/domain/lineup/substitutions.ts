import { getOnPitchIds } from './minutes';
import type { Lineup, Substitution } from './schema';

export function getLastSubstitution({ substitutions }: Lineup): Substitution | null {
  return substitutions[substitutions.length - 1] ?? null;
}

/** Returns for example "Priya on for Ruby", "Priya on" or "Ruby off". */
export function formatSubstitution(
  { players }: Lineup,
  { outgoingPlayerId, incomingPlayerId }: Omit<Substitution, 'elapsedMs'>,
): string {
  const outgoingName = players.find(({ id }) => id === outgoingPlayerId)?.name;
  const incomingName = players.find(({ id }) => id === incomingPlayerId)?.name;
  if (incomingName === undefined) {
    return `${outgoingName} off`;
  }
  return outgoingName === undefined
    ? `${incomingName} on`
    : `${incomingName} on for ${outgoingName}`;
}

/** Returns true if the outgoing player is on the pitch and the incoming player is on the bench. */
function canSubstitute(lineup: Lineup, substitution: Substitution): boolean {
  const { outgoingPlayerId, incomingPlayerId } = substitution;
  const onPitchIds = getOnPitchIds(lineup);
  const canLeave = outgoingPlayerId === null || onPitchIds.has(outgoingPlayerId);
  const canEnter =
    incomingPlayerId === null ||
    (!onPitchIds.has(incomingPlayerId) && lineup.players.some(({ id }) => id === incomingPlayerId));
  return canLeave && canEnter && outgoingPlayerId !== incomingPlayerId;
}

/**
 * Appends substitution, or returns lineup itself if the substitution is not possible. Its time is
 * raised to that of the previous one, since the device clock can be set backwards.
 */
export function addSubstitution(lineup: Lineup, substitution: Substitution): Lineup {
  if (!canSubstitute(lineup, substitution)) {
    return lineup;
  }
  const previousMs = getLastSubstitution(lineup)?.elapsedMs ?? 0;
  const elapsedMs = Math.max(substitution.elapsedMs, previousMs);
  return setWithdrawn(
    { ...lineup, substitutions: [...lineup.substitutions, { ...substitution, elapsedMs }] },
    substitution.incomingPlayerId,
    false,
  );
}

/** Removes the last substitution, as if it had never been made. */
export function undoSubstitution(lineup: Lineup): Lineup {
  const outgoingPlayerId = getLastSubstitution(lineup)?.outgoingPlayerId;
  return setWithdrawn(
    { ...lineup, substitutions: lineup.substitutions.slice(0, -1) },
    outgoingPlayerId ?? null,
    false,
  );
}

/** Sets whether a player who is off the pitch stays off. A null playerId changes nothing. */
export function setWithdrawn(
  lineup: Lineup,
  playerId: string | null,
  isWithdrawn: boolean,
): Lineup {
  const withdrawnIds = lineup.withdrawnIds ?? [];
  if (playerId === null || withdrawnIds.includes(playerId) === isWithdrawn) {
    return lineup;
  }
  return {
    ...lineup,
    withdrawnIds: isWithdrawn
      ? [...withdrawnIds, playerId]
      : withdrawnIds.filter(id => id !== playerId),
  };
}
