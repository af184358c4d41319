import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useWindowLayout } from '../../design-system';

export const SIDEBAR_WIDTH = 332;
const MIN_WIDE_WINDOW_WIDTH = 660;

interface HistoryLayout {
  /** True if the controls fit beside the list or beside each other. */
  isWide: boolean;
  /** The width between the screen margins. */
  contentWidth: number;
}

export function useHistoryLayout(): HistoryLayout {
  const { width, isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const columnWidth = Math.min(width - insets.left - insets.right, sizes.wideContentWidth);
  return {
    isWide: isLandscape && width >= MIN_WIDE_WINDOW_WIDTH,
    contentWidth: columnWidth - 2 * spacing.lg,
  };
}
