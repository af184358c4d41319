import { useWindowLayout } from '../../design-system';

/** In points at the default text size. */
const MIN_WINDOW_WIDTH = 270;

/** Returns true if the text is so large for the window that a name needs the width of its row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowLayout();
  return width / fontScale < MIN_WINDOW_WIDTH;
}
