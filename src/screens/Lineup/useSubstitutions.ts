import { useState } from 'react';
import { getOnPitchIds } from '../../domain/lineup/minutes';
import type { Lineup } from '../../domain/lineup/schema';
import { addSubstitution, setWithdrawn, undoSubstitution } from '../../domain/lineup/substitutions';
import { addLateArrival } from '../../domain/lineup/teamSheet';
import { getElapsedMs } from '../../domain/match/clock';
import type { Player } from '../../domain/squad/schema';
import { useServices } from '../../services/ServicesContext';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';

export interface Selection {
  player: Player;
  isOnPitch: boolean;
}

export interface Substitutions {
  /** The player of the first tap, until the second. */
  selection: Selection | null;
  /** Selects player, or makes a substitution if the selected player is on the other side. */
  pressPlayer(player: Player): void;
  /** Takes the selected player off, or brings them on, without a second player. */
  substituteSelectionAlone(): void;
  setSelectionWithdrawn(isWithdrawn: boolean): void;
  undoLastSubstitution(): void;
  addToBench(player: Player): void;
}

/** The two-tap substitution flow over the line-up of the current match. */
export function useSubstitutions(lineup: Lineup): Substitutions {
  const { haptics } = useServices();
  const { editMatch } = useCurrentMatch();
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  const onPitchIds = getOnPitchIds(lineup);
  const selectedId = selectedPlayer?.id ?? null;
  const selection = selectedPlayer && {
    player: selectedPlayer,
    isOnPitch: onPitchIds.has(selectedPlayer.id),
  };

  function editLineup(update: (current: Lineup, elapsedMs: number) => Lineup): void {
    editMatch((match, nowMs) => ({
      ...match,
      lineup: match.lineup && update(match.lineup, getElapsedMs(match, nowMs)),
    }));
    setSelectedPlayer(null);
    haptics.playLightImpact();
  }

  function substituteSelection(otherPlayerId: string | null): void {
    const playerIds = selection?.isOnPitch
      ? { outgoingPlayerId: selectedId, incomingPlayerId: otherPlayerId }
      : { outgoingPlayerId: otherPlayerId, incomingPlayerId: selectedId };
    editLineup((current, elapsedMs) => addSubstitution(current, { elapsedMs, ...playerIds }));
  }

  function pressPlayer(player: Player): void {
    if (selection !== null && selection.isOnPitch !== onPitchIds.has(player.id)) {
      substituteSelection(player.id);
    } else {
      setSelectedPlayer(player.id === selectedId ? null : player);
    }
  }

  return {
    selection,
    pressPlayer,
    substituteSelectionAlone: () => substituteSelection(null),
    setSelectionWithdrawn: isWithdrawn =>
      editLineup(current => setWithdrawn(current, selectedId, isWithdrawn)),
    undoLastSubstitution: () => editLineup(undoSubstitution),
    addToBench: player => editLineup(current => addLateArrival(current, player)),
  };
}
