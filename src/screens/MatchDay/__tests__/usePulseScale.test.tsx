import { act, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { ReducedMotionProvider } from '../../../design-system';
import { usePulseScale } from '../usePulseScale';

async function countPulses(previousScore: number, score: number, isMotionReduced = false) {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(isMotionReduced);
  const sequence = jest.spyOn(Animated, 'sequence').mockClear();
  const { rerender } = renderHook(usePulseScale, {
    initialProps: previousScore,
    wrapper: ReducedMotionProvider,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  rerender(score);
  return sequence.mock.calls.length;
}

beforeEach(() => {
  jest.useFakeTimers();
});

it('pulses once when the score increases', async () => {
  expect(await countPulses(1, 2)).toBe(1);
});

it('does not pulse when the score decreases', async () => {
  expect(await countPulses(2, 1)).toBe(0);
});

it('does not pulse if motion is reduced', async () => {
  expect(await countPulses(1, 2, true)).toBe(0);
});
