import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createBoard } from '../../src/domain/board/createBoard';
import { createSquadFixture, createTokenFixture } from '../fixtures/records';
import {
  longPressPosition,
  launchBoard,
  openBoard,
  performGesture,
  pressControls,
  readDraftBoard,
  STRIKER,
} from '../helpers/board';
import { advanceTime, enterText, pressControl } from '../helpers/launchApp';

const CAPTURE_DELAY_MS = 100;

function countTokens(team) {
  return screen.queryAllByTestId(new RegExp(`^token-${team}-`)).length;
}

describe('teams and formats', () => {
  it('starts with 11 home tokens and no away team', async () => {
    await launchBoard();

    expect([countTokens('home'), countTokens('away')]).toEqual([11, 0]);
  });

  it('adds the away team', async () => {
    await launchBoard();

    await pressControl('Add away team');

    expect(countTokens('away')).toBe(11);
  });

  it('shortens the label of the away team button for large text', async () => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });

    await launchBoard();

    expect(screen.getByLabelText('Add away team')).toHaveTextContent('+ Away');
  });

  it('removes the away team', async () => {
    await launchBoard();

    await pressControls('Add away team', 'Remove away team');

    expect(countTokens('away')).toBe(0);
  });

  it('applies a preset to the away team', async () => {
    const services = await launchBoard();

    await pressControls('Formation 4-4-2', 'Away', '3-5-2');

    expect((await readDraftBoard(services)).formations).toEqual({ home: '4-4-2', away: '3-5-2' });
  });

  it('undoes a change of format in one step', async () => {
    await launchBoard();
    await pressControls('Add away team', 'Formation 4-4-2', '5 a side', '1-2-1');

    await pressControl('Undo');

    expect([countTokens('home'), countTokens('away')]).toEqual([11, 11]);
  });

  it('opens the next new board in the last formation', async () => {
    await launchBoard();
    await pressControls('Formation 4-4-2', '7 a side', '3-2-1', 'Back', 'Discard');

    await openBoard();

    expect(screen.getByLabelText('Formation 3-2-1')).toBeOnTheScreen();
  });

  it('redoes an added token', async () => {
    await launchBoard();

    await pressControls('+ Token', 'Undo', 'Redo');

    expect(screen.getByTestId('token-home-12')).toBeOnTheScreen();
  });

  it('keeps 60 tokens and names the limit at the next', async () => {
    const tokens = Array.from({ length: 60 }, (_, index) =>
      createTokenFixture({ id: `t${index}`, number: index + 1 }),
    );
    await launchBoard({ draft: { tacticId: null, board: { ...createBoard('4-4-2'), tokens } } });

    await pressControls('Restore', '+ Token');

    expect(screen.getByText(/up to 60 players/)).toBeOnTheScreen();
    expect(countTokens('home')).toBe(60);
  });
});

describe('the token sheet', () => {
  beforeEach(async () => {
    await launchBoard({ squad: createSquadFixture() });
    await longPressPosition(STRIKER);
  });

  it('changes the number and the team', async () => {
    await enterText('Number', '23');

    await pressControls('Away', 'Save');

    expect(screen.getByTestId('token-away-23')).toHaveTextContent('23');
  });

  it('shows a label instead of the number', async () => {
    await enterText('Label', 'ST');

    await pressControl('Save');

    expect(screen.getByTestId('token-home-9')).toHaveTextContent('ST');
  });

  it('disables Save and shows an error for number 100', async () => {
    await enterText('Number', '100');

    expect(screen.getByText('Use a number from 1 to 99')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });

  it('gives the token the name and number of a squad player', async () => {
    await pressControls('Priya, number 4', 'Save');

    expect(screen.getByLabelText('Home 4, Priya')).toHaveTextContent('4Priya');
  });

  it('deletes the token', async () => {
    await pressControl('Delete');

    expect(screen.queryByTestId('token-home-9')).toBeNull();
  });

  it('asks before it discards typed text', async () => {
    await enterText('Label', 'ST');

    await pressControl('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('adds no undo step if nothing changed', async () => {
    await pressControl('Save');

    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });
});

describe('More', () => {
  it.each([
    ['Ball', 'ball'],
    ['Cone', 'cone'],
    ['Mini goal', 'mini-goal'],
    ['Zone', 'zone'],
  ])('adds a %s that can be dragged at once', async (label, kind) => {
    const services = await launchBoard();
    await pressControls('Draw', 'More', label);

    await performGesture([0.5, 0.5], [0.7, 0.3]);

    expect((await readDraftBoard(services)).items).toMatchObject([{ kind, x: 0.7, y: 0.3 }]);
  });

  it('duplicates a cone', async () => {
    await launchBoard();
    await pressControls('More', 'Cone');
    await longPressPosition([0.5, 0.5]);

    await pressControl('Duplicate');

    expect(screen.getAllByLabelText('Cone')).toHaveLength(2);
  });

  it('edits a note', async () => {
    await launchBoard();
    await pressControls('More', 'Note');
    await enterText('Text', 'Press');
    await pressControl('Add note');

    await longPressPosition([0.5, 0.5]);
    await enterText('Text', ' Drop off ');
    await pressControl('Save');

    expect(screen.getByLabelText('Note: Drop off')).toBeOnTheScreen();
  });

  it('changes the pitch view without moving or deleting a token', async () => {
    const services = await launchBoard();

    await pressControls('More', 'Attacking half');

    expect(await readDraftBoard(services)).toEqual({
      ...createBoard('4-4-2'),
      pitchView: 'attacking-half',
    });
  });

  it('turns on build-out lines', async () => {
    const services = await launchBoard();

    await pressControls('More', 'Build-out lines');

    expect((await readDraftBoard(services)).hasBuildOutLines).toBe(true);
  });

  it('flips a corner to the other side', async () => {
    const services = await launchBoard();

    await pressControls('More', 'Attacking corner', 'More', 'Flip left and right');

    expect((await readDraftBoard(services)).items).toMatchObject([{ x: 0.9848, y: 0.0235 }]);
  });

  it('shares an unsaved board as a PNG', async () => {
    const { shareSheet } = await launchBoard();
    await pressControls('More', 'Share');

    await advanceTime(CAPTURE_DELAY_MS);

    expect(shareSheet.shareFiles).toHaveBeenCalledWith({
      fileNames: ['New tactic.png'],
      mimeType: 'image/png',
      title: 'New tactic',
    });
  });
});
