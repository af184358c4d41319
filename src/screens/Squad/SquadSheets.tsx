import type { ReactElement } from 'react';
import { PlayerSheet } from '../../components/squad/PlayerSheet';
import { showToast } from '../../design-system';
import { createPlayerFields, type PlayerDetails } from '../../domain/squad/playerForm';
import { removePlayer } from '../../domain/squad/players';
import { MAX_PLAYER_COUNT, type Player } from '../../domain/squad/schema';
import { usePlayerActions } from './usePlayerActions';

interface SquadSheetProps {
  players: Player[];
  onClose(): void;
}

export function AddPlayerSheet({ players, onClose }: SquadSheetProps): ReactElement {
  const { addPlayer } = usePlayerActions();
  const canAddTwoPlayers = players.length + 2 <= MAX_PLAYER_COUNT;

  function addPlayerAndNotify(details: PlayerDetails): void {
    addPlayer(details);
    showToast({ tone: 'success', message: `${details.name} added` });
  }

  return (
    <PlayerSheet
      title="Add player"
      otherPlayers={players}
      onSave={details => {
        addPlayer(details);
        onClose();
      }}
      onSaveAndContinue={canAddTwoPlayers ? addPlayerAndNotify : undefined}
      onClose={onClose}
    />
  );
}

export function EditPlayerSheet({
  player,
  players,
  onClose,
}: SquadSheetProps & { player: Player }): ReactElement {
  const { savePlayer, requestRemoval } = usePlayerActions();
  return (
    <PlayerSheet
      title="Edit player"
      initialFields={createPlayerFields(player)}
      otherPlayers={removePlayer(players, player.id)}
      onSave={details => {
        savePlayer({ ...player, ...details });
        onClose();
      }}
      onRemove={async () => {
        if (await requestRemoval(player)) {
          onClose();
        }
      }}
      onClose={onClose}
    />
  );
}
