import { getElapsedMs, joinDuration, setElapsedMs, splitDuration } from '../match/clock';
import { isGoal, setScore } from '../match/events';
import type { Goal, Match } from '../match/schema';
import { sortEvents } from '../match/timeline';
import { parseFields, type FieldInputs, type FieldName, type ParsedFields } from './fields';

type Timeline = Pick<Match, 'homeScore' | 'awayScore' | 'events' | 'shootOutKicks'>;

/** The unsaved changes of Match Detail. Whatever is absent keeps its stored value. */
interface MatchEdits {
  inputs: FieldInputs;
  /** Set once the timeline is edited directly. The score inputs apply on top of it. */
  timeline?: Timeline;
  /** When minutes or seconds last changed. A live clock runs on from the typed time since then. */
  clockEditedAtMs?: number;
}

export const NO_EDITS: MatchEdits = { inputs: {} };

export function editField(
  edits: MatchEdits,
  name: FieldName,
  input: string,
  nowMs: number,
): MatchEdits {
  const isClockField = name === 'minutes' || name === 'seconds';
  return {
    ...edits,
    inputs: { ...edits.inputs, [name]: input },
    clockEditedAtMs: isClockField ? nowMs : edits.clockEditedAtMs,
  };
}

/** timeline must derive from applyEdits, so it already contains the score inputs and clears them. */
export function editTimeline(edits: MatchEdits, timeline: Timeline): MatchEdits {
  const { homeScore, awayScore, events, shootOutKicks } = timeline;
  return {
    ...edits,
    inputs: { ...edits.inputs, homeScore: undefined, awayScore: undefined },
    timeline: { homeScore, awayScore, events, shootOutKicks },
  };
}

/** Minutes or seconds that were not edited keep the value that the clock reads at nowMs. */
function applyClockValues(match: Match, values: ParsedFields['values'], nowMs: number): Match {
  const clock = splitDuration(getElapsedMs(match, nowMs));
  const { minutes = clock.minutes, seconds = clock.seconds } = values;
  const isUnchanged = minutes === clock.minutes && seconds === clock.seconds;
  return isUnchanged ? match : setElapsedMs(match, joinDuration(minutes, seconds), nowMs);
}

/**
 * Returns match with every valid edit applied; an invalid input leaves its field unchanged.
 * createId supplies the ids of the goals that a raised score adds.
 */
export function applyEdits(match: Match, edits: MatchEdits, createId: () => string): Match {
  const { values } = parseFields(edits.inputs);
  let editedMatch: Match = {
    ...match,
    ...edits.timeline,
    homeName: values.homeName ?? match.homeName,
    awayName: values.awayName ?? match.awayName,
    playedAt: values.playedAt ?? match.playedAt,
    notes: values.notes ?? match.notes,
  };
  if (values.homeScore !== undefined) {
    editedMatch = setScore(editedMatch, 'home', values.homeScore, createId);
  }
  if (values.awayScore !== undefined) {
    editedMatch = setScore(editedMatch, 'away', values.awayScore, createId);
  }
  return edits.clockEditedAtMs === undefined
    ? editedMatch
    : applyClockValues(editedMatch, values, edits.clockEditedAtMs);
}

/** Compares by value, so an edit that was reverted by hand is no change. */
export function hasMatchChanged(match: Match, editedMatch: Match): boolean {
  return JSON.stringify(match) !== JSON.stringify(editedMatch);
}

/** Returns the goals of match that editedMatch lacks, in match order. */
export function getRemovedGoals(match: Match, editedMatch: Match): Goal[] {
  const keptEventIds = new Set(editedMatch.events.map(event => event.id));
  return sortEvents(match.events.filter(isGoal).filter(goal => !keptEventIds.has(goal.id)));
}
