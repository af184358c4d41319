import { useConfirmation } from '../../design-system';
import type { PlayerDetails } from '../../domain/squad/playerForm';
import { removePlayer, upsertPlayer } from '../../domain/squad/players';
import { restoreFormerIds } from '../../domain/squad/restoreFormerIds';
import type { Player } from '../../domain/squad/schema';
import { useServices } from '../../services/ServicesContext';
import { useAppStores } from '../../state/hooks';

interface PlayerActions {
  addPlayer(details: PlayerDetails): void;
  savePlayer(player: Player): void;
  /** Asks for confirmation, and resolves with true if player was removed. */
  requestRemoval(player: Player): Promise<boolean>;
}

export function usePlayerActions(): PlayerActions {
  const { idGenerator } = useServices();
  const { matchStore, squadStore } = useAppStores();
  const requestConfirmation = useConfirmation();

  function updatePlayers(update: (players: Player[]) => Player[]): void {
    const { record, updateRecord } = squadStore.getState();
    updateRecord({ players: update(record.players) });
  }

  function savePlayer(player: Player): void {
    updatePlayers(players => upsertPlayer(players, player));
  }

  function addPlayer(details: PlayerDetails): void {
    const player = { id: idGenerator.createId(), ...details };
    const matches = [...matchStore.getState().matchesById.values()];
    updatePlayers(players => restoreFormerIds([...players, player], players, matches));
  }

  async function requestRemoval(player: Player): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this player?',
      message: `${player.name} leaves the squad. Past matches keep their goals and minutes.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      updatePlayers(players => removePlayer(players, player.id));
    }
    return isConfirmed;
  }

  return { addPlayer, savePlayer, requestRemoval };
}
