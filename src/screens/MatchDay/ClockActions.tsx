import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  createThemedStyles,
  IconButton,
  sizes,
  spacing,
  useConfirmation,
  useWindowLayout,
} from '../../design-system';
import {
  getOfferedPeriod,
  pauseMatch,
  resetClock,
  startMatch,
  startPeriod,
} from '../../domain/match/clock';
import { hasClockRun } from '../../domain/match/match';
import { useCurrentMatch } from '../shared/match/useCurrentMatch';
import type { MatchDayLayout } from './useMatchDayLayout';

const RESET_MESSAGE = 'The clock goes back to 00:00. The score and timeline stay.';
const RESET_WITH_LINEUP_MESSAGE =
  'The clock goes back to 00:00, and minutes played and substitutions are cleared. The score and timeline stay.';
const LARGE_BUTTON_MIN_HEIGHT = 60;

/** Reset and Start or Pause. At half-time, Start becomes "Play on" and "Start 2nd half". */
export function ClockActions({ layout }: { layout: MatchDayLayout }): ReactElement {
  const styles = useStyles();
  const requestConfirmation = useConfirmation();
  const { fontScale, isTablet } = useWindowLayout();
  const { match, editMatch } = useCurrentMatch();
  const isLive = match.status === 'live';
  const canReset = hasClockRun(match);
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
    // A second line would push the row below the window.
    const hasShortLabel = fontScale > 1 && !isLarge;
    return (
      <View style={rowStyle}>
        <IconButton
          icon="reset"
          label="Reset"
          style={styles.resetIconButton}
          testID="clock-reset"
          onPress={requestReset}
        />
        <Button
          label="Play on"
          variant="secondary"
          size="small"
          style={styles.playOnButton}
          onPress={() => editMatch(startMatch)}
        />
        <Button
          label={hasShortLabel ? '2nd half' : 'Start 2nd half'}
          size={isTablet ? 'large' : 'small'}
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

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  resetButton: { minWidth: '30%' },
  resetIconButton: {
    flexGrow: 1,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  playOnButton: { flexGrow: 2, paddingHorizontal: 6 },
  toggleButton: { flex: 1 },
  offeredButton: { flexGrow: 4, flexShrink: 1 },
}));
