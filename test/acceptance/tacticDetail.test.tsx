import { act, screen } from '@testing-library/react-native';
import { HomeScreen } from '../../src/screens/Home/HomeScreen';
import { getRowTitles } from '../helpers/history';
import { advanceTime, enterText, launchApp, pressControl, pressTestId } from '../helpers/launchApp';
import { createTacticWithSteps, launchTacticDetail, waitForCaptures } from '../helpers/tactic';

describe('preview', () => {
  it('describes the tactic beneath its name', async () => {
    await launchTacticDetail({ ...createTacticWithSteps(3), teamSize: 7, pitchView: 'own-half' });

    expect(screen.getByText(/^7 a side · Half pitch · 3 steps · changed /)).toBeOnTheScreen();
  });

  it('has no Play button for a tactic in which nothing moves', async () => {
    await launchTacticDetail();

    expect(screen.queryByTestId('step-play')).toBeNull();
  });

  it('shows the selected step', async () => {
    await launchTacticDetail(createTacticWithSteps(3));

    await pressControl('Step 2');

    expect(screen.getByLabelText('Step 2 of 3 with 1 player and 0 lines')).toBeOnTheScreen();
  });

  it('plays to the last step', async () => {
    await launchTacticDetail(createTacticWithSteps(3));

    await pressControl('Play');
    await advanceTime(1600);
    await advanceTime(1600);

    expect(screen.getByLabelText('Step 3')).toBeChecked();
  });
});

describe('rename', () => {
  async function renameTactic(name) {
    await pressControl('Rename');
    await enterText('Name', name);
    await pressControl('Save');
  }

  it('stores the trimmed name', async () => {
    const { store } = await launchTacticDetail();

    await renameTactic('  Corner B ');

    expect(store.readRecord('tactic:tactic-1').name).toBe('Corner B');
  });

  it('keeps updatedAt if the name is unchanged', async () => {
    const { store } = await launchTacticDetail();

    await renameTactic('Corner A');

    expect(store.readRecord('tactic:tactic-1').updatedAt).toBe('2027-01-02T10:00:00.000Z');
  });

  it.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('rejects "%s" with "%s"', async (name, expectedError) => {
    await launchTacticDetail();

    await renameTactic(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('asks before it discards a typed name', async () => {
    await launchTacticDetail();
    await pressControl('Rename');
    await enterText('Name', 'Corner B');

    await pressTestId('sheet-close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not show "Saved" if the write fails', async () => {
    const { store } = await launchTacticDetail();
    store.isWriteFailing = true;

    await renameTactic('Corner B');

    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('duplicate', () => {
  it('opens the copy', async () => {
    await launchTacticDetail();

    await pressControl('Duplicate');

    expect(screen.getByRole('heading', { name: 'Corner A copy' })).toBeOnTheScreen();
  });

  it('lists both the copy and the original', async () => {
    await launchTacticDetail();

    await pressControl('Duplicate');
    await pressControl('Back');

    expect(getRowTitles('tactic-row').sort()).toEqual(['Corner A', 'Corner A copy']);
  });

  it('gives the copy a thumbnail file of its own', async () => {
    const { fileStorage } = await launchTacticDetail();

    await pressControl('Duplicate');
    await waitForCaptures();

    expect(fileStorage.files.size).toBe(2);
  });
});

describe('delete', () => {
  it('removes the record and its thumbnail file', async () => {
    const { store, fileStorage } = await launchTacticDetail();

    await pressControl('Delete');
    await pressTestId('dialog-confirm');

    expect([store.readRecords('tactic:'), fileStorage.files.size]).toEqual([[], 0]);
  });

  it('returns to History', async () => {
    await launchTacticDetail();

    await pressControl('Delete');
    await pressTestId('dialog-confirm');

    expect(screen.getByText('No saved tactics yet')).toBeOnTheScreen();
  });

  it('keeps the tactic on cancel', async () => {
    const { store } = await launchTacticDetail();

    await pressControl('Delete');
    await pressTestId('dialog-cancel');

    expect(store.readRecords('tactic:')).toHaveLength(1);
  });
});

it('shows "Tactic not found" for an unknown tacticId', async () => {
  await launchApp();
  const { navigation } = screen.UNSAFE_getByType(HomeScreen).props;

  await act(async () => navigation.navigate('TacticDetail', { tacticId: 'unknown' }));

  expect(screen.getByText('Tactic not found')).toBeOnTheScreen();
});
