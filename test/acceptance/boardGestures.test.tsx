import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  cancelTouch,
  endTouch,
  getDrawnCentre,
  longPressPosition,
  launchBoard,
  layOutBoard,
  moveTouch,
  performGesture,
  pressControls,
  readDraftBoard,
  readStriker,
  rotateToLandscape,
  startTouch,
  STRIKER,
} from '../helpers/board';
import { advanceTime, pressControl } from '../helpers/launchApp';

describe('Move', () => {
  it('acceptance check 2: a token dragged far past the touchline is clamped to the edge', async () => {
    const services = await launchBoard();

    await performGesture(STRIKER, [0.4429, 3]);

    expect(await readStriker(services)).toMatchObject({ x: 0.4429, y: 1 - 2.7 / 68 });
  });

  it('stores nothing before the finger lifts', async () => {
    const services = await launchBoard();

    startTouch(STRIKER);
    moveTouch([0.7, 0.7]);

    expect(await readDraftBoard(services)).toBeUndefined();
  });

  it('keeps the dragged token when it crosses another', async () => {
    const services = await launchBoard();

    await performGesture(STRIKER, [0.4429, 0.3382], [0.6, 0.2]);

    expect((await readDraftBoard(services)).tokens.slice(8, 10)).toMatchObject([
      { number: 9, x: 0.6, y: 0.2 },
      { number: 10, x: 0.4429, y: 0.3382 },
    ]);
  });

  it('adds no undo step when the system interrupts a drag', async () => {
    await launchBoard();
    startTouch(STRIKER);
    moveTouch([0.7, 0.7]);

    await cancelTouch();

    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('drags, and opens no sheet, when the JavaScript thread is blocked for a second', async () => {
    const services = await launchBoard();
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    startTouch(STRIKER);
    const overdueCallbacks = setTimeoutSpy.mock.calls.map(([callback]) => callback);
    setTimeoutSpy.mockRestore();

    // After the thread was blocked, overdue timers run before the queued touch events.
    act(() => overdueCallbacks.forEach(callback => callback()));
    moveTouch([0.7, 0.7]);
    await advanceTime(1000);
    await endTouch();

    expect(screen.queryByLabelText('Number')).not.toBeOnTheScreen();
    expect(await readStriker(services)).toMatchObject({ x: 0.7, y: 0.7 });
  });

  it('hints at the long press after a tap', async () => {
    await launchBoard();

    await performGesture(STRIKER);

    expect(screen.getByText('Hold a player to edit')).toBeOnTheScreen();
  });

  it('hides the hint when a drag starts', async () => {
    await launchBoard();
    await performGesture(STRIKER);

    await performGesture(STRIKER, [0.7, 0.7]);

    expect(screen.queryByText('Hold a player to edit')).toBeNull();
  });

  it('opens no sheet before 500 ms', async () => {
    await launchBoard();

    startTouch(STRIKER);
    await advanceTime(499);

    expect(screen.queryByLabelText('Number')).not.toBeOnTheScreen();
  });

  it('opens the token sheet after 500 ms', async () => {
    await launchBoard();

    await longPressPosition(STRIKER);

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('9');
  });

  it('resizes a zone by its corner', async () => {
    const services = await launchBoard();
    await pressControls('More', 'Zone');

    await performGesture([0.595, 0.647], [0.805, 0.853]);

    expect((await readDraftBoard(services)).items).toMatchObject([{ sizeX: 0.4, sizeY: 0.5 }]);
  });
});

describe('rotation and size', () => {
  it('acceptance check 12: tokens keep their pitch positions after a rotation', async () => {
    await launchBoard();
    await performGesture(STRIKER, [0.8, 3]);

    await rotateToLandscape();

    // 16 + 0.8 × 525 along the pitch, and a radius of 13.5 inside the touchline at 356.
    expect(getDrawnCentre('token-home-9')).toEqual([436, 343]);
  });

  it('stores the same pitch position for a stroke drawn in either orientation', async () => {
    const services = await launchBoard();
    await pressControl('Draw');
    await performGesture([0.6, 0.2], [0.8, 0.3]);

    await rotateToLandscape();
    await performGesture([0.6, 0.2], [0.8, 0.3]);

    const [portraitStroke, landscapeStroke] = (await readDraftBoard(services)).strokes;
    expect(landscapeStroke.points).toEqual(portraitStroke.points);
  });

  it('cancels a drag when the board changes size', async () => {
    const services = await launchBoard();
    startTouch(STRIKER);
    moveTouch([0.7, 0.7]);

    fireEvent(screen.getByTestId('board-area'), 'layout', {
      nativeEvent: { layout: { width: 300, height: 500 } },
    });
    moveTouch([0.8, 0.8]);
    await endTouch();

    expect(await readDraftBoard(services)).toBeUndefined();
  });

  it('keeps relative positions on a screen half the size', async () => {
    await launchBoard();
    await performGesture(STRIKER, [0.8, 0.5]);

    await layOutBoard(186, 557);

    expect(getDrawnCentre('token-home-9')).toEqual([93, 61]);
  });
});

describe('with a screen reader', () => {
  async function performAction(label, actionName) {
    fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTime();
  }

  it('moves a token 5 metres', async () => {
    const services = await launchBoard();

    await performAction('Home 9', 'moveForward');

    expect(await readStriker(services)).toMatchObject({ x: 0.4905, y: 0.6618 });
  });

  it('describes the position of a token', async () => {
    await launchBoard();

    expect(screen.getByLabelText('Home 9').props.accessibilityHint).toBe(
      '47 metres from the home goal line, 11 right of centre',
    );
  });

  it('opens the token sheet', async () => {
    await launchBoard();

    await performAction('Home 9', 'activate');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('9');
  });

  it('resizes a zone', async () => {
    const services = await launchBoard();
    await pressControls('More', 'Zone');

    await performAction('Zone', 'enlarge');

    expect((await readDraftBoard(services)).items[0].sizeX).toBe(0.2376);
  });
});
