import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useWindowLayout } from '../../design-system';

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
}

/** Returns the arrangement and sizes that fill the safe area beneath the header. */
export function useMatchDayLayout(): MatchDayLayout {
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
      clockFontSize: Math.min(width * 0.16, height * 0.18),
      buttonHeight: height < 640 ? 56 : 76,
    };
  }
  if (window.isLandscape) {
    return {
      arrangement: 'scoreboard',
      gap: spacing.sm,
      nameFontSize: 20,
      scoreFontSize: Math.min(width * 0.24, height - 124),
      clockFontSize: Math.min(width * 0.13, height * 0.32),
      buttonHeight: 48,
    };
  }
  const isCompact = height < 620;
  return {
    arrangement: 'stacked',
    gap: isCompact ? spacing.sm : spacing.md,
    nameFontSize: isCompact ? 18 : 20,
    scoreFontSize: Math.min(width * 0.33, (height - 300) * 0.33),
    clockFontSize: width * 0.2,
    buttonHeight: isCompact ? sizes.touchTarget : 56,
  };
}
