import { screen } from '@testing-library/react-native';
import { createBoard } from '../../src/domain/board/createBoard';
import { addAwayTeam } from '../../src/domain/board/teams';
import { createStrokeFixture } from '../fixtures/records';
import { launchBoard, moveTouch, pressControls, startTouch, STRIKER } from '../helpers/board';

const BOARD = {
  ...addAwayTeam(createBoard('4-4-2'), 0),
  strokes: Array.from({ length: 30 }, (_, index) => createStrokeFixture({ id: `s${index}` })),
};

/** Returns the elements that action gave new props, which means that their parent rendered. */
function findRenderedElements(action) {
  const listElements = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(listElements().map(element => element.props));
  action();
  return listElements().filter(element => !previousProps.has(element.props));
}

function isInside(element, isAncestor) {
  return element !== null && (isAncestor(element) || isInside(element.parent, isAncestor));
}

beforeEach(() => launchBoard({ draft: { tacticId: null, board: BOARD } }));

it('renders at most the dragged token for a move of a drag', async () => {
  await pressControls('Restore');
  startTouch(STRIKER);

  const elements = findRenderedElements(() => [0.5, 0.6, 0.7].forEach(x => moveTouch([x, 0.6])));

  const isDraggedToken = element => element.props.testID === 'token-home-9';
  expect(elements.filter(element => !isInside(element, isDraggedToken)).length).toBe(0);
});

it.each(['Draw', 'Arrow'])('renders only the active stroke for a move in %s', async mode => {
  await pressControls('Restore', mode);
  startTouch([0.6, 0.2]);

  const elements = findRenderedElements(() => [0.7, 0.8].forEach(x => moveTouch([x, 0.3])));

  const isActiveStroke = element => element.type.name === 'ActiveStrokeLayer';
  expect(elements.length).toBeGreaterThan(0);
  expect(elements.filter(element => !isInside(element, isActiveStroke)).length).toBe(0);
});
