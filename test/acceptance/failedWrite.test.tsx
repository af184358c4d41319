import { screen } from '@testing-library/react-native';
import { launchApp, pressControl, pressTestId, setAppState } from '../helpers/launchApp';

async function recordGoalWithFailingWrite() {
  const { store } = await launchApp();
  await pressTestId('open-match-day');
  store.isWriteFailing = true;
  await pressTestId('home-score-increment');
  store.isWriteFailing = false;
  return store;
}

it('shows an error toast', async () => {
  await recordGoalWithFailingWrite();

  expect(screen.getByTestId('toast')).toHaveTextContent(/^Couldn’t save/);
});

it('keeps the change on the screen', async () => {
  await recordGoalWithFailingWrite();

  expect(screen.getByTestId('home-score')).toHaveTextContent('1');
});

it('stores the change on Retry', async () => {
  const store = await recordGoalWithFailingWrite();

  await pressControl('Retry');

  expect(store.readRecords('match:')).toMatchObject([{ homeScore: 1 }]);
});

it('shows "Saved" once the retry has succeeded', async () => {
  await recordGoalWithFailingWrite();

  await pressControl('Retry');

  expect(screen.getByTestId('toast')).toHaveTextContent('Saved');
});

it('is retried when the app leaves the foreground', async () => {
  const store = await recordGoalWithFailingWrite();

  await setAppState('background');

  expect(store.readRecords('match:')).toMatchObject([{ homeScore: 1 }]);
});
