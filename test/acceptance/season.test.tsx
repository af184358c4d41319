import { fireEvent, screen } from '@testing-library/react-native';
import type { RecordSet } from '../../dev/samples/storeEntries';
import { createLineupFixture } from '../fixtures/lineup';
import { createGoalFixture } from '../fixtures/matchEvents';
import { createMatchFixture, createSquadFixture } from '../fixtures/records';
import { openHistory } from '../helpers/history';
import {
  advanceTime,
  enterText,
  launchApp,
  pressControl,
  pressTestId,
  relaunchApp,
} from '../helpers/launchApp';

/** A 1–0 win of 50 minutes on 2 January 2027, in which Ruby scored. */
const WON_MATCH = createMatchFixture({
  status: 'finished',
  homeScore: 1,
  elapsedMs: 3_000_000,
  playedAt: new Date(2027, 0, 2, 10).toISOString(),
  lineup: createLineupFixture(),
  events: [createGoalFixture({ player: { playerId: 'ruby', name: 'Ruby' } })],
});

function launchWithSeason(records: RecordSet = {}) {
  return launchApp({ squad: createSquadFixture(), matches: [WON_MATCH], ...records });
}

async function openSeason() {
  await openHistory('Matches');
  await pressTestId('season-card');
}

async function selectStartDate(date: Date) {
  await pressTestId('season-start');
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
  await advanceTime();
}

describe('season card', () => {
  it('is absent for a user without a team', async () => {
    await launchApp({ matches: [createMatchFixture({ status: 'finished' })] });

    await openHistory('Matches');

    expect(screen.queryByTestId('season-card')).toBeNull();
  });

  it('shows the record of the squad', async () => {
    await launchWithSeason();

    await openHistory('Matches');

    expect(screen.getByTestId('season-card')).toHaveTextContent(/1 W · 0 D · 0 L/);
  });
});

describe('Season', () => {
  it('shows the totals of each player', async () => {
    await launchWithSeason();

    await openSeason();

    expect(
      screen.getByLabelText('Ruby, 1 appearance, 50 minutes, 1 goal, 0 assists'),
    ).toBeOnTheScreen();
  });

  it('counts each match once in a history of several batches', async () => {
    const matches = Array.from({ length: 450 }, (_, index) => ({
      ...WON_MATCH,
      id: `match-${index}`,
    }));
    await launchWithSeason({ matches });
    await advanceTime(100);

    await openSeason();
    await advanceTime(100);

    expect(screen.getByLabelText(/^Ruby, 450 appearances, 22500 minutes/)).toBeOnTheScreen();
  });

  it('sorts the players by the selected column', async () => {
    await launchWithSeason();
    await openSeason();

    await pressControl('Sort by goals');

    expect(screen.getAllByTestId('season-player-row')[0]).toHaveAccessibleName(/^Ruby/);
  });

  it('shows a corrected score at once', async () => {
    await launchWithSeason();
    await openSeason();

    await pressTestId('form-row');
    await pressTestId('away-score-increment');
    await pressTestId('match-save');

    expect(screen.getByLabelText('Drawn 1', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('includes a match played earlier on the start date', async () => {
    await launchWithSeason();
    await openSeason();

    await selectStartDate(new Date(2027, 0, 2, 23, 30));

    expect(screen.getByLabelText('Played 1')).toBeOnTheScreen();
  });

  it('excludes a match before the start date', async () => {
    await launchWithSeason();
    await openSeason();

    await selectStartDate(new Date(2027, 0, 3));

    expect(screen.getByRole('heading', { name: 'No results yet' })).toBeOnTheScreen();
  });

  it('includes every match after the start date is cleared', async () => {
    await launchWithSeason({ settings: { seasonStartsAt: '2027-01-08T00:00:00.000Z' } });
    await openSeason();

    await pressControl('Count all matches');

    expect(screen.getByLabelText('Played 1')).toBeOnTheScreen();
  });
});

describe('a renamed team', () => {
  /** Renames Lions, who have one match without a line-up, through each of typedNames. */
  async function renameTeam(...typedNames: string[]) {
    const services = await launchWithSeason({ matches: [{ ...WON_MATCH, lineup: null }] });
    await pressControl('Squad');
    for (const name of typedNames) {
      await enterText('Team name', name);
    }
    await pressControl('Back');
    await advanceTime(500);
    return services;
  }

  it('keeps its matches without a line-up after a relaunch', async () => {
    await relaunchApp(await renameTeam('', 'Lions U10'));

    await openSeason();

    expect(screen.getByLabelText('Won 1')).toBeOnTheScreen();
  });

  it('stores no partial name as a former name', async () => {
    const { store } = await renameTeam('Lion', '', 'Tigers', 'Tigers U10');

    expect(store.readRecord('squad').formerTeamNames).toEqual(['Lions']);
  });

  it('stores no former name if the name is typed again', async () => {
    const { store } = await renameTeam('', 'LIONS');

    expect(store.readRecord('squad').formerTeamNames).toBeUndefined();
  });

  it('excludes the matches of its former name on request', async () => {
    await renameTeam('Rovers');
    await openSeason();

    await pressControl(/^Includes matches as Lions/);
    await pressTestId('dialog-confirm');

    expect(screen.getByRole('heading', { name: 'No results yet' })).toBeOnTheScreen();
  });
});

describe('a past match', () => {
  async function openRubySheet() {
    await launchWithSeason();
    await pressControl('Squad');
    await pressControl('9 Ruby');
  }

  async function openPastMatch() {
    await pressControl('Back');
    await openHistory('Matches');
    await pressTestId('match-row');
  }

  it('keeps the name and minutes of a renamed player', async () => {
    await openRubySheet();
    await enterText('Name', 'Rosa');
    await pressControl('Save');

    await openPastMatch();

    expect(screen.getByLabelText('Ruby, number 9, 50 minutes')).toBeOnTheScreen();
  });

  it('keeps the name and minutes of a removed player', async () => {
    await openRubySheet();
    await pressControl('Remove');
    await pressTestId('dialog-confirm');

    await openPastMatch();

    expect(screen.getByLabelText('Ruby, number 9, 50 minutes')).toBeOnTheScreen();
  });
});

describe('a player who is removed and added again', () => {
  async function removeRuby() {
    await launchWithSeason();
    await pressControl('Squad');
    await pressControl('9 Ruby');
    await pressControl('Remove');
    await pressTestId('dialog-confirm');
  }

  async function addInSheet() {
    await pressControl('Add player');
    await enterText('Name', 'Ruby');
    await pressControl('Save');
  }

  async function addFromList() {
    await pressTestId('squad-import');
    await enterText('Your list', '7 Ruby');
    await pressControl('Preview');
    await pressTestId('squad-import-save');
  }

  it.each([
    ['Add player', addInSheet],
    ['Paste a list', addFromList],
  ])('has one row with the earlier totals after %s', async (_description, addRuby) => {
    await removeRuby();
    await addRuby();
    await pressControl('Back');

    await openSeason();

    expect(screen.getByLabelText(/^Ruby,/)).toHaveAccessibleName(
      'Ruby, 1 appearance, 50 minutes, 1 goal, 0 assists',
    );
  });
});
