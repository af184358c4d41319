import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useElapsedMs } from '../../components/match/useElapsedMs';
import { Touchable } from '../../design-system';
import { formatClock, type ClockState } from '../../domain/match/clock';
import { LargeNumber } from './LargeNumber';

const TWO_DIGIT_CLOCK_LENGTH = 'mm:ss'.length;

interface ClockButtonProps {
  match: ClockState;
  fontSize: number;
  onPress(): void;
}

/** The large clock. From 100 minutes on, its font shrinks so that its width stays the same. */
export function ClockButton({ match, fontSize, onPress }: ClockButtonProps): ReactElement {
  const time = formatClock(useElapsedMs(match));
  const fittedFontSize = (fontSize * TWO_DIGIT_CLOCK_LENGTH) / time.length;
  return (
    <Touchable
      aria-label={`Clock: ${time}`}
      accessibilityHint="Corrects the clock"
      style={styles.button}
      testID="match-clock"
      onPress={onPress}
    >
      <LargeNumber fontSize={fittedFontSize}>{time}</LargeNumber>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
