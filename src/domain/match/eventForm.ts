import { PLAYER_NAME_MAX_LENGTH, type Team } from '../shared/schema';
import { parseName, type FieldResult } from '../text/fields';
import { normalizeText } from '../text/text';
import { getPlayerTeam, isGoal } from './events';
import { formatMatchTimeInput, parseMatchTime } from './matchTime';
import type { GoalKind, Match, MatchEvent, MatchTime, Participant } from './schema';

/** The unvalidated input of the event sheet. A participant with an empty name means nobody. */
export interface EventForm {
  type: MatchEvent['type'];
  team: Team;
  goalKind: GoalKind;
  minute: string;
  player: Participant;
  assist: Participant;
}

interface EventFormResult {
  /** Null if any field has an error. */
  event: MatchEvent | null;
  errors: Record<'minute' | 'player' | 'assist', string | null>;
}

export const NO_PARTICIPANT: Participant = { playerId: null, name: '' };

export function createEventForm(event: MatchEvent, match: Match): EventForm {
  return {
    type: event.type,
    team: event.team,
    goalKind: isGoal(event) ? event.goalKind : 'regular',
    minute: event.time === null ? '' : formatMatchTimeInput(event.time, match),
    player: event.player ?? NO_PARTICIPANT,
    assist: (isGoal(event) && event.assist) || NO_PARTICIPANT,
  };
}

/** Penalties, own goals and cards have no assist. */
export function canHaveAssist(form: EventForm): boolean {
  return form.type === 'goal' && form.goalKind === 'regular';
}

/**
 * Applies changes. The player is cleared if the changes move the event to the other team's
 * players, and the assist is cleared if it would name the scorer.
 */
export function updateEventForm(form: EventForm, changes: Partial<EventForm>): EventForm {
  const nextForm = { ...form, ...changes };
  if (getPlayerTeam(nextForm) !== getPlayerTeam(form)) {
    return { ...nextForm, player: NO_PARTICIPANT };
  }
  const { player, assist } = nextForm;
  const isSelfAssist = player.playerId !== null && player.playerId === assist.playerId;
  return isSelfAssist ? { ...nextForm, assist: NO_PARTICIPANT } : nextForm;
}

function parseParticipant({ playerId, name }: Participant): FieldResult<Participant | null> {
  if (normalizeText(name) === '') {
    return { value: null, error: null };
  }
  const result = parseName(name, PLAYER_NAME_MAX_LENGTH);
  return result.error === null ? { value: { playerId, name: result.value }, error: null } : result;
}

/** An unedited minute keeps event.time, since the period of a typed minute is only inferred. */
function parseMinute(
  form: EventForm,
  event: MatchEvent,
  match: Match,
): FieldResult<MatchTime | null> {
  return form.minute === createEventForm(event, match).minute
    ? { value: event.time, error: null }
    : parseMatchTime(form.minute, match);
}

/** Validates form and returns the edited copy of event. */
export function parseEventForm(form: EventForm, event: MatchEvent, match: Match): EventFormResult {
  const time = parseMinute(form, event, match);
  const player = parseParticipant(form.player);
  const assist = parseParticipant(canHaveAssist(form) ? form.assist : NO_PARTICIPANT);
  const errors = { minute: time.error, player: player.error, assist: assist.error };
  if (Object.values(errors).some(error => error !== null)) {
    return { event: null, errors };
  }
  const sharedFields = { id: event.id, team: form.team, time: time.value, player: player.value };
  const editedEvent: MatchEvent =
    form.type === 'goal'
      ? { ...sharedFields, type: 'goal', goalKind: form.goalKind, assist: assist.value }
      : { ...sharedFields, type: form.type };
  return { event: editedEvent, errors };
}
