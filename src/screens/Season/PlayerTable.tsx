import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, ListGroup, spacing, Text, Touchable } from '../../design-system';
import { sortPlayerStats, type PlayerStats, type StatName } from '../../domain/season/playerStats';
import { PlayerStatsRow } from './PlayerStatsRow';
import { getDisplayedValue, STAT_COLUMNS, useTableLayout } from './statColumns';

/** Season totals per player. A column heading sorts by that column. */
export function PlayerTable({ playerStats }: { playerStats: PlayerStats[] }): ReactElement {
  const styles = useStyles();
  const layout = useTableLayout();
  const [sortedStatName, setSortedStatName] = useState<StatName>('playedMs');
  const hasLongValues = playerStats.some(stats => getDisplayedValue(stats, 'playedMs') > 9_999);

  return (
    <ListGroup>
      <View role="radiogroup" aria-label="Sort players by" style={styles.headings}>
        {STAT_COLUMNS.map(column => {
          const isSorted = column.statName === sortedStatName;
          return (
            <Touchable
              key={column.statName}
              role="radio"
              aria-label={`Sort by ${column.unit}s`}
              aria-checked={isSorted}
              style={[
                styles.heading,
                isSorted && styles.sortedHeading,
                layout.getColumnStyle(column),
              ]}
              onPress={() => setSortedStatName(column.statName)}
            >
              <Text
                variant="control"
                color={isSorted ? 'text' : 'textSubdued'}
                align="center"
                maxFontSizeMultiplier={layout.isStacked ? 1.3 : 1}
              >
                {column.heading}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {sortPlayerStats(playerStats, sortedStatName).map(stats => (
        <PlayerStatsRow
          key={stats.player.id}
          stats={stats}
          sortedStatName={sortedStatName}
          layout={layout}
          valueFontSize={hasLongValues && !layout.isStacked ? 14 : 19}
        />
      ))}
    </ListGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  headings: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    backgroundColor: colors.surfaceMuted,
  },
  heading: {
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderBottomWidth: spacing.xs,
    borderColor: colors.surfaceMuted,
  },
  sortedHeading: { borderColor: colors.primary },
}));
