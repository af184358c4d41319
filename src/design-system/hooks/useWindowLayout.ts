import { useWindowDimensions } from 'react-native';

interface WindowLayout {
  width: number;
  height: number;
  fontScale: number;
  isLandscape: boolean;
  isTablet: boolean;
  /** True for a phone in landscape and for the smallest phones in portrait. */
  isShort: boolean;
  /** True for the smallest phones in portrait. */
  isNarrow: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isLandscape: width > height,
    isTablet: Math.min(width, height) >= 600,
    isShort: height < 640,
    isNarrow: width < 360,
  };
}
