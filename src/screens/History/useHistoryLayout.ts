import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useWindowLayout } from '../../design-system';

export const SIDEBAR_WIDTH = 332;
const MIN_SIDEBAR_WINDOW_WIDTH = 660;

interface HistoryLayout {
  /** True if the segments, the search field and the season card stand beside the list. */
  hasSidebar: boolean;
  /** The width of a full row, without the screen margins. */
  rowWidth: number;
}

export function useHistoryLayout(): HistoryLayout {
  const { width, isLandscape } = useWindowLayout();
  const insets = useSafeAreaInsets();
  const hasSidebar = isLandscape && width >= MIN_SIDEBAR_WINDOW_WIDTH;
  const contentWidth = Math.min(width - insets.left - insets.right, sizes.wideContentWidth);
  const listWidth = hasSidebar ? contentWidth - SIDEBAR_WIDTH : contentWidth;
  return { hasSidebar, rowWidth: listWidth - 2 * spacing.lg };
}
