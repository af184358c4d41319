import { act, render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from '..';

function renderChangedGuard() {
  render(<DoubleTapGuard contentKey="home" />);
  screen.rerender(<DoubleTapGuard contentKey="board" />);
}

function isGuardActive() {
  return screen.queryByTestId('double-tap-guard') !== null;
}

beforeEach(() => jest.useFakeTimers());

it('is inactive for the first content', () => {
  render(<DoubleTapGuard contentKey="home" />);

  expect(isGuardActive()).toBe(false);
});

it.each([
  [249, true],
  [250, false],
])('%i ms after contentKey changes, its active state is %s', (elapsedMs, expectedState) => {
  renderChangedGuard();

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(isGuardActive()).toBe(expectedState);
});

it('restarts its interval when contentKey changes again', () => {
  renderChangedGuard();
  act(() => jest.advanceTimersByTime(200));

  screen.rerender(<DoubleTapGuard contentKey="history" />);
  act(() => jest.advanceTimersByTime(200));

  expect(isGuardActive()).toBe(true);
});
