import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ShirtNumber } from '../../components/squad/ShirtNumber';
import {
  createThemedStyles,
  ListGroup,
  SectionLabel,
  sizes,
  spacing,
  Text,
  Touchable,
  useWindowLayout,
} from '../../design-system';
import { getWholeMinutes } from '../../domain/lineup/getWholeMinutes';
import { sortPlayerStats, type PlayerStats, type StatName } from '../../domain/season/playerStats';
import { formatCount } from '../../domain/text/text';

const COLUMNS: { statName: StatName; heading: string; unit: string; width: number }[] = [
  { statName: 'appearances', heading: 'Apps', unit: 'appearance', width: 44 },
  { statName: 'playedMs', heading: 'Mins', unit: 'minute', width: 52 },
  { statName: 'goals', heading: 'Goals', unit: 'goal', width: 44 },
  { statName: 'assists', heading: 'Assists', unit: 'assist', width: 52 },
];

function getDisplayedValue(stats: PlayerStats, statName: StatName): number {
  return statName === 'playedMs' ? getWholeMinutes(stats.playedMs) : stats[statName];
}

function describeStats(stats: PlayerStats): string {
  const totals = COLUMNS.map(({ statName, unit }) =>
    formatCount(getDisplayedValue(stats, statName), unit),
  );
  return [stats.player.name, ...totals].join(', ');
}

function StatsRow({
  stats,
  sortedStatName,
}: {
  stats: PlayerStats;
  sortedStatName: StatName;
}): ReactElement {
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={describeStats(stats)}
      testID="season-player-row"
      style={styles.row}
    >
      <View style={styles.player}>
        {!isNarrow && <ShirtNumber number={stats.player.number} size={26} />}
        <View style={styles.fill}>
          <Text
            variant="bodyStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {stats.player.name}
          </Text>
          {!stats.isInSquad && (
            <Text variant="caption" color="textSubdued" maxFontSizeMultiplier={1.4}>
              Not in squad
            </Text>
          )}
        </View>
      </View>
      {COLUMNS.map(({ statName, width }) => (
        <Text
          key={statName}
          variant="number"
          color={statName === sortedStatName ? 'text' : 'textSubdued'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.value, { width }]}
        >
          {getDisplayedValue(stats, statName)}
        </Text>
      ))}
    </View>
  );
}

/** Season totals per player. A column heading sorts by that column. */
export function PlayerTable({ playerStats }: { playerStats: PlayerStats[] }): ReactElement {
  const styles = useStyles();
  const [sortedStatName, setSortedStatName] = useState<StatName>('playedMs');
  return (
    <ListGroup>
      <View role="radiogroup" aria-label="Sort players by" style={[styles.row, styles.headerRow]}>
        <SectionLabel maxFontSizeMultiplier={1} style={styles.fill}>
          Player
        </SectionLabel>
        {COLUMNS.map(({ statName, heading, unit, width }) => (
          <Touchable
            key={statName}
            role="radio"
            aria-label={`Sort by ${unit}s`}
            aria-checked={statName === sortedStatName}
            style={[styles.heading, statName === sortedStatName && styles.sortedHeading, { width }]}
            onPress={() => setSortedStatName(statName)}
          >
            <Text
              variant="control"
              color={statName === sortedStatName ? 'text' : 'textSubdued'}
              align="center"
              maxFontSizeMultiplier={1}
            >
              {heading}
            </Text>
          </Touchable>
        ))}
      </View>
      {sortPlayerStats(playerStats, sortedStatName).map(stats => (
        <StatsRow key={stats.player.id} stats={stats} sortedStatName={sortedStatName} />
      ))}
    </ListGroup>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  headerRow: { backgroundColor: colors.surfaceMuted },
  heading: {
    justifyContent: 'center',
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: colors.surfaceMuted,
  },
  sortedHeading: { borderColor: colors.primary },
  player: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  fill: { flex: 1 },
  name: { fontSize: 16 },
  value: { fontSize: 19 },
}));
