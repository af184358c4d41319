import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import type { Board, Step } from '../../../domain/board/schema';
import {
  createMotionPaths,
  getPlaybackSteps,
  type MotionPath,
} from '../../../domain/playback/motionPaths';
import { getElement } from '../../../domain/shared/getElement';

const TRANSITION_DURATION_MS = 1600;
const FINAL_HOLD_DURATION_MS = 800;
const NEXT_SPEEDS = { 1: 2, 2: 0.5, 0.5: 1 } as const;

type Speed = keyof typeof NEXT_SPEEDS;

/** The motion from one step to the next. BoardView takes it as a prop. */
export interface Transition {
  /** By piece id. */
  paths: Map<string, MotionPath>;
  /** Runs from 0 to 1 on the native driver. */
  progress: Animated.Value;
}

/** One step of a playback that is running or paused. */
interface Phase {
  steps: readonly Step[];
  index: number;
  transition: Transition;
}

export interface Playback {
  /** The step to draw. */
  step: Step;
  stepIndex: number;
  stepCount: number;
  /** Null unless playback is running or paused. */
  transition: Transition | null;
  /** False for a single step in which no arrow moves anything. */
  canPlay: boolean;
  isPlaying: boolean;
  isLooping: boolean;
  speed: Speed;
  /** Pauses, resumes, or starts from the selected step. From the last step it starts at the first. */
  togglePlaying(): void;
  toggleLooping(): void;
  selectNextSpeed(): void;
  /** Stops and selects a step. */
  selectStep(stepIndex: number): void;
  /** Ends playback. The pieces return to their positions in the selected step. */
  stop(): void;
}

function createPhase(steps: readonly Step[], index: number): Phase {
  const step = getElement(steps, index);
  const paths = createMotionPaths(step, steps[index + 1] ?? step);
  return { steps, index, transition: { paths, progress: new Animated.Value(0) } };
}

/** Runs progress to 1 while isRunning is true. After a pause or a new durationMs it continues. */
function useProgressAnimation(
  progress: Animated.Value | undefined,
  durationMs: number,
  isRunning: boolean,
  onFinish: () => void,
): void {
  // JavaScript cannot read a natively driven value synchronously, so it is derived from the time.
  const pausedRef = useRef({ progress, value: 0 });
  const notifyFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (!progress || !isRunning) {
      return undefined;
    }
    const startValue = pausedRef.current.progress === progress ? pausedRef.current.value : 0;
    const startedAtMs = Date.now();
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: (1 - startValue) * durationMs,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && notifyFinish());
    return () => {
      animation.stop();
      const value = startValue + (Date.now() - startedAtMs) / durationMs;
      pausedRef.current = { progress, value: Math.min(value, 1) };
    };
  }, [progress, durationMs, isRunning]);
}

/**
 * Plays the steps of board. The caller owns the selected step: onSelectStep is called as playback
 * reaches each one. Any change to the steps of board ends playback.
 */
export function usePlayback(
  { tokens, strokes, items, laterSteps }: Board,
  selectedStepIndex: number,
  onSelectStep: (stepIndex: number) => void,
): Playback {
  const steps = useMemo(
    () => getPlaybackSteps([{ tokens, strokes, items }, ...laterSteps]),
    [tokens, strokes, items, laterSteps],
  );
  const [latestPhase, setLatestPhase] = useState<Phase | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  const [isLooping, setIsLooping] = useState(false);
  const [speed, setSpeed] = useState<Speed>(1);

  const phase = latestPhase?.steps === steps ? latestPhase : null;
  const lastStepIndex = laterSteps.length;
  const stepIndex = Math.min(phase?.index ?? selectedStepIndex, lastStepIndex);
  const isFinalPhase = phase?.index === steps.length - 1;
  const isPlaying = phase !== null && !isPaused;

  function startPhase(index: number): void {
    setLatestPhase(createPhase(steps, index));
    onSelectStep(Math.min(index, lastStepIndex));
  }

  function advancePhase(): void {
    if (phase && (isLooping || !isFinalPhase)) {
      startPhase((phase.index + 1) % steps.length);
    } else {
      setLatestPhase(null);
    }
  }

  const durationMs = (isFinalPhase ? FINAL_HOLD_DURATION_MS : TRANSITION_DURATION_MS) / speed;
  useProgressAnimation(phase?.transition.progress, durationMs, isPlaying, advancePhase);

  return {
    step: getElement(steps, phase?.index ?? stepIndex),
    stepIndex,
    stepCount: lastStepIndex + 1,
    transition: phase?.transition ?? null,
    canPlay: steps.length > 1,
    isPlaying,
    isLooping,
    speed,
    togglePlaying() {
      setIsPaused(isPlaying);
      if (!phase) {
        startPhase(stepIndex === lastStepIndex ? 0 : stepIndex);
      }
    },
    toggleLooping: () => setIsLooping(!isLooping),
    selectNextSpeed: () => setSpeed(NEXT_SPEEDS[speed]),
    selectStep(index) {
      setLatestPhase(null);
      onSelectStep(index);
    },
    stop: () => setLatestPhase(null),
  };
}
