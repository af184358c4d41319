import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Field, spacing } from '../../design-system';
import type { Team } from '../../domain/shared/schema';
import { describePlayer, sortPlayers } from '../../domain/squad/players';
import type { Player } from '../../domain/squad/schema';
import { ShirtNumber } from './ShirtNumber';

interface PlayerPickerProps {
  /** The visible label and the accessible name of the group. */
  label: string;
  players: readonly Player[];
  /** Null selects the none option. An id that is not in players selects nothing. */
  selectedPlayerId: string | null;
  /** Receives null for the none option. */
  onSelect(player: Player | null): void;
  noneLabel?: string;
  /** Sets the colour of the shirt numbers. */
  team?: Team;
}

/** A radio group of players in shirt number order. It wraps, so put it in a scroll view. */
export function PlayerPicker({
  label,
  players,
  selectedPlayerId,
  onSelect,
  noneLabel = 'No one',
  team,
}: PlayerPickerProps): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {sortPlayers(players).map(player => (
          <Chip
            key={player.id}
            role="radio"
            label={player.name}
            accessibleName={describePlayer(player)}
            leading={
              player.number !== null && <ShirtNumber number={player.number} team={team} size={22} />
            }
            isSelected={player.id === selectedPlayerId}
            onPress={() => onSelect(player)}
          />
        ))}
        <Chip
          role="radio"
          label={noneLabel}
          isSelected={selectedPlayerId === null}
          onPress={() => onSelect(null)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
});
