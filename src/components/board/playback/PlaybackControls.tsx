import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  Touchable,
  useReducedMotion,
  useSelectionStyle,
} from '../../../design-system';
import { clampNumber } from '../../../domain/shared/clampNumber';
import type { Playback } from './usePlayback';

const GAP = spacing.xs;
const STEP_INTERVAL = sizes.touchTarget + GAP;
const PARTIAL_STEP_WIDTH = 30;

interface PlaybackProps {
  playback: Playback;
}

function PlayButton({ playback }: PlaybackProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID="step-play"
      aria-label={playback.isPlaying ? 'Pause' : 'Play'}
      isDisabled={!playback.canPlay}
      style={[styles.button, styles.playButton]}
      onPress={playback.togglePlaying}
    >
      <Icon name={playback.isPlaying ? 'pause' : 'play'} color="onPrimary" />
    </Touchable>
  );
}

interface StepButtonProps {
  stepNumber: number;
  isSelected: boolean;
  onPress(): void;
}

function StepButton({ stepNumber, isSelected, onPress }: StepButtonProps): ReactElement {
  const styles = useStyles();
  const { surfaceStyle, foreground } = useSelectionStyle(isSelected);
  return (
    <Touchable
      role="radio"
      aria-label={`Step ${stepNumber}`}
      aria-checked={isSelected}
      style={[styles.button, surfaceStyle]}
      onPress={onPress}
    >
      <Text variant="control" color={foreground}>
        {stepNumber}
      </Text>
    </Touchable>
  );
}

/** If the steps overflow, the viewport ends inside a button, which shows that more follow. */
function getViewportWidth(availableWidth: number, contentWidth: number): number {
  if (Math.ceil(availableWidth) >= contentWidth) {
    return contentWidth;
  }
  const wholeStepCount = Math.floor((availableWidth - PARTIAL_STEP_WIDTH) / STEP_INTERVAL);
  return Math.max(0, wholeStepCount) * STEP_INTERVAL + PARTIAL_STEP_WIDTH;
}

/** One button per step, in a row that scrolls to keep the selected step in view. */
function StepSelector({ playback }: PlaybackProps): ReactElement {
  const styles = useStyles();
  const { stepIndex, stepCount, selectStep } = playback;
  const scrollViewRef = useRef<ScrollView>(null);
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const contentWidth = stepCount * STEP_INTERVAL - GAP;
  const viewportWidth = getViewportWidth(availableWidth, contentWidth);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const centredOffset = stepIndex * STEP_INTERVAL + (sizes.touchTarget - viewportWidth) / 2;
    const offset = clampNumber(centredOffset, 0, contentWidth - viewportWidth);
    scrollViewRef.current?.scrollTo({ x: offset, animated: !isMotionReduced });
  }, [stepIndex, viewportWidth, contentWidth, isMotionReduced]);

  return (
    <View
      style={[styles.stepArea, { width: contentWidth }]}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={{ maxWidth: viewportWidth }}
      >
        <View role="radiogroup" aria-label="Steps" style={styles.row}>
          {Array.from({ length: stepCount }, (_, index) => (
            <StepButton
              key={index}
              stepNumber={index + 1}
              isSelected={index === stepIndex}
              onPress={() => selectStep(index)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

/** The speed and loop buttons. */
function PlaybackOptions({ playback }: PlaybackProps): ReactElement {
  const styles = useStyles();
  const { speed, isLooping } = playback;
  const speedStyle = useSelectionStyle(false);
  const loopStyle = useSelectionStyle(isLooping);
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Speed ${speed}×`}
        style={[styles.button, styles.optionButton, speedStyle.surfaceStyle]}
        onPress={playback.selectNextSpeed}
      >
        <Text variant="control">{speed}×</Text>
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Loop"
        aria-checked={isLooping}
        style={[styles.button, styles.optionButton, loopStyle.surfaceStyle]}
        onPress={playback.toggleLooping}
      >
        <Icon name="loop" size={20} color={loopStyle.foreground} />
      </Touchable>
    </View>
  );
}

interface PlaybackControlsProps extends PlaybackProps {
  /** Step actions. They replace the speed and loop buttons while playback is stopped. */
  children?: ReactNode;
}

/** A 44-point row: Play, the steps, then speed and loop. */
export function PlaybackControls({ playback, children }: PlaybackControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <PlayButton playback={playback} />
      {children || playback.stepCount > 1 ? (
        <StepSelector playback={playback} />
      ) : (
        <Text variant="control" color="textSubdued" style={styles.hint}>
          Watch the arrows play out
        </Text>
      )}
      {children && !playback.transition ? (
        children
      ) : (
        <View style={styles.trailingOptions}>
          <PlaybackOptions playback={playback} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  stepArea: { flexShrink: 1 },
  hint: { flexShrink: 1, paddingHorizontal: spacing.xs },
  trailingOptions: { flexGrow: 1, alignItems: 'flex-end' },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  optionButton: { borderRadius: radii.pill },
  playButton: {
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.primary,
  },
}));
