import { fireEvent, screen } from '@testing-library/react-native';
import { createMatchFixture } from '../fixtures/records';
import { createFinishedMatch, launchMatchDetail } from '../helpers/history';
import {
  advanceTime,
  enterText,
  pressControl,
  pressTestId,
  START_TIME_MS,
} from '../helpers/launchApp';

const MATCH_KEY = 'match:match-1';

const liveMatch = createMatchFixture({
  status: 'live',
  elapsedMs: 60_000,
  runningSince: START_TIME_MS,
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

  it('does not offer to save invalid edits on the way to Match Day', async () => {
    await launchMatchDetail(liveMatch);
    await enterText('Home team', '');

    await pressControl('Resume match');

    expect(screen.getByLabelText('Discard')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save changes')).toBeNull();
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
});
