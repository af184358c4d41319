import fc from 'fast-check';
import * as v from 'valibot';
import { createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { getElapsedMs } from '../../match/clock';
import { removeEvent } from '../../match/events';
import { matchSchema } from '../../match/schema';
import {
  applyEdits,
  editField,
  editTimeline,
  getRemovedGoals,
  hasMatchChanged,
  NO_EDITS,
} from '../edits';
import { formatRemovalNotice } from '../removalNotice';

const NOW_MS = 160_000;

function createId() {
  return 'added';
}

function createGoal(id, team, minute, scorerName = null) {
  const player = scorerName && { playerId: null, name: scorerName };
  return createGoalFixture({ id, team, time: { period: '1', minute }, player });
}

const finishedMatch = createMatchFixture({
  status: 'finished',
  elapsedMs: 5_534_400,
  homeScore: 2,
  awayScore: 1,
  events: [
    createGoal('ruby', 'home', 12, 'Ruby'),
    createGoal('ava', 'home', 30, 'Ava'),
    createGoal('tigers', 'away', 46),
  ],
});

/** Reads 02:00 at NOW_MS. */
const liveMatch = createMatchFixture({ status: 'live', elapsedMs: 60_000, runningSince: 100_000 });

function applyInputs(match, inputs) {
  return applyEdits(match, { inputs, clockEditedAtMs: NOW_MS }, createId);
}

function getEventIds(match) {
  return match.events.map(event => event.id);
}

describe('applyEdits', () => {
  it('applies names, date and notes', () => {
    const values = {
      homeName: 'Rovers',
      awayName: 'Oak Park',
      playedAt: '2026-12-05T10:00:00.000Z',
      notes: 'Windy',
    };

    expect(applyInputs(finishedMatch, values)).toEqual({ ...finishedMatch, ...values });
  });

  it('keeps the stored value of an invalid field', () => {
    expect(applyInputs(finishedMatch, { homeName: '', homeScore: 'x' })).toEqual(finishedMatch);
  });

  it('removes the latest goal of a lowered score', () => {
    expect(getEventIds(applyInputs(finishedMatch, { homeScore: '1' }))).toEqual(['ruby', 'tigers']);
  });

  it('adds an untimed goal for a raised score', () => {
    const { events } = applyInputs(finishedMatch, { awayScore: '2' });

    expect(events.at(-1)).toMatchObject({ id: 'added', team: 'away', time: null });
  });

  it('keeps the goals when a score is lowered and then raised again', () => {
    const edits = editField(
      editField(NO_EDITS, 'homeScore', '0', NOW_MS),
      'homeScore',
      '2',
      NOW_MS,
    );

    expect(applyEdits(finishedMatch, edits, createId)).toEqual(finishedMatch);
  });

  it('joins edited minutes with the stored seconds', () => {
    expect(applyInputs(finishedMatch, { minutes: '90' }).elapsedMs).toBe(5_414_000);
  });

  it('does not change the clock of a live match when another field is edited', () => {
    expect(applyInputs(liveMatch, { notes: 'Windy' })).toEqual({ ...liveMatch, notes: 'Windy' });
  });

  it('continues the clock of a live match from the edited time', () => {
    const editedMatch = applyInputs(liveMatch, { minutes: '10', seconds: '30' });

    expect(getElapsedMs(editedMatch, NOW_MS + 5_000)).toBe(635_000);
  });

  it('does not restart an edited live clock when another field is edited later', () => {
    const clockEdits = editField(NO_EDITS, 'seconds', '30', NOW_MS);
    const edits = editField(clockEdits, 'notes', 'Windy', NOW_MS + 20_000);

    expect(getElapsedMs(applyEdits(liveMatch, edits, createId), NOW_MS + 20_000)).toBe(170_000);
  });

  it('returns a valid match for any input', () => {
    const input = fc.oneof(fc.string({ unit: 'grapheme' }), fc.nat(1_200).map(String));
    const names = ['homeName', 'awayName', 'homeScore', 'awayScore', 'minutes', 'seconds', 'notes'];

    fc.assert(
      fc.property(fc.dictionary(fc.constantFrom(...names), input), inputs =>
        v.is(matchSchema, applyInputs(finishedMatch, inputs)),
      ),
    );
  });
});

describe('editTimeline', () => {
  it('subtracts a deleted goal from a score that was typed earlier', () => {
    const typedEdits = editField(NO_EDITS, 'homeScore', '3', NOW_MS);
    const timeline = removeEvent(applyEdits(finishedMatch, typedEdits, createId), 'ruby');

    const editedMatch = applyEdits(finishedMatch, editTimeline(typedEdits, timeline), createId);

    expect(editedMatch.homeScore).toBe(2);
    expect(getEventIds(editedMatch)).toEqual(['ava', 'tigers', 'added']);
  });
});

describe('hasMatchChanged', () => {
  it('is false when the inputs equal the stored values', () => {
    const inputs = { homeName: 'Lions ', homeScore: '02', minutes: '92', seconds: '14' };

    expect(hasMatchChanged(finishedMatch, applyInputs(finishedMatch, inputs))).toBe(false);
  });

  it('is true when one input differs', () => {
    expect(hasMatchChanged(finishedMatch, applyInputs(finishedMatch, { notes: 'x' }))).toBe(true);
  });
});

describe('formatRemovalNotice', () => {
  function getNotice(match, inputs) {
    return formatRemovalNotice(getRemovedGoals(match, applyInputs(match, inputs)), match);
  }

  it('returns null when no goal is removed', () => {
    expect(getNotice(finishedMatch, { homeScore: '3' })).toBeNull();
  });

  it('names the scorer and minute of a removed goal', () => {
    expect(getNotice(finishedMatch, { homeScore: '1' })).toBe('Saving removes 1 goal: Ava 30′');
  });

  it('names the team of a removed goal without a scorer', () => {
    expect(getNotice(finishedMatch, { homeScore: '1', awayScore: '0' })).toBe(
      'Saving removes 2 goals: Ava 30′, Tigers 45+1′',
    );
  });

  it('lists at most 5 goals', () => {
    const events = [1, 2, 3, 4, 5, 6, 7].map(minute =>
      createGoal(`${minute}`, 'home', minute, 'A'),
    );

    expect(getNotice(createMatchFixture({ homeScore: 7, events }), { homeScore: '0' })).toBe(
      'Saving removes 7 goals: A 1′, A 2′, A 3′, A 4′, A 5′ and 2 more',
    );
  });
});
