import type { TextStyle } from 'react-native';

/** The space above and below the digits of Barlow Condensed that is removed, per font size. */
const TOP_TRIM_EM = 0.22;
const BOTTOM_TRIM_EM = 0.12;

/**
 * Returns a text style whose layout height fits the digits. Negative margins do this without the
 * clipping of a small lineHeight; pointerEvents keeps the overflow from taking a neighbour's taps.
 */
export function createLargeNumberStyle(fontSize: number): TextStyle {
  return {
    fontSize,
    marginTop: -fontSize * TOP_TRIM_EM,
    marginBottom: -fontSize * BOTTOM_TRIM_EM,
    pointerEvents: 'none',
  };
}
