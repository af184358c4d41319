import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BoardView } from '../../components/board';
import { EMPTY_HISTORY_ILLUSTRATION } from '../../components/board/illustrations';
import { ScoreLine } from '../../components/match/ScoreLine';
import { Card, spacing, Text, useWindowLayout } from '../../design-system';
import { createProjection } from '../../domain/geometry/projection';
import { formatClock } from '../../domain/match/clock';
import { useHistoryLayout } from './useHistoryLayout';

const BLANK_SCOREBOARD = { homeName: 'Home', awayName: 'Away', homeScore: 0, awayScore: 0 };

/** Returns the height that an illustration can take, above its text or in the sidebar. */
function useIllustrationHeight(): number {
  const { isShort, isTablet } = useWindowLayout();
  const { isWide: hasSidebar } = useHistoryLayout();
  if (hasSidebar) {
    return 170;
  }
  if (isTablet) {
    return 260;
  }
  return isShort ? 120 : 160;
}

export function PitchIllustration(): ReactElement {
  const height = useIllustrationHeight();
  return (
    <Card style={styles.illustration} contentStyle={styles.pitch}>
      <BoardView
        projection={createProjection({ width: Infinity, height }, 'landscape')}
        step={EMPTY_HISTORY_ILLUSTRATION}
        hasFrame={false}
      />
    </Card>
  );
}

export function ScoreboardIllustration(): ReactElement {
  const height = useIllustrationHeight();
  const sizeStyle = { minHeight: height, width: Math.max(240, height * 1.5) };
  return (
    <View aria-hidden style={styles.illustration}>
      <Card background="scorePanel" contentStyle={[styles.scoreboard, sizeStyle]}>
        <ScoreLine match={BLANK_SCOREBOARD} scoreFontSize={height * 0.38} />
        <Text variant="number" color="highlight" align="center">
          {formatClock(0)}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    transform: [{ rotate: '-3deg' }],
  },
  // On a phone, a growing child makes its centred parent fill the available height.
  pitch: { flexGrow: 0 },
  scoreboard: { flexGrow: 0, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
