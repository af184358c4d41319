import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, Text, useTheme, type ColorName } from '../../design-system';
import type { Outcome } from '../../domain/season/results';

const OUTCOME_STYLES: Record<Outcome, { letter: string; background: ColorName }> = {
  won: { letter: 'W', background: 'positiveOnScorePanel' },
  drawn: { letter: 'D', background: 'onScorePanelSubdued' },
  lost: { letter: 'L', background: 'negativeOnScorePanel' },
};

/** A W, D or L, which a screen reader announces as the whole word. */
export function FormBadge({ outcome, size }: { outcome: Outcome; size: number }): ReactElement {
  const { colors } = useTheme();
  const { letter, background } = OUTCOME_STYLES[outcome];
  return (
    <View
      role="img"
      aria-label={outcome}
      style={[styles.badge, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text
        variant="number"
        color="onHighlight"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.6 }}
      >
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.xs },
});
