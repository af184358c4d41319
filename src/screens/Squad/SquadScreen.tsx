import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionScreen, useHasSideActions } from '../../components/squad/ActionScreen';
import { PlayerLine } from '../../components/squad/PlayerLine';
import { useHasLargeText } from '../../components/squad/useHasLargeText';
import { SwipeableRow, useSwipeState } from '../../components/SwipeableRow';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  ListGroup,
  Notice,
  SectionLabel,
  spacing,
  useIsKeyboardVisible,
  useWindowLayout,
} from '../../design-system';
import { formatPlayer, sortPlayers } from '../../domain/squad/players';
import { MAX_PLAYER_COUNT, type Player } from '../../domain/squad/schema';
import { useSquadStore } from '../../state/hooks';
import type { ScreenProps } from '../routes';
import { AddPlayerSheet, EditPlayerSheet } from './SquadSheets';
import { TeamNameField } from './TeamNameField';
import { usePlayerActions } from './usePlayerActions';

export function SquadScreen({ navigation }: ScreenProps<'Squad'>): ReactElement {
  const players = useSquadStore(state => state.record.players);
  const { requestRemoval } = usePlayerActions();
  const swipeState = useSwipeState();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { isNarrow, isShort } = useWindowLayout();
  const hasSideActions = useHasSideActions();
  const hasButtonIcons = !useHasLargeText() && !isNarrow;
  const [isAdding, setIsAdding] = useState(false);
  const [editedPlayer, setEditedPlayer] = useState<Player | null>(null);
  const isEmpty = players.length === 0;
  const isFull = players.length >= MAX_PLAYER_COUNT;

  const actions = (
    <View style={[styles.actions, !hasSideActions && styles.actionRow]}>
      <Button
        label="Paste a list"
        icon={hasButtonIcons ? 'paste' : undefined}
        variant="secondary"
        testID="squad-import"
        style={!hasSideActions && styles.fill}
        onPress={() => navigation.navigate('SquadImport')}
      />
      <Button
        label="Add player"
        icon={hasButtonIcons ? 'addPlayer' : undefined}
        isDisabled={isFull}
        style={!hasSideActions && styles.fill}
        onPress={() => setIsAdding(true)}
      />
    </View>
  );

  return (
    <ActionScreen
      header={<Header title="Squad" onBack={navigation.goBack} />}
      actions={(hasSideActions || !isKeyboardVisible) && actions}
      isScrollEnabled={!swipeState.isSwiping}
    >
      <TeamNameField />
      {isFull && (
        <Notice
          message={`The squad is full at ${MAX_PLAYER_COUNT} players. Remove one to add another.`}
        />
      )}
      {isEmpty ? (
        <EmptyState
          icon={isShort ? undefined : 'squad'}
          title="No players yet"
          message="Add your players to name scorers, share out the minutes and follow the season."
        />
      ) : (
        <View style={styles.section}>
          <SectionLabel>{`Players · ${players.length}`}</SectionLabel>
          <ListGroup>
            {sortPlayers(players).map(player => (
              <SwipeableRow
                key={player.id}
                rowId={player.id}
                swipeState={swipeState}
                label={formatPlayer(player)}
                testID="player-row"
                onPress={() => setEditedPlayer(player)}
                onDelete={() => requestRemoval(player)}
              >
                <PlayerLine player={player}>
                  <Icon name="edit" size={18} color="textSubdued" />
                </PlayerLine>
              </SwipeableRow>
            ))}
          </ListGroup>
        </View>
      )}
      {isAdding && <AddPlayerSheet players={players} onClose={() => setIsAdding(false)} />}
      {editedPlayer && (
        <EditPlayerSheet
          player={editedPlayer}
          players={players}
          onClose={() => setEditedPlayer(null)}
        />
      )}
    </ActionScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  actions: { gap: spacing.md },
  actionRow: { flexDirection: 'row' },
  fill: { flexGrow: 1, flexShrink: 1 },
});
