import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createBoard } from '../../src/domain/board/createBoard';
import { createTacticFixture } from '../fixtures/records';
import {
  getDrawnCentre,
  launchBoard,
  layOutBoard,
  performGesture,
  pressControls,
  rotateToLandscape,
  saveBoard,
} from '../helpers/board';
import {
  launchApp,
  pressControl,
  pressTestId,
  relaunchApp,
  START_TIME_MS,
} from '../helpers/launchApp';

const CORNER = createTacticFixture();
const CORNER_TOKEN = [0.4, 0.6];

async function editFirstTactic() {
  await pressTestId('open-history');
  await pressTestId('tactic-row');
  await pressControl('Edit on board');
  await layOutBoard();
}

describe('Save', () => {
  it('stores the board under its name and shows "Saved"', async () => {
    const { store } = await launchBoard();

    await saveBoard(' Corner A ');

    expect(store.readRecords('tactic:')).toMatchObject([
      { name: 'Corner A', orientation: 'portrait', ...createBoard('4-4-2') },
    ]);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('records the orientation', async () => {
    const { store } = await launchBoard();
    await rotateToLandscape();

    await saveBoard('Corner A');

    expect(store.readRecords('tactic:')[0].orientation).toBe('landscape');
  });

  it('updates the same record on the second save', async () => {
    const { store } = await launchBoard();
    await saveBoard('Corner A');
    await pressControl('+ Token');

    await saveBoard();

    expect(store.readRecords('tactic:').map(tactic => tactic.tokens.length)).toEqual([12]);
  });

  it('acceptance check 4: a reopened tactic is saved with a new updatedAt and position', async () => {
    const services = await launchApp({ tactics: [CORNER] });
    await editFirstTactic();
    await performGesture(CORNER_TOKEN, [0.8, 0.5]);
    await saveBoard();

    const { store } = await relaunchApp(services);
    await editFirstTactic();

    expect(Date.parse(store.readRecord('tactic:tactic-1').updatedAt)).toBe(START_TIME_MS);
    expect(getDrawnCentre('token-home-9')).toEqual([186, 121]);
  });

  it('shows an error instead of "Saved" if the write fails', async () => {
    const { store } = await launchBoard();
    store.isWriteFailing = true;

    await saveBoard('Corner A');

    expect(screen.getByTestId('toast')).toHaveTextContent(/^Couldn’t save/);
  });

  it('still asks before leaving if the write fails', async () => {
    const { store } = await launchBoard();
    await pressControl('+ Token');
    store.isWriteFailing = true;

    await saveBoard('Corner A');
    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('has nothing to discard once Retry has stored a failed save', async () => {
    const { store } = await launchBoard();
    await pressControl('+ Token');
    store.isWriteFailing = true;
    await saveBoard('Corner A');
    store.isWriteFailing = false;

    await pressControl('Retry');
    await pressControl('Back');

    expect(screen.getByTestId('open-board')).toBeOnTheScreen();
  });

  it('keeps the stored tactic when a failed save is discarded', async () => {
    const { store } = await launchApp({ tactics: [CORNER] });
    await editFirstTactic();
    await pressControl('+ Token');
    store.isWriteFailing = true;
    await saveBoard();
    store.isWriteFailing = false;

    await pressControls('Back', 'Discard');

    expect(store.readRecord('tactic:tactic-1').tokens).toHaveLength(1);
  });

  it('stores nothing when the failed save of a new board is discarded', async () => {
    const { store } = await launchBoard();
    await pressControl('+ Token');
    store.isWriteFailing = true;
    await saveBoard('Corner A');
    store.isWriteFailing = false;

    await pressControls('Back', 'Discard');

    expect(store.readRecords('tactic:')).toEqual([]);
  });

  it('creates one record when a failed save is repeated', async () => {
    const { store } = await launchBoard();
    store.isWriteFailing = true;
    await saveBoard('Corner A');
    store.isWriteFailing = false;

    await saveBoard();

    expect(store.readRecords('tactic:')).toHaveLength(1);
  });
});

describe('leaving', () => {
  it('stays on the board after Keep editing', async () => {
    await launchBoard();

    await pressControls('+ Token', 'Back', 'Keep editing');

    expect(screen.getByTestId('token-home-12')).toBeOnTheScreen();
  });

  it('asks in landscape too', async () => {
    await launchBoard();
    await rotateToLandscape();

    await pressControls('+ Token', 'Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('asks on the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchBoard();
    await pressControl('+ Token');

    await act(async () => addListener.mock.lastCall[1]());

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('does not ask after undoing back to the saved board', async () => {
    await launchBoard();

    await pressControls('+ Token', 'Undo', 'Back');

    expect(screen.queryByTestId('board')).toBeNull();
    expect(screen.queryByText('Discard changes?')).toBeNull();
  });

  it('does not ask after a save', async () => {
    await launchBoard();
    await pressControl('+ Token');
    await saveBoard('Corner A');

    await pressControl('Back');

    expect(screen.getByTestId('open-board')).toBeOnTheScreen();
  });
});
