import { screen } from '@testing-library/react-native';
import { createFinishedMatch, getRowTitles, launchMatchDetail } from '../helpers/history';
import { enterText, pressControl, pressTestId, setAppState } from '../helpers/launchApp';

const MATCH_KEY = 'match:match-1';

/** Renames Tigers to Rovers and presses Save while every write fails. Returns the Store. */
async function failSave() {
  const { store } = await launchMatchDetail(createFinishedMatch());
  await enterText('Away team', 'Rovers');
  store.isWriteFailing = true;
  await pressTestId('match-save');
  return store;
}

describe('Match Detail after a failed save', () => {
  it('stays open with the edits and without "Saved"', async () => {
    await failSave();

    expect(screen.getByLabelText('Away team')).toHaveDisplayValue('Rovers');
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('asks "Discard changes?" on Back', async () => {
    await failSave();

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('lists the stored match after "Discard", also if Save failed twice', async () => {
    await failSave();
    await pressTestId('match-save');

    await pressControl('Back');
    await pressControl('Discard');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Tigers']);
  });

  it('does not store discarded edits once writes succeed', async () => {
    const store = await failSave();
    await pressControl('Back');
    await pressControl('Discard');
    store.isWriteFailing = false;

    await setAppState('background');

    expect(store.readRecord(MATCH_KEY).awayName).toBe('Tigers');
  });

  it('closes when a second Save succeeds', async () => {
    const store = await failSave();
    store.isWriteFailing = false;

    await pressTestId('match-save');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });

  it('closes without asking after a successful Retry', async () => {
    const store = await failSave();
    store.isWriteFailing = false;
    await pressControl('Retry');

    await pressControl('Back');

    expect(getRowTitles('match-row')).toEqual(['Lions 2–1 Rovers']);
  });

  it('stays open if "Save changes" fails on the way to Match Day', async () => {
    await failSave();

    await pressControl('Reopen match');
    await pressControl('Save changes');

    expect(screen.getByTestId('match-save')).toBeOnTheScreen();
  });
});
