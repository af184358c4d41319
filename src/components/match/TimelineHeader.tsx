import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionLabel, spacing } from '../../design-system';

/** The heading of a timeline. children are its actions, at the right edge. */
export function TimelineHeader({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <SectionLabel numberOfLines={1} style={styles.label}>
        Timeline
      </SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  label: { flex: 1 },
});
