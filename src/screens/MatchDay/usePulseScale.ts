import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { durationsMs, useReducedMotion } from '../../design-system';

const PEAK_SCALE = 1.18;

/** Returns a scale that pulses once whenever score increases, unless motion is reduced. */
export function usePulseScale(score: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const previousScore = useRef(score);

  useEffect(() => {
    const hasIncreased = score > previousScore.current;
    previousScore.current = score;
    if (hasIncreased && !isMotionReduced) {
      const config = { easing: Easing.out(Easing.quad), useNativeDriver: true };
      Animated.sequence([
        Animated.timing(scale, { ...config, toValue: PEAK_SCALE, duration: durationsMs.press }),
        Animated.timing(scale, { ...config, toValue: 1, duration: durationsMs.entrance }),
      ]).start();
    }
  }, [score, scale, isMotionReduced]);

  return scale;
}
