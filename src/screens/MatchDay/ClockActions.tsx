import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, spacing, useConfirm } from '../../design-system';
import {
  getOfferedPeriod,
  pauseMatch,
  resetClock,
  startMatch,
  startPeriod,
} from '../../domain/match/clock';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';
import type { MatchDayLayout } from './useMatchDayLayout';

const RESET_MESSAGE = 'The clock goes back to 00:00. The score and timeline stay.';
const RESET_WITH_LINEUP_MESSAGE =
  'The clock goes back to 00:00, and minutes played and substitutions are cleared. The score and timeline stay.';
const LARGE_BUTTON_MIN_HEIGHT = 56;

/** Reset and Start or Pause. At half-time, Start becomes "Play on" and "Start 2nd half". */
export function ClockActions({ layout }: { layout: MatchDayLayout }): ReactElement {
  const requestConfirmation = useConfirm();
  const { match, editMatch } = useCurrentMatch();
  const isLive = match.status === 'live';
  const canReset = isLive || match.elapsedMs > 0;
  const offeredPeriod = getOfferedPeriod(match);
  const isLarge = layout.buttonHeight >= LARGE_BUTTON_MIN_HEIGHT;
  const rowStyle = [styles.row, { minHeight: layout.buttonHeight }];

  async function requestReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Reset the clock?',
      message: match.lineup === null ? RESET_MESSAGE : RESET_WITH_LINEUP_MESSAGE,
      confirmLabel: 'Reset',
      isDestructive: true,
    });
    if (isConfirmed) {
      editMatch(resetClock);
    }
  }

  if (offeredPeriod !== null) {
    return (
      <View style={rowStyle}>
        <Button
          label="Reset"
          testID="clock-reset"
          variant="secondary"
          size="small"
          style={styles.narrowButton}
          onPress={requestReset}
        />
        <Button
          label="Play on"
          variant="secondary"
          size="small"
          style={styles.narrowButton}
          onPress={() => editMatch(startMatch)}
        />
        <Button
          label="Start 2nd half"
          size="small"
          style={styles.offeredButton}
          onPress={() => editMatch((current, nowMs) => startPeriod(current, offeredPeriod, nowMs))}
        />
      </View>
    );
  }
  return (
    <View style={rowStyle}>
      <Button
        label="Reset"
        testID="clock-reset"
        icon="reset"
        variant="secondary"
        size="small"
        isDisabled={!canReset}
        style={styles.resetButton}
        onPress={requestReset}
      />
      <Button
        label={isLive ? 'Pause' : 'Start'}
        icon={isLive ? 'pause' : 'play'}
        variant={isLive ? 'highlight' : 'primary'}
        size={isLarge ? 'large' : 'small'}
        style={styles.toggleButton}
        testID="clock-toggle"
        onPress={() => editMatch(isLive ? pauseMatch : startMatch)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  resetButton: { flexGrow: 1 },
  toggleButton: { flexGrow: 5, flexBasis: 0 },
  narrowButton: { flexGrow: 1, paddingHorizontal: spacing.xs },
  offeredButton: { flexGrow: 3, flexShrink: 1 },
});
