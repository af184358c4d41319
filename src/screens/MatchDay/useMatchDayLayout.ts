import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useWindowLayout } from '../../design-system';

/** In the scoreboard arrangement, the clock's share of the safe area's width and its maximum. */
const CLOCK_COLUMN_WIDTH_RATIO = 0.45;
const CLOCK_COLUMN_MAX_WIDTH = 320;
/** The screen margin, gap, border and padding around a score in the scoreboard arrangement. */
const TEAM_COLUMN_INSET = 56;
const DIGIT_WIDTH_EM = 0.53;

export interface MatchDayLayout {
  /**
   * stacked: scoreboard, timeline and clock from top to bottom (portrait).
   * scoreboard: the clock between both teams, with the timeline in a sheet (phone in landscape).
   * split: scoreboard and clock beside the timeline (tablet in landscape).
   */
  arrangement: 'stacked' | 'scoreboard' | 'split';
  /** The screen margin and the gap between its parts. */
  gap: number;
  nameFontSize: number;
  scoreFontSize: number;
  clockFontSize: number;
  /** The height of the + and − buttons, and the least height of Start and Reset. */
  buttonHeight: number;
  /** Defined only for the scoreboard arrangement. */
  clockColumnWidth?: number;
}

/** Returns the arrangement and sizes that fill the safe area and fit highestScore. */
export function useMatchDayLayout(highestScore: number): MatchDayLayout {
  const window = useWindowLayout();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom - sizes.header;

  if (window.isTablet) {
    return {
      arrangement: window.isLandscape ? 'split' : 'stacked',
      gap: spacing.lg,
      nameFontSize: 28,
      scoreFontSize: window.isLandscape ? Math.min(width * 0.22, height * 0.32) : height * 0.24,
      clockFontSize: Math.min(width * 0.2, height * 0.18),
      buttonHeight: height < 640 ? 60 : 76,
    };
  }
  if (window.isLandscape) {
    const clockColumnWidth = Math.min(CLOCK_COLUMN_MAX_WIDTH, width * CLOCK_COLUMN_WIDTH_RATIO);
    const scoreDigitCount = String(highestScore).length;
    const scoreWidth = (width - clockColumnWidth) / 2 - TEAM_COLUMN_INSET;
    return {
      arrangement: 'scoreboard',
      gap: spacing.sm,
      nameFontSize: Math.min(20, width * 0.029),
      scoreFontSize: Math.min(scoreWidth / (DIGIT_WIDTH_EM * scoreDigitCount), height - 120),
      clockFontSize: Math.min(clockColumnWidth * 0.37, height - 180),
      buttonHeight: 48,
      clockColumnWidth,
    };
  }
  const isCompact = height < 620;
  return {
    arrangement: 'stacked',
    gap: isCompact ? spacing.sm : spacing.md,
    nameFontSize: isCompact ? 18 : 20,
    scoreFontSize: Math.min(width * 0.33, (height - 270) * 0.33),
    // Large text widens the status badge, which must stay beside the clock.
    clockFontSize: width * (window.fontScale > 1 ? 0.17 : 0.2),
    buttonHeight: isCompact ? sizes.touchTarget : 60,
  };
}
