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

async function killWithUnsavedToken() {
  const services = await launchBoard();
  await pressControl('+ Token');
  await advanceTime(500);
  const relaunchedServices = await relaunchApp(services);
  await openBoard();
  return relaunchedServices;
}

it('the draft is offered after a kill', async () => {
  await killWithUnsavedToken();

  expect(screen.getByText('Restore unsaved board?')).toBeOnTheScreen();
});

it('the draft opens on Restore', async () => {
  await killWithUnsavedToken();

  await pressControl('Restore');

  expect(screen.getByTestId('token-home-12')).toBeOnTheScreen();
});

it('the draft is removed if the offer is answered with Discard', async () => {
  const services = await killWithUnsavedToken();

  await pressControl('Discard');

  expect(await readDraftBoard(services)).toBeUndefined();
});

it('the draft is kept if the offer is cancelled', async () => {
  const services = await killWithUnsavedToken();

  await pressControl('Cancel');

  expect((await readDraftBoard(services)).tokens).toHaveLength(12);
});

it('the draft is removed by Save', async () => {
  const services = await launchBoard();
  await pressControl('+ Token');

  await saveBoard('Corner A');

  expect(await readDraftBoard(services)).toBeUndefined();
});

it('the draft is removed by Discard on leaving', async () => {
  const services = await launchBoard();

  await pressControls('+ Token', 'Back', 'Discard');

  expect(await readDraftBoard(services)).toBeUndefined();
});

it('the draft saves to the tactic that it belongs to', async () => {
  const draft = { tacticId: CORNER.id, board: createBoard('2-3-1') };
  const { store } = await launchBoard({ tactics: [CORNER], draft });
  await pressControl('Restore');

  await saveBoard();

  expect(store.readRecords('tactic:')).toMatchObject([{ id: 'tactic-1', teamSize: 7 }]);
});

it('the draft saves as a new tactic if its own was deleted', async () => {
  const draft = { tacticId: 'deleted', board: createBoard('2-3-1') };
  const { store } = await launchBoard({ draft });
  await pressControl('Restore');

  await saveBoard('Recovered');

  expect(store.readRecords('tactic:')).toMatchObject([{ name: 'Recovered', teamSize: 7 }]);
});

it('the draft is not offered if it equals the saved tactic', async () => {
  await launchBoard({ tactics: [CORNER], draft: { tacticId: CORNER.id, board: CORNER } });

  expect(screen.queryByText('Restore unsaved board?')).toBeNull();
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
