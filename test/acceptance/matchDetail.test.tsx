import { fireEvent, screen } from '@testing-library/react-native';
import { createMatchFixture } from '../fixtures/records';
import {
  createFinishedMatch,
  getRowTitles,
  launchMatchDetail,
  openHistory,
} from '../helpers/history';
import {
  advanceTime,
  enterText,
  launchApp,
  pressControl,
  pressTestId,
  resizeWindow,
} from '../helpers/launchApp';

const MATCH_KEY = 'match:match-1';

async function selectDate(date: Date) {
  await pressTestId('match-date');
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
  await advanceTime();
}

describe('saving', () => {
  it('acceptance check 8: the list row shows an edited score', async () => {
    await launchApp();
    await pressTestId('open-match-day');
    await pressTestId('home-score-increment');
    await pressControl('Finish');
    await pressTestId('dialog-confirm');
    await pressControl('Back');
    await openHistory('Matches');
    await pressTestId('match-row');

    await enterText('Away score', '3');
    await pressTestId('match-save');

    expect(getRowTitles('match-row')).toEqual(['Home 1–3 Away']);
  });

  it('stores edited names, time and notes', async () => {
    const { store } = await launchMatchDetail(createFinishedMatch());

    await enterText('Home team', ' Rovers ');
    await enterText('Away team', 'Oak Park');
    await enterText('Minutes', '90');
    await enterText('Seconds', '5');
    await enterText('Notes', 'Windy');
    await pressTestId('match-save');

    expect(store.readRecord(MATCH_KEY)).toMatchObject({
      homeName: 'Rovers',
      awayName: 'Oak Park',
      elapsedMs: 5_405_000,
      notes: 'Windy',
    });
  });

  it('stores the selected day with the original time of day', async () => {
    const { store } = await launchMatchDetail(createFinishedMatch());

    await selectDate(new Date(2026, 11, 19, 23, 45));
    await pressTestId('match-save');

    expect(store.readRecord(MATCH_KEY).playedAt).toBe(new Date(2026, 11, 19, 10).toISOString());
  });

  it('writes nothing before Save', async () => {
    const { store } = await launchMatchDetail(createFinishedMatch());

    await pressTestId('home-score-increment');
    await advanceTime(1_000);

    expect(store.writtenBatches).toEqual([]);
  });

  it('keeps edits through a rotation', async () => {
    await launchMatchDetail(createFinishedMatch());
    await enterText('Notes', 'Windy');

    await resizeWindow(844, 390);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
  });
});

describe('validation', () => {
  it.each([
    ['Home team', ' ', 'Enter a name'],
    ['Away score', '100', 'Use a number from 0 to 99'],
    ['Minutes', '', 'Use a number from 0 to 999'],
    ['Seconds', '60', 'Use a number from 0 to 59'],
    ['Notes', 'x'.repeat(501), 'Use 500 characters or fewer'],
  ])('shows an error and disables Save for invalid %s', async (label, input, expectedError) => {
    await launchMatchDetail(createFinishedMatch());

    await enterText(label, input);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByTestId('match-save')).toBeDisabled();
  });

  it('enables Save once the error is fixed', async () => {
    await launchMatchDetail(createFinishedMatch());
    await enterText('Seconds', '60');

    await enterText('Seconds', '59');

    expect(screen.getByTestId('match-save')).toBeEnabled();
  });

  it.each([
    ['0', 'home-score-decrement'],
    ['99', 'home-score-increment'],
  ])('at a score of %s disables %s', async (score, testID) => {
    await launchMatchDetail(createFinishedMatch());

    await enterText('Home score', score);

    expect(screen.getByTestId(testID)).toBeDisabled();
  });
});

describe('timeline', () => {
  it('says before Save which goal a lowered score drops', async () => {
    await launchMatchDetail(createFinishedMatch());

    await pressTestId('home-score-decrement');

    expect(screen.getByText('Saving removes 1 goal: Ava 52′')).toBeOnTheScreen();
  });

  it('restores a dropped goal when the score is raised again', async () => {
    await launchMatchDetail(createFinishedMatch());
    await pressTestId('home-score-decrement');

    await pressTestId('home-score-increment');

    expect(screen.getByText('Ava 52′')).toBeOnTheScreen();
  });

  it('adds a row for a raised score', async () => {
    await launchMatchDetail(createFinishedMatch());

    await pressTestId('away-score-increment');

    expect(screen.getAllByTestId('match-event-row')).toHaveLength(4);
  });

  it('stores the minute that is given to an added goal', async () => {
    const { store } = await launchMatchDetail(createMatchFixture({ status: 'finished' }));
    await pressTestId('away-score-increment');

    await pressTestId('match-event-row');
    await enterText('Minute', '45+2');
    await pressTestId('event-save');
    await pressTestId('match-save');

    expect(store.readRecord(MATCH_KEY)).toMatchObject({
      awayScore: 1,
      events: [{ team: 'away', time: { period: '1', minute: 47 } }],
    });
  });
});

describe('Delete', () => {
  it('returns to History without asking about unsaved edits', async () => {
    await launchMatchDetail(createFinishedMatch());
    await enterText('Notes', 'Windy');

    await pressControl('Delete');
    await pressTestId('dialog-confirm');

    expect(screen.getByText('No matches yet')).toBeOnTheScreen();
  });
});

describe('leaving with edits', () => {
  async function editAndGoBack() {
    await launchMatchDetail(createFinishedMatch());
    await enterText('Away team', 'Rovers');
    await pressControl('Back');
  }

  it('asks "Discard changes?"', async () => {
    await editAndGoBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the input after "Keep editing"', async () => {
    await editAndGoBack();

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Away team')).toHaveDisplayValue('Rovers');
  });

  it('leaves the match unchanged after "Discard"', async () => {
    await editAndGoBack();

    await pressControl('Discard');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Tigers']);
  });
});
