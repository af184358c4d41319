import { screen } from '@testing-library/react-native';
import { createBoard } from '../../src/domain/board/createBoard';
import { createStrokeFixture } from '../fixtures/records';
import {
  cancelTouch,
  endTouch,
  launchBoard,
  moveTouch,
  performGesture,
  pressControls,
  readDraftBoard,
  startTouch,
} from '../helpers/board';
import { pressControl } from '../helpers/launchApp';

describe('Draw and Arrow', () => {
  it('stores a stroke in the selected colour and width', async () => {
    const services = await launchBoard();
    await pressControls('Draw', 'Red', 'Thick');

    await performGesture([0.6, 0.2], [0.8, 0.2]);

    expect((await readDraftBoard(services)).strokes).toEqual([
      {
        id: 's1',
        kind: 'free',
        color: '#FF4438',
        width: 8,
        points: [
          { x: 0.6, y: 0.2 },
          { x: 0.8, y: 0.2 },
        ],
      },
    ]);
  });

  it.each(['Pass', 'Run', 'Dribble', 'Shot'])('stores the meaning of a %s arrow', async label => {
    const services = await launchBoard();
    await pressControls('Arrow', 'Line type: Pass', label);

    await performGesture([0.6, 0.2], [0.8, 0.2]);

    expect((await readDraftBoard(services)).strokes[0].lineType).toBe(label.toLowerCase());
  });

  it('ends a stroke where the first finger lifts, ignoring a second', async () => {
    const services = await launchBoard();
    await pressControl('Draw');

    startTouch([0.6, 0.2]);
    startTouch([0.1, 0.9], 1);
    moveTouch([0.8, 0.2]);
    moveTouch([0.2, 0.9], 1);
    await endTouch(0);
    moveTouch([0.3, 0.9], 1);
    await endTouch(1);

    expect((await readDraftBoard(services)).strokes.map(stroke => stroke.points)).toEqual([
      [
        { x: 0.6, y: 0.2 },
        { x: 0.8, y: 0.2 },
      ],
    ]);
  });

  it('continues a stroke when the second finger lifts first', async () => {
    const services = await launchBoard();
    await pressControl('Draw');

    startTouch([0.6, 0.2]);
    startTouch([0.1, 0.9], 1);
    await endTouch(1);
    moveTouch([0.8, 0.2]);
    await endTouch(0);

    expect((await readDraftBoard(services)).strokes[0].points[1]).toEqual({ x: 0.8, y: 0.2 });
  });

  it('discards a stroke that the system interrupts', async () => {
    await launchBoard();
    await pressControl('Draw');
    startTouch([0.6, 0.2]);
    moveTouch([0.8, 0.2]);

    await cancelTouch();

    expect(screen.queryByTestId('stroke')).toBeNull();
  });

  it('draws a stroke that starts outside the touchline', async () => {
    await launchBoard();
    await pressControl('Draw');

    await performGesture([0.6, -0.04], [0.6, 0.5]);

    expect(screen.getByTestId('stroke')).toBeOnTheScreen();
  });

  it('disables the swipe back, which would cancel a stroke from the left edge', async () => {
    await launchBoard();

    expect(screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled).toBe(false);
  });

  it('keeps 500 strokes and names the limit at the next', async () => {
    const strokes = Array.from({ length: 500 }, (_, index) =>
      createStrokeFixture({ id: `s${index}` }),
    );
    await launchBoard({ draft: { tacticId: null, board: { ...createBoard('4-4-2'), strokes } } });
    await pressControls('Restore', 'Draw');

    await performGesture([0.6, 0.2], [0.8, 0.2]);

    expect(screen.getByText(/up to 500 lines/)).toBeOnTheScreen();
    // The default visibility check scans all siblings of each match, which takes quadratic time.
    expect(screen.getAllByTestId('stroke', { includeHiddenElements: true })).toHaveLength(500);
  });
});

describe('Erase', () => {
  async function launchWithTwoStrokes() {
    const services = await launchBoard();
    await pressControl('Draw');
    await performGesture([0.6, 0.2], [0.8, 0.2]);
    await performGesture([0.6, 0.8], [0.8, 0.8]);
    await pressControl('Erase');
    return services;
  }

  it('removes the tapped stroke', async () => {
    const services = await launchWithTwoStrokes();

    await performGesture([0.7, 0.22]);

    expect((await readDraftBoard(services)).strokes).toMatchObject([{ id: 's2' }]);
  });

  it('undoes Clear drawings in one step', async () => {
    await launchWithTwoStrokes();

    await pressControls('Clear drawings', 'Undo');

    expect(screen.getAllByTestId('stroke')).toHaveLength(2);
  });

  it('removes the tapped ball', async () => {
    await launchBoard();
    await pressControls('More', 'Ball', 'Erase');

    await performGesture([0.5, 0.5]);

    expect(screen.queryByTestId('ball')).toBeNull();
  });
});
