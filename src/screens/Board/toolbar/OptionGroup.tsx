import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../design-system';

interface OptionGroupProps {
  isVertical: boolean;
  children: ReactNode;
}

/** Holds the options of a mode. As a row its height is fixed, so the pitch never jumps. */
export function OptionGroup({ isVertical, children }: OptionGroupProps): ReactElement {
  return (
    <ScrollView
      horizontal={!isVertical}
      bounces={false}
      showsHorizontalScrollIndicator={false}
      style={isVertical ? undefined : styles.row}
      contentContainerStyle={[styles.content, !isVertical && styles.rowContent]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The targets are larger than their swatches, so they may extend into the screen margin.
  row: { flexGrow: 0, height: sizes.touchTarget, marginHorizontal: -spacing.xs },
  content: { flexGrow: 1, justifyContent: 'center', rowGap: spacing.xs },
  rowContent: { alignItems: 'center' },
});
