import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { RecordSet } from '../../dev/samples/storeEntries';
import { advanceTime, launchApp, pressControl, pressTestId, resizeWindow } from './launchApp';

/** Fractions of the pitch: x from the home goal, y from the home team's left touchline. */
type Position = [x: number, y: number];

interface Touch {
  identifier: number;
  pageX: number;
  pageY: number;
  locationX: number;
  locationY: number;
}

/** The position of home number 9 in 4-4-2. */
export const STRIKER: Position = [0.4429, 0.6618];

/** 5 points per metre: a pitch of 340 by 525 points and a surround of 16. */
const SHORT_SIDE = 372;
const LONG_SIDE = 557;
const SURROUND = 16;
const PAGE_OFFSET = { x: 9, y: 120 };
/** Longer than the debounce of the draft and than the animation of a token. */
const DRAFT_WRITE_DELAY_MS = 600;

let isPortrait = true;
let activeTouches: Touch[] = [];
let eventCount = 0;

/** Jest runs no layout, so this reports the size of the area that the board fills. */
export async function layOutBoard(width = SHORT_SIDE, height = LONG_SIDE) {
  isPortrait = height > width;
  activeTouches = [];
  fireEvent(screen.getByTestId('board-area', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
  await advanceTime();
}

export async function openBoard() {
  await pressTestId('open-board');
  await layOutBoard();
}

export async function launchBoard(records?: RecordSet) {
  const services = await launchApp(records);
  await openBoard();
  return services;
}

export async function rotateToLandscape() {
  await resizeWindow(844, 390);
  await layOutBoard(LONG_SIDE, SHORT_SIDE);
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

function createTouch([x, y]: Position, identifier: number): Touch {
  const along = SURROUND + x * 525;
  const across = SURROUND + y * 340;
  const [locationX, locationY] = isPortrait ? [across, LONG_SIDE - along] : [along, across];
  const pageX = locationX + PAGE_OFFSET.x;
  return { identifier, locationX, locationY, pageX, pageY: locationY + PAGE_OFFSET.y };
}

/** Calls the responder handlers of the board in the order that React Native does. */
function dispatchTouch(handlerNames: string[], touch: Touch) {
  const { props } = screen.getByTestId('board', { includeHiddenElements: true });
  const event = {
    nativeEvent: { ...touch, touches: activeTouches, changedTouches: [touch] },
    touchHistory: {
      touchBank: [],
      numberActiveTouches: 0,
      indexOfSingleActiveTouch: -1,
      mostRecentTimeStamp: ++eventCount,
    },
    preventDefault() {},
  };
  act(() => handlerNames.forEach(name => props[name](event)));
}

/** The touch functions require the full pitch view at the default layout size. */
export function startTouch(position: Position, identifier = 0) {
  const touch = createTouch(position, identifier);
  const grant = activeTouches.length === 0 ? ['onResponderGrant'] : [];
  activeTouches = [...activeTouches, touch];
  dispatchTouch([...grant, 'onResponderStart'], touch);
}

export function moveTouch(position: Position, identifier = 0) {
  const touch = createTouch(position, identifier);
  activeTouches = activeTouches.map(other => (other.identifier === identifier ? touch : other));
  dispatchTouch(['onResponderMove'], touch);
}

export async function endTouch(identifier = 0) {
  const touch = activeTouches.find(other => other.identifier === identifier)!;
  activeTouches = activeTouches.filter(other => other !== touch);
  const release = activeTouches.length === 0 ? ['onResponderRelease'] : [];
  dispatchTouch(['onResponderEnd', ...release], touch);
  await advanceTime();
}

export async function cancelTouch() {
  const [touch] = activeTouches;
  activeTouches = [];
  dispatchTouch(['onResponderEnd', 'onResponderTerminate'], touch);
  await advanceTime();
}

/** One position is a tap. */
export async function performGesture(start: Position, ...moves: Position[]) {
  startTouch(start);
  moves.forEach(position => moveTouch(position));
  await endTouch();
}

export async function longPressPosition(position: Position) {
  startTouch(position);
  await advanceTime(500);
  await endTouch();
}

/** Returns the stored draft's board, or undefined if there is no draft. */
export async function readDraftBoard({ store }) {
  await advanceTime(DRAFT_WRITE_DELAY_MS);
  return store.readRecord('draft')?.board;
}

export async function saveBoard(name?: string) {
  await pressControl('Save');
  if (name !== undefined) {
    fireEvent.changeText(screen.getByTestId('tactic-name-input'), name);
  }
  await pressTestId('dialog-confirm');
}

/** Returns the centre of a piece as it is drawn, in whole points from the corner of the board. */
export function getDrawnCentre(testID: string) {
  const { transform } = StyleSheet.flatten(screen.getByTestId(testID).props.style);
  return [Math.round(transform[0].translateX), Math.round(transform[1].translateY)];
}

export async function readStriker(services) {
  return (await readDraftBoard(services)).tokens.find(token => token.number === 9);
}
