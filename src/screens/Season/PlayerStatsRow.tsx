import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShirtNumber } from '../../components/squad/ShirtNumber';
import { sizes, spacing, Text } from '../../design-system';
import type { PlayerStats, StatName } from '../../domain/season/playerStats';
import { formatCount } from '../../domain/text/text';
import { getDisplayedValue, STAT_COLUMNS, type TableLayout } from './statColumns';

interface PlayerStatsRowProps {
  stats: PlayerStats;
  sortedStatName: StatName;
  layout: TableLayout;
  valueFontSize: number;
}

function describeStats(stats: PlayerStats): string {
  const totals = STAT_COLUMNS.map(({ statName, unit }) =>
    formatCount(getDisplayedValue(stats, statName), unit),
  );
  return [stats.player.name, ...totals].join(', ');
}

export function PlayerStatsRow({
  stats,
  sortedStatName,
  layout,
  valueFontSize,
}: PlayerStatsRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={describeStats(stats)}
      testID="season-player-row"
      style={[styles.row, layout.isStacked ? styles.stackedRow : styles.inlineRow]}
    >
      <View style={[styles.player, !layout.isStacked && styles.fill]}>
        <ShirtNumber number={stats.player.number} size={26} />
        <View style={styles.fill}>
          <Text variant="bodyStrong" align="left" numberOfLines={2} style={styles.name}>
            {stats.player.name}
          </Text>
          {!stats.isInSquad && (
            <Text variant="caption" color="textSubdued">
              Not in squad
            </Text>
          )}
        </View>
      </View>
      <View style={styles.values}>
        {STAT_COLUMNS.map(column => (
          <View key={column.statName} style={[styles.value, layout.getColumnStyle(column)]}>
            <Text
              variant="number"
              color={column.statName === sortedStatName ? 'text' : 'textSubdued'}
              style={{ fontSize: valueFontSize }}
            >
              {getDisplayedValue(stats, column.statName)}
            </Text>
            {layout.isStacked && (
              <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.3}>
                {column.heading}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  stackedRow: { gap: spacing.xs, paddingVertical: spacing.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  fill: { flex: 1 },
  name: { fontSize: 16 },
  values: { flexDirection: 'row' },
  value: { alignItems: 'center' },
});
