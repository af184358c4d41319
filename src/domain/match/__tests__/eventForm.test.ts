import { createCardFixture, createGoalFixture } from '../../../../test/fixtures/matchEvents';
import { createMatchFixture } from '../../../../test/fixtures/records';
import { createEventForm, parseEventForm, updateEventForm, type EventForm } from '../eventForm';
import type { MatchEvent } from '../schema';

const match = createMatchFixture();
const ruby = { playerId: 'ruby', name: 'Ruby' };
const ava = { playerId: 'ava', name: 'Ava' };
const goal = createGoalFixture({ player: ruby, assist: ava });

function editEvent(event: MatchEvent, changes: Partial<EventForm>) {
  return parseEventForm(updateEventForm(createEventForm(event, match), changes), event, match);
}

it('returns an equal event for an unedited form', () => {
  expect(editEvent(goal, {}).event).toEqual(goal);
});

it('keeps the period of an unedited minute', () => {
  const extraTimeGoal = createGoalFixture({ time: { period: 'ET1', minute: 3 } });

  expect(editEvent(extraTimeGoal, { player: ruby }).event?.time).toEqual({
    period: 'ET1',
    minute: 3,
  });
});

it('trims a typed name', () => {
  expect(editEvent(goal, { player: { playerId: null, name: ' Kai ' } }).event?.player).toEqual({
    playerId: null,
    name: 'Kai',
  });
});

it('reads a blank name as no player', () => {
  expect(editEvent(goal, { player: { playerId: null, name: '  ' } }).event?.player).toBeNull();
});

it('rejects a name of 41 characters', () => {
  expect(editEvent(goal, { player: { playerId: null, name: 'a'.repeat(41) } })).toMatchObject({
    event: null,
    errors: { player: 'Use 40 characters or fewer' },
  });
});

it('removes the assist from a penalty', () => {
  expect(editEvent(goal, { goalKind: 'penalty' }).event).toMatchObject({
    player: ruby,
    assist: null,
  });
});

it('clears the scorer when a goal becomes an own goal', () => {
  expect(editEvent(goal, { goalKind: 'own-goal' }).event?.player).toBeNull();
});

it('clears the assist when that player becomes the scorer', () => {
  expect(editEvent(goal, { player: ava }).event).toMatchObject({ player: ava, assist: null });
});

it('clears the player when a card moves to the other team', () => {
  expect(editEvent(createCardFixture({ player: ruby }), { team: 'home' }).event?.player).toBeNull();
});
