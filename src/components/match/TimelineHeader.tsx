import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, SectionLabel, spacing } from '../../design-system';

export const ADD_EVENT_LABEL = 'Add a card or shoot-out';

interface TimelineHeaderProps {
  onAdd(): void;
  /** Further actions, at the right edge. */
  children?: ReactNode;
}

export function TimelineHeader({ onAdd, children }: TimelineHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <SectionLabel numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.label}>
        Timeline
      </SectionLabel>
      <Chip
        label="Add"
        icon="add"
        accessibleName={ADD_EVENT_LABEL}
        testID="timeline-add"
        onPress={onAdd}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
  label: { flex: 1 },
});
