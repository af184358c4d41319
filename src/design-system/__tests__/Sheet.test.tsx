import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { Button, DialogProvider, Sheet, Text } from '..';

function renderSheet(hasUnsavedInput = false) {
  const onClose = jest.fn();
  render(
    <DialogProvider>
      <Button label="Covered" onPress={jest.fn()} />
      <Sheet title="Formation" hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
        <Text>Content</Text>
      </Sheet>
    </DialogProvider>,
  );
  return onClose;
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  return act(() => jest.advanceTimersByTimeAsync(0));
}

/** Returns a function that presses the Android back button and reports whether it was handled. */
function mockAndroidBackButton() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  return () => act(async () => addEventListener.mock.lastCall[1]());
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('hides the covered content from screen readers', () => {
  renderSheet();

  expect(screen.queryByRole('button', { name: 'Covered' })).toBeNull();
});

it('closes on the Android back button', async () => {
  const pressBackButton = mockAndroidBackButton();
  const onClose = renderSheet();

  await pressBackButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps the Android back button from leaving the screen', async () => {
  const pressBackButton = mockAndroidBackButton();
  renderSheet();

  expect(await pressBackButton()).toBe(true);
});

it('stays open with unsaved input if the user keeps editing', async () => {
  const onClose = renderSheet(true);

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});

it('closes with unsaved input once the user discards it', async () => {
  const onClose = renderSheet(true);

  await pressButton('Close');
  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});
