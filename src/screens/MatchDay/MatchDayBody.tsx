import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../design-system';
import { TEAMS } from '../../domain/shared/schema';
import { Scoreboard } from './Scoreboard';
import type { MatchDayLayout } from './useMatchDayLayout';

/** The heading and one row. */
const TIMELINE_MIN_HEIGHT = 100;

interface MatchDayBodyProps {
  layout: MatchDayLayout;
  clockPanel: ReactNode;
  timelineHeader: ReactNode;
  timelineList: ReactNode;
}

/** Arranges the parts of Match Day. It scrolls only with large text or above the keyboard. */
export function MatchDayBody({
  layout,
  clockPanel,
  timelineHeader,
  timelineList,
}: MatchDayBodyProps): ReactElement {
  const { arrangement, gap } = layout;
  const timeline = (
    <View style={[styles.timeline, arrangement === 'split' && styles.sideColumn]}>
      {timelineHeader}
      <View style={styles.fill}>
        {/* Absolute positioning keeps the rows from adding to the height of the ScrollView. */}
        <View style={StyleSheet.absoluteFill}>{timelineList}</View>
      </View>
    </View>
  );

  return (
    <ScrollView
      bounces={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.grow, styles.margin, { paddingVertical: gap }]}
    >
      {arrangement === 'stacked' && (
        <View style={[styles.grow, { gap }]}>
          <Scoreboard teams={TEAMS} layout={layout} />
          {timeline}
          {clockPanel}
        </View>
      )}
      {arrangement === 'scoreboard' && (
        <View style={[styles.columns, { gap: gap + spacing.xs }]}>
          <Scoreboard teams={['home']} layout={layout} style={styles.sideColumn} />
          <View style={{ width: layout.clockColumnWidth }}>{clockPanel}</View>
          <Scoreboard teams={['away']} layout={layout} style={styles.sideColumn} />
        </View>
      )}
      {arrangement === 'split' && (
        <View style={[styles.columns, { gap: spacing.xl }]}>
          <View style={[styles.mainColumn, { gap }]}>
            <Scoreboard teams={TEAMS} layout={layout} style={styles.grow} />
            {clockPanel}
          </View>
          {timeline}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  margin: { paddingHorizontal: spacing.lg },
  timeline: { flexGrow: 1, minHeight: TIMELINE_MIN_HEIGHT },
  columns: { flexGrow: 1, flexDirection: 'row' },
  sideColumn: { flexGrow: 3, flexBasis: 0 },
  mainColumn: { flexGrow: 5, flexBasis: 0 },
});
