import type { ViewStyle } from 'react-native';
import { useWindowLayout } from '../../design-system';
import { getWholeMinutes } from '../../domain/lineup/getWholeMinutes';
import type { PlayerStats, StatName } from '../../domain/season/playerStats';

/** In points at the default text size. A narrower window has no room for a name beside the totals. */
const MIN_INLINE_WINDOW_WIDTH = 360;
const MIN_WIDE_WINDOW_WIDTH = 600;

interface StatColumn {
  statName: StatName;
  heading: string;
  unit: string;
  width: number;
}

export const STAT_COLUMNS: StatColumn[] = [
  { statName: 'appearances', heading: 'Apps', unit: 'appearance', width: 44 },
  { statName: 'playedMs', heading: 'Mins', unit: 'minute', width: 52 },
  { statName: 'goals', heading: 'Goals', unit: 'goal', width: 46 },
  { statName: 'assists', heading: 'Assists', unit: 'assist', width: 56 },
];

export interface TableLayout {
  /** True if a player's totals are beneath the name, each with its heading. */
  isStacked: boolean;
  getColumnStyle(column: StatColumn): Pick<ViewStyle, 'width'>;
}

export function useTableLayout(): TableLayout {
  const { width: windowWidth, fontScale } = useWindowLayout();
  const isStacked = windowWidth / fontScale < MIN_INLINE_WINDOW_WIDTH;
  const widthFactor = windowWidth >= MIN_WIDE_WINDOW_WIDTH ? 1.8 : 1;
  return {
    isStacked,
    getColumnStyle: ({ width }) => ({ width: isStacked ? '25%' : width * widthFactor }),
  };
}

export function getDisplayedValue(stats: PlayerStats, statName: StatName): number {
  return statName === 'playedMs' ? getWholeMinutes(stats.playedMs) : stats[statName];
}
