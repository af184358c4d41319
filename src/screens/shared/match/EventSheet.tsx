import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_LABELS } from '../../../components/match/CardMark';
import { GOAL_KIND_LABELS } from '../../../components/match/EventRow';
import {
  Button,
  SaveButton,
  SegmentedControl,
  Sheet,
  TextField,
  useConfirmation,
} from '../../../design-system';
import {
  canHaveAssist,
  createEventForm,
  parseEventForm,
  updateEventForm,
  type EventForm,
} from '../../../domain/match/eventForm';
import { getPlayerTeam, isGoal, removeEvent } from '../../../domain/match/events';
import { getTeamName } from '../../../domain/match/match';
import { formatMatchTimeExample } from '../../../domain/match/matchTime';
import { formatScore, getMatchScore } from '../../../domain/match/result';
import { CARD_TYPES, GOAL_KINDS, type Match, type MatchEvent } from '../../../domain/match/schema';
import { TEAMS } from '../../../domain/shared/schema';
import { findSquadTeam } from '../../../domain/squad/findSquadTeam';
import type { Squad } from '../../../domain/squad/schema';
import { ParticipantField } from './ParticipantField';

const GOAL_KIND_SEGMENTS = GOAL_KINDS.map(value => ({ value, label: GOAL_KIND_LABELS[value] }));
const CARD_SEGMENTS = CARD_TYPES.map(value => ({ value, label: CARD_LABELS[value] }));

interface EventSheetProps {
  match: Match;
  squad: Squad;
  /** An event of match, or a new card that onSave adds. */
  event: MatchEvent;
  onSave(event: MatchEvent): void;
  onDelete(): void;
  onClose(): void;
}

/** Edits the kind, players and minute of a goal or card. */
export function EventSheet({
  match,
  squad,
  event,
  onSave,
  onDelete,
  onClose,
}: EventSheetProps): ReactElement {
  const requestConfirmation = useConfirmation();
  const [initialForm] = useState(() => createEventForm(event, match));
  const [form, setForm] = useState(initialForm);
  const { event: editedEvent, errors } = parseEventForm(form, event, match);
  const isStored = match.events.some(({ id }) => id === event.id);
  const teamName = getTeamName(match, event.team);
  const playerTeam = getPlayerTeam(form);
  const isSquadPlayer = playerTeam === findSquadTeam(match, squad);
  const players = isSquadPlayer ? (match.lineup ?? squad).players : [];
  const scorerLabel =
    form.goalKind === 'own-goal' ? `Player of ${getTeamName(match, playerTeam)}` : 'Scorer';

  function changeForm(changes: Partial<EventForm>): void {
    setForm(currentForm => updateEventForm(currentForm, changes));
  }

  async function requestDeletion(): Promise<void> {
    const remainingScore = getMatchScore(removeEvent(match, event.id));
    const isConfirmed = await requestConfirmation({
      title: isGoal(event) ? 'Delete this goal?' : 'Delete this card?',
      message: isGoal(event) ? `The score becomes ${formatScore(remainingScore)}.` : undefined,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
    }
  }

  return (
    <Sheet
      title={isGoal(event) ? `Goal for ${teamName}` : 'Card'}
      hasUnsavedInput={JSON.stringify(form) !== JSON.stringify(initialForm)}
      onClose={onClose}
      footer={
        <>
          {isStored && (
            <Button
              label="Delete"
              icon="delete"
              variant="secondaryDestructive"
              testID="event-delete"
              onPress={requestDeletion}
            />
          )}
          <SaveButton
            isDisabled={editedEvent === null}
            style={styles.save}
            testID="event-save"
            onPress={() => editedEvent && onSave(editedEvent)}
          />
        </>
      }
    >
      {isGoal(event) ? (
        <SegmentedControl
          label="Kind of goal"
          segments={GOAL_KIND_SEGMENTS}
          value={form.goalKind}
          onChange={goalKind => changeForm({ goalKind })}
        />
      ) : (
        <>
          <SegmentedControl<EventForm['type']>
            label="Kind of card"
            segments={CARD_SEGMENTS}
            value={form.type}
            onChange={type => changeForm({ type })}
          />
          <SegmentedControl
            label="Team"
            segments={TEAMS.map(value => ({ value, label: getTeamName(match, value) }))}
            value={form.team}
            onChange={team => changeForm({ team })}
          />
        </>
      )}
      <ParticipantField
        key={playerTeam}
        label={isGoal(event) ? scorerLabel : 'Player'}
        noneLabel="Not known"
        players={players}
        team={playerTeam}
        value={form.player}
        error={errors.player}
        testID="event-player-input"
        onChange={player => changeForm({ player })}
      />
      {canHaveAssist(form) && (
        <ParticipantField
          label="Assist"
          noneLabel="No assist"
          players={players.filter(player => player.id !== form.player.playerId)}
          team={playerTeam}
          value={form.assist}
          error={errors.assist}
          testID="event-assist-input"
          onChange={assist => changeForm({ assist })}
        />
      )}
      <TextField
        label="Minute"
        detail={`Such as ${formatMatchTimeExample(match)}`}
        value={form.minute}
        error={errors.minute}
        // The number pads have no "+" for added time.
        keyboardType="phone-pad"
        selectTextOnFocus
        testID="event-minute-input"
        onChangeText={minute => changeForm({ minute })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ save: { flex: 1 } });
