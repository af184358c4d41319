import { useState, type ReactElement } from 'react';
import { PlayerPicker } from '../../../components/squad/PlayerPicker';
import { TextField } from '../../../design-system';
import { NO_PARTICIPANT } from '../../../domain/match/eventForm';
import type { Participant } from '../../../domain/match/schema';
import type { Team } from '../../../domain/shared/schema';
import type { Player } from '../../../domain/squad/schema';

interface ParticipantFieldProps {
  label: string;
  /** The label of the picker's choice for no player. */
  noneLabel: string;
  /** The players to choose from. If it is empty, the name is typed. */
  players: Player[];
  team: Team;
  value: Participant;
  error: string | null;
  testID: string;
  onChange(value: Participant): void;
}

/** A choice of squad player, or a text field for a team whose players are unknown. */
export function ParticipantField({
  label,
  noneLabel,
  players,
  team,
  value,
  error,
  testID,
  onChange,
}: ParticipantFieldProps): ReactElement {
  const hasPicker = players.length > 0;
  const isListedPlayer = players.some(player => player.id === value.playerId);
  // A stored name can be missing from players: it was typed, or its player has left the squad.
  const [isInitialNameUnlisted] = useState(value.name !== '' && !isListedPlayer);

  return (
    <>
      {hasPicker && (
        <PlayerPicker
          label={label}
          noneLabel={noneLabel}
          players={players}
          team={team}
          selectedPlayerId={value.playerId}
          onSelect={player =>
            onChange(player ? { playerId: player.id, name: player.name } : NO_PARTICIPANT)
          }
        />
      )}
      {(!hasPicker || isInitialNameUnlisted) && (
        <TextField
          label={hasPicker ? `${label}, not in the squad` : label}
          placeholder="Name or shirt number"
          value={isListedPlayer ? '' : value.name}
          error={error}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          testID={testID}
          onChangeText={name => onChange({ playerId: null, name })}
        />
      )}
    </>
  );
}
