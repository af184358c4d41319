import { screen } from '@testing-library/react-native';
import { createBoard } from '../../src/domain/board/createBoard';
import { createFakeServices } from '../fakes/createFakeServices';
import { createTacticFixture } from '../fixtures/records';
import { launchBoard, openBoard, pressControls, readDraftBoard, saveBoard } from '../helpers/board';
import {
  advanceTime,
  createStoreWithRecords,
  pressControl,
  pressTestId,
  relaunchApp,
  renderApp,
} from '../helpers/launchApp';

const CORNER = createTacticFixture();
const DRAFT_DEBOUNCE_MS = 500;

async function launchWithStoredDraft() {
  const services = await launchBoard();
  await pressControl('+ Token');
  await advanceTime(DRAFT_DEBOUNCE_MS);
  return services;
}

async function relaunchWithUnsavedToken() {
  const relaunchedServices = await relaunchApp(await launchWithStoredDraft());
  await openBoard();
  return relaunchedServices;
}

describe('the draft', () => {
  it('is offered after the process is killed', async () => {
    await relaunchWithUnsavedToken();

    expect(screen.getByText('Restore unsaved board?')).toBeOnTheScreen();
  });

  it('opens on Restore', async () => {
    await relaunchWithUnsavedToken();

    await pressControl('Restore');

    expect(screen.getByTestId('token-home-12')).toBeOnTheScreen();
  });

  it('is removed if the offer is answered with Discard', async () => {
    const services = await relaunchWithUnsavedToken();

    await pressControl('Discard');

    expect(await readDraftBoard(services)).toBeUndefined();
  });

  it('is kept if the offer is cancelled', async () => {
    const services = await relaunchWithUnsavedToken();

    await pressControl('Cancel');

    expect((await readDraftBoard(services)).tokens).toHaveLength(12);
  });

  it('is removed by Save', async () => {
    const services = await launchWithStoredDraft();

    await saveBoard('Corner A');

    expect(await readDraftBoard(services)).toBeUndefined();
  });

  it('is not written after a Save within the debounce interval', async () => {
    const services = await launchBoard();
    await pressControl('+ Token');

    await saveBoard('Corner A');

    expect(await readDraftBoard(services)).toBeUndefined();
  });

  it('is removed by Discard on leaving', async () => {
    const services = await launchWithStoredDraft();

    await pressControls('Back', 'Discard');

    expect(await readDraftBoard(services)).toBeUndefined();
  });

  it('saves to the tactic that it belongs to', async () => {
    const draft = { tacticId: CORNER.id, board: createBoard('2-3-1') };
    const { store } = await launchBoard({ tactics: [CORNER], draft });
    await pressControl('Restore');

    await saveBoard();

    expect(store.readRecords('tactic:')).toMatchObject([{ id: 'tactic-1', teamSize: 7 }]);
  });

  it('saves as a new tactic if its own was deleted', async () => {
    const draft = { tacticId: 'deleted', board: createBoard('2-3-1') };
    const { store } = await launchBoard({ draft });
    await pressControl('Restore');

    await saveBoard('Recovered');

    expect(store.readRecords('tactic:')).toMatchObject([{ name: 'Recovered', teamSize: 7 }]);
  });

  it('is not offered if it equals the saved tactic', async () => {
    await launchBoard({ tactics: [CORNER], draft: { tacticId: CORNER.id, board: CORNER } });

    expect(screen.queryByText('Restore unsaved board?')).toBeNull();
  });
});

describe('while the tactics are loading', () => {
  /** Opens the board, and returns a function that completes the pending read of the tactics. */
  async function openBoardDuringLoad(draft) {
    const store = createStoreWithRecords({ tactics: [CORNER], draft });
    const getEntries = store.get.bind(store);
    let resolveRead;
    const pendingRead = new Promise(resolve => (resolveRead = resolve));
    store.get = keys =>
      keys.includes('tactic:tactic-1')
        ? pendingRead.then(() => getEntries(keys))
        : getEntries(keys);
    await renderApp(createFakeServices(store));
    await pressTestId('open-board');
    return resolveRead;
  }

  const draft = { tacticId: CORNER.id, board: createBoard('2-3-1') };

  it('opens a new board at once', async () => {
    await openBoardDuringLoad(undefined);

    expect(screen.getByTestId('board-area')).toBeOnTheScreen();
  });

  it('shows a loading state for the draft of a saved tactic', async () => {
    await openBoardDuringLoad(draft);

    expect(screen.getByText('Opening your board')).toBeOnTheScreen();
  });

  it('offers that draft when the read completes', async () => {
    const resolveRead = await openBoardDuringLoad(draft);

    resolveRead();
    await advanceTime();

    expect(screen.getByText(/your changes to “Corner A”/)).toBeOnTheScreen();
  });
});
