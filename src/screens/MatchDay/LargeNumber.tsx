import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, type ColorName } from '../../design-system';

/** The space above and below the digits of Barlow Condensed that is removed, per font size. */
const TOP_TRIM_EM = 0.22;
const BOTTOM_TRIM_EM = 0.12;

interface LargeNumberProps {
  fontSize: number;
  color?: ColorName;
  children: string | number;
}

/**
 * Digits whose layout height fits the glyphs. Negative margins do this without the clipping of a
 * small lineHeight, and pointerEvents keeps the overflow from taking a neighbour's taps.
 */
export function LargeNumber({ fontSize, color, children }: LargeNumberProps): ReactElement {
  const marginTop = -fontSize * TOP_TRIM_EM;
  const marginBottom = -fontSize * BOTTOM_TRIM_EM;
  return (
    <View style={styles.box}>
      <Text
        variant="number"
        color={color}
        maxFontSizeMultiplier={1}
        style={{ fontSize, marginTop, marginBottom }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ box: { pointerEvents: 'none' } });
