import { fireEvent, screen, within } from '@testing-library/react-native';
import { createLineupFixture, createSubstitutionFixture } from '../fixtures/lineup';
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
  START_TIME_MS,
} from '../helpers/launchApp';

const MATCH_KEY = 'match:match-1';

const liveMatch = createMatchFixture({
  status: 'live',
  elapsedMs: 60_000,
  runningSince: START_TIME_MS,
});

function getSummary() {
  return within(screen.getByTestId('match-summary'));
}

async function selectDate(date: Date) {
  await pressTestId('match-date');
  fireEvent(screen.getByTestId('date-picker'), 'select', date);
  await advanceTime();
}

describe('summary', () => {
  it.each(['2–1', 'half-time 1–1', 'Ruby 12′', 'Ava 52′', '45+1′', '92:14', 'Finished'])(
    'shows "%s"',
    async expectedText => {
      await launchMatchDetail(createFinishedMatch());

      expect(getSummary().getByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('shows the shoot-out result', async () => {
    const shootOutKicks = [{ team: 'home' as const, isScored: true }];
    await launchMatchDetail(createFinishedMatch({ half: 'ET', shootOutKicks }));

    expect(getSummary().getByText('after extra time, 1–0 on penalties')).toBeOnTheScreen();
  });
});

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

  it('stays open with the edits and without "Saved" when the write fails', async () => {
    const { store } = await launchMatchDetail(createFinishedMatch());
    await enterText('Notes', 'Windy');
    store.isWriteFailing = true;

    await pressTestId('match-save');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
    expect(screen.queryByText('Saved')).toBeNull();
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

    expect(getSummary().getByText('Ava 52′')).toBeOnTheScreen();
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

describe('minutes played', () => {
  it('lists every player of the line-up', async () => {
    const lineup = createLineupFixture({
      substitutions: [createSubstitutionFixture(60, 'ruby', 'ava')],
    });
    await launchMatchDetail(createFinishedMatch({ lineup }));

    expect(screen.getByLabelText(/Ava.*32 minutes/)).toBeOnTheScreen();
  });

  it('is left out of a match without a line-up', async () => {
    await launchMatchDetail(createFinishedMatch());

    expect(screen.queryByText('Minutes played')).toBeNull();
  });
});

describe('a live match', () => {
  it('keeps its clock fields in storage when notes are saved', async () => {
    const { store } = await launchMatchDetail(liveMatch);
    await enterText('Notes', 'Windy');
    await advanceTime(30_000);

    await pressTestId('match-save');

    expect(store.readRecord(MATCH_KEY)).toMatchObject({
      notes: 'Windy',
      status: 'live',
      elapsedMs: 60_000,
      runningSince: START_TIME_MS,
    });
  });

  it('shows the running time in the Seconds field', async () => {
    await launchMatchDetail(liveMatch);

    await advanceTime(7_000);

    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('7');
  });

  it('holds the Seconds field while it has focus', async () => {
    await launchMatchDetail(liveMatch);
    fireEvent(screen.getByLabelText('Seconds'), 'focus');

    await advanceTime(7_000);

    expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('0');
  });

  it('runs on from edited minutes', async () => {
    await launchMatchDetail(liveMatch);
    await enterText('Minutes', '10');
    await pressTestId('match-save');

    await advanceTime(5_000);

    expect(screen.getByTestId('match-row')).toHaveTextContent(/10:05/);
  });

  it('does not count a running clock as a change', async () => {
    await launchMatchDetail(liveMatch);
    await advanceTime(5_000);

    await pressControl('Back');

    expect(screen.getByTestId('match-row')).toBeOnTheScreen();
  });

  it('resumes in Match Day', async () => {
    await launchMatchDetail(liveMatch);

    await pressControl('Resume match');

    expect(screen.getByLabelText('Pause')).toBeOnTheScreen();
  });

  it('can save edits on the way to Match Day', async () => {
    const { store } = await launchMatchDetail(liveMatch);
    await enterText('Notes', 'Windy');

    await pressControl('Resume match');
    await pressControl('Save changes');

    expect(store.readRecord(MATCH_KEY).notes).toBe('Windy');
  });

  it('shows the goals from Match Day, not discarded edits, after Finish', async () => {
    await launchMatchDetail(liveMatch);
    await enterText('Home score', '5');
    await pressControl('Resume match');
    await pressControl('Discard');

    await pressTestId('home-score-increment');
    await pressControl('Finish');
    await pressTestId('dialog-confirm');

    expect(screen.getByLabelText('Home score')).toHaveDisplayValue('1');
  });
});

describe('Reopen', () => {
  it('changes a finished match to paused', async () => {
    const { store } = await launchMatchDetail(createFinishedMatch());

    await pressControl('Reopen match');

    expect(store.readRecord(MATCH_KEY).status).toBe('paused');
  });

  it('asks first when another match is unfinished', async () => {
    await launchMatchDetail(createFinishedMatch(), {
      ...liveMatch,
      id: 'live',
      awayName: 'Rovers',
    });

    await pressControl('Reopen match');

    expect(screen.getByText('Finish it and reopen this one')).toBeOnTheScreen();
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
