import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, Text } from '../../design-system';
import { getWholeMinutes } from '../../domain/lineup/getWholeMinutes';
import { formatCount } from '../../domain/text/text';
import { useHasLargeText } from './useHasLargeText';

interface MinutesBarProps {
  playedMs: number;
  /** The elapsed time of the match, which fills the bar. */
  elapsedMs: number;
}

/** Returns for example "54 minutes", for accessible names. */
export function describeMinutes(playedMs: number): string {
  return formatCount(getWholeMinutes(playedMs), 'minute');
}

/** A player's share of the match as a bar, followed by the minutes. */
export function MinutesBar({ playedMs, elapsedMs }: MinutesBarProps): ReactElement {
  const styles = useStyles();
  const hasBar = !useHasLargeText();
  const percentage = playedMs <= 0 ? 0 : Math.round(Math.min(1, playedMs / elapsedMs) * 100);
  return (
    <View style={[styles.container, hasBar && styles.containerWithBar]}>
      {hasBar && (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percentage}%` }]} />
        </View>
      )}
      <Text variant="number" align="right" testID="player-minutes" style={styles.minutes}>
        {`${getWholeMinutes(playedMs)}′`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  containerWithBar: { width: '38%' },
  container: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  track: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
  minutes: { minWidth: 38, fontSize: 20 },
}));
