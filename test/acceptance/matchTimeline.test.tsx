import { screen, within } from '@testing-library/react-native';
import type { Goal } from '../../src/domain/match/schema';
import { createLineupFixture } from '../fixtures/lineup';
import { createGoalFixture } from '../fixtures/matchEvents';
import { createSquadFixture } from '../fixtures/records';
import {
  enterText,
  pressControl,
  pressElement,
  pressTestId,
  resizeWindow,
} from '../helpers/launchApp';
import { listEventRows, readStoredMatch, resumeMatch } from '../helpers/matchDay';

const squad = createSquadFixture();

/** Opens the sheet of the only goal of a 1–0 match. */
async function openGoal(goal: Partial<Goal> = {}, records = {}) {
  const services = await resumeMatch({ homeScore: 1, events: [createGoalFixture(goal)] }, records);
  await pressTestId('match-event-row');
  return services;
}

describe('goals', () => {
  it('records a goal with its minute in one tap, newest first', async () => {
    await resumeMatch({ elapsedMs: 1_040_000, homeScore: 1, events: [createGoalFixture()] });

    await pressTestId('away-score-increment');

    expect(listEventRows()).toEqual([
      '18′, Tigers, 1–1, goal for Tigers',
      '12′, Lions, 1–0, goal for Lions',
    ]);
  });

  it('removes the row on −', async () => {
    await resumeMatch({ homeScore: 1, events: [createGoalFixture()] });

    await pressTestId('home-score-decrement');

    expect(screen.getByText('Goals appear here with their minute')).toBeOnTheScreen();
  });

  it("asks for a scorer only on the squad's side", async () => {
    await resumeMatch({}, { squad });

    await pressTestId('home-score-increment');
    await pressTestId('away-score-increment');

    expect(listEventRows()).toEqual([
      '1′, Tigers, 1–1, goal for Tigers',
      '1′, Add scorer, 1–0, goal for Lions',
    ]);
  });
});

describe('event sheet', () => {
  it('saves a typed scorer and assist', async () => {
    await openGoal();

    await enterText('Scorer', 'Kai');
    await enterText('Assist', 'Zoë');
    await pressControl('Save');

    expect(listEventRows()).toEqual(['12′, Kai, 1–0, Assist: Zoë, goal for Lions']);
  });

  it('links a scorer who is chosen from the squad', async () => {
    const services = await openGoal({}, { squad });

    await pressElement(within(screen.getByLabelText('Scorer')).getByLabelText(/Ruby/));
    await pressControl('Save');

    expect(readStoredMatch(services).events[0].player).toEqual({ playerId: 'ruby', name: 'Ruby' });
  });

  it('offers only the players who are in the line-up', async () => {
    const lineup = createLineupFixture({ players: squad.players.slice(0, 2) });
    await resumeMatch({ lineup, homeScore: 1, events: [createGoalFixture()] }, { squad });

    await pressTestId('match-event-row');

    expect(screen.queryByRole('radio', { name: /Priya/ })).toBeNull();
  });

  it('offers the squad for an own goal that counts for the opponent', async () => {
    await resumeMatch({ awayScore: 1, events: [createGoalFixture({ team: 'away' })] }, { squad });
    await pressTestId('match-event-row');

    await pressControl('Own goal');

    expect(screen.getByRole('radio', { name: /Ruby/ })).toBeOnTheScreen();
  });

  it('keeps a scorer who has left the squad', async () => {
    const player = { playerId: 'former', name: 'Noor' };
    const services = await openGoal({ player }, { squad });

    await pressControl('Penalty');
    await pressControl('Save');

    expect(readStoredMatch(services).events[0]).toMatchObject({ goalKind: 'penalty', player });
  });

  it('corrects the minute', async () => {
    await openGoal();

    await enterText('Minute', '45+2');
    await pressControl('Save');

    expect(listEventRows()).toEqual(['45+2′, Lions, 1–0, goal for Lions']);
  });

  it('disables Save for an invalid minute', async () => {
    await openGoal();

    await enterText('Minute', '12+');

    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('states the resulting score before a goal is deleted', async () => {
    await openGoal();

    await pressControl('Delete');

    expect(screen.getByText('The score becomes 0–0.')).toBeOnTheScreen();
  });

  it('lowers the score when the goal is deleted', async () => {
    await openGoal();

    await pressControl('Delete');
    await pressTestId('dialog-confirm');

    expect(screen.getByTestId('home-score')).toHaveTextContent('0');
  });

  it('asks before it discards typed text', async () => {
    await openGoal();
    await enterText('Scorer', 'Kai');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps typed text through a rotation', async () => {
    await openGoal();
    await enterText('Scorer', 'Kai');

    await resizeWindow(844, 390);

    expect(screen.getByLabelText('Scorer')).toHaveDisplayValue('Kai');
  });
});

describe('cards', () => {
  it('adds a card in the current minute for the chosen team', async () => {
    await resumeMatch({ elapsedMs: 1_790_000 });

    await pressTestId('timeline-add');
    await pressControl('Red card');
    await pressControl('Tigers');
    await pressControl('Save');

    expect(listEventRows()).toEqual(['30′, Tigers, Red card']);
  });

  it('adds nothing if the sheet is closed', async () => {
    await resumeMatch();

    await pressTestId('timeline-add');
    await pressControl('Yellow card');
    await pressControl('Close');

    expect(listEventRows()).toEqual([]);
  });
});

describe('shoot-out', () => {
  async function recordTwoKicks() {
    const services = await resumeMatch();
    await pressTestId('timeline-add');
    await pressControl('Penalty shoot-out');
    await pressControl('Missed by Lions');
    await pressControl('Scored by Tigers');
    return services;
  }

  it('shows its score apart from the match score', async () => {
    await recordTwoKicks();

    await pressControl('Done');

    expect(screen.getByLabelText('Pens, Shoot-out, 0–1')).toBeOnTheScreen();
    expect(screen.getByTestId('away-score')).toHaveTextContent('0');
  });

  it('undoes the last kick', async () => {
    const services = await recordTwoKicks();

    await pressControl('Undo');

    expect(readStoredMatch(services).shootOutKicks).toEqual([{ team: 'home', isScored: false }]);
  });
});

it('opens the timeline in a sheet on a phone in landscape', async () => {
  await resumeMatch({ homeScore: 1, events: [createGoalFixture()] });
  await resizeWindow(844, 390);

  await pressControl('Timeline');

  expect(listEventRows()).toEqual(['12′, Lions, 1–0, goal for Lions']);
});
