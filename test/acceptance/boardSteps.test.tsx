import { screen } from '@testing-library/react-native';
import {
  longPressPosition,
  launchBoard,
  performGesture,
  pressControls,
  readDraftBoard,
  STRIKER,
} from '../helpers/board';
import { enterText, pressControl, pressElement } from '../helpers/launchApp';

async function launchWithRun() {
  const services = await launchBoard();
  await pressControls('Arrow', 'Steps');
  await performGesture(STRIKER, [0.8, 0.5]);
  await pressControl('+ Step');
  return services;
}

it('adds a step in which the player is at the tip of the arrow', async () => {
  const { laterSteps } = await readDraftBoard(await launchWithRun());

  expect(laterSteps[0].tokens[8]).toMatchObject({ number: 9, x: 0.8, y: 0.5 });
});

it('selects the added step', async () => {
  await launchWithRun();

  expect(screen.getByLabelText('Step 2')).toBeChecked();
});

it('shows the drawings of the selected step', async () => {
  await launchWithRun();
  expect(screen.queryByTestId('stroke')).toBeNull();

  await pressControl('Step 1');

  expect(screen.getByTestId('stroke')).toBeOnTheScreen();
});

it('selects a duplicated step', async () => {
  await launchWithRun();

  await pressControls('Step options', 'Duplicate step');

  expect(screen.getByLabelText('Step 3')).toBeChecked();
});

it('deletes the selected step', async () => {
  const services = await launchWithRun();

  await pressControls('Step options', 'Delete step');

  expect((await readDraftBoard(services)).laterSteps).toEqual([]);
});

it('selects a deleted step again on undo', async () => {
  await launchWithRun();

  await pressControls('Step options', 'Delete step', 'Undo');

  expect(screen.getByLabelText('Step 2')).toBeChecked();
});

it('names the selected step in the toolbar while the row is closed', async () => {
  await launchWithRun();

  await pressElement(screen.getByText('Steps'));

  expect(screen.getByText('Step 2')).toBeOnTheScreen();
});

it('stops playback, and draws nothing, on a touch', async () => {
  const services = await launchWithRun();
  await pressControls('Play', 'Pause');

  await performGesture([0.6, 0.2], [0.8, 0.2]);

  expect(screen.getByLabelText('+ Step')).toBeOnTheScreen();
  expect((await readDraftBoard(services)).strokes).toHaveLength(1);
});

it('leaves the player at its start in the next step after its arrow is erased', async () => {
  const services = await launchWithRun();
  await pressControls('Step 1', 'Erase');

  await performGesture([0.8, 0.5]);

  const { laterSteps } = await readDraftBoard(services);
  expect(laterSteps[0].tokens[8]).toMatchObject({ number: 9, x: 0.4429, y: 0.6618 });
});

it('keeps the text of a note in the previous step when it is edited', async () => {
  await launchBoard();
  await pressControls('More', 'Note');
  await enterText('Text', 'Press');
  await pressControls('Add note', 'Steps', '+ Step');

  await longPressPosition([0.5, 0.5]);
  await enterText('Text', 'Drop');
  await pressControls('Save', 'Step 1');

  expect(screen.getByLabelText('Note: Press')).toBeOnTheScreen();
});
