import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerPicker } from '../../../components/squad/PlayerPicker';
import {
  Field,
  SegmentedControl,
  Sheet,
  sizes,
  spacing,
  Text,
  TextField,
  useWindowLayout,
} from '../../../design-system';
import { getTokenName } from '../../../domain/board/describePiece';
import type { Token } from '../../../domain/board/schema';
import { parseTokenText, removeToken, updateToken } from '../../../domain/board/tokens';
import type { Team } from '../../../domain/shared/schema';
import type { Player } from '../../../domain/squad/schema';
import { useSquadStore } from '../../../state/hooks';
import type { BoardTransform } from '../hooks/useBoardEditor';
import { SheetButtons } from './SheetButtons';
import { TEAM_SEGMENTS } from './teamSegments';

interface TokenSheetProps {
  token: Token;
  onEdit(transformBoard: BoardTransform): void;
  onClose(): void;
}

export function TokenSheet({ token, onEdit, onClose }: TokenSheetProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  const squadPlayers = useSquadStore(state => state.record.players);
  const initialNumberInput = String(token.number ?? '');
  const initialLabelInput = token.label ?? '';
  const [numberInput, setNumberInput] = useState(initialNumberInput);
  const [labelInput, setLabelInput] = useState(initialLabelInput);
  const [team, setTeam] = useState(token.team);
  const [player, setPlayer] = useState(token.player);

  const { value, numberError, labelError } = parseTokenText(numberInput, labelInput);
  const hasUnsavedInput =
    numberInput !== initialNumberInput ||
    labelInput !== initialLabelInput ||
    team !== token.team ||
    player?.id !== token.player?.id;
  // A player who has left the squad stays listed for the token that still shows the name.
  const players =
    token.player && !squadPlayers.some(({ id }) => id === token.player?.id)
      ? [...squadPlayers, { ...token.player, number: null }]
      : squadPlayers;

  function selectPlayer(squadPlayer: Player | null): void {
    setPlayer(squadPlayer ? { id: squadPlayer.id, name: squadPlayer.name } : undefined);
    if (squadPlayer?.number) {
      setNumberInput(String(squadPlayer.number));
    }
  }

  function submitToken(): void {
    if (value) {
      onEdit(board => updateToken(board, token.id, { ...value, team, player }));
    }
  }

  const teamField = (
    <Field label="Team">
      <SegmentedControl<Team>
        label="Team"
        segments={TEAM_SEGMENTS}
        value={team}
        style={isLandscape && styles.inlineTeam}
        onChange={setTeam}
      />
    </Field>
  );

  return (
    <Sheet
      title={getTokenName(token)}
      hasUnsavedInput={hasUnsavedInput}
      onClose={onClose}
      footer={
        <SheetButtons
          canSubmit={value !== null}
          onSubmit={submitToken}
          onDelete={() => onEdit(board => removeToken(board, token.id))}
        />
      }
    >
      <View style={styles.fields}>
        <TextField
          label="Number"
          value={numberInput}
          error={numberError}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.field}
          onChangeText={setNumberInput}
          onSubmitEditing={submitToken}
        />
        <TextField
          label="Label"
          value={labelInput}
          error={labelError}
          placeholder="e.g. GK"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          selectTextOnFocus
          style={styles.field}
          onChangeText={setLabelInput}
          onSubmitEditing={submitToken}
        />
        {isLandscape && <View style={styles.field}>{teamField}</View>}
      </View>
      {!isLandscape && teamField}
      {players.length > 0 ? (
        <PlayerPicker
          label="Squad player"
          players={players}
          team={team}
          selectedPlayerId={player?.id ?? null}
          onSelect={selectPlayer}
        />
      ) : (
        <Text variant="caption" color="textSubdued">
          To show names on the board, add players in Squad.
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
  inlineTeam: { minHeight: sizes.field },
});
