import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from '../primitives/Text';
import { spacing } from '../tokens/metrics';

export interface FieldProps {
  label?: string;
  /** Shown opposite the label, for example a character count. */
  detail?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above a control, and an inline error beneath it. */
export function Field({ label, detail, error, style, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {label !== undefined && (
        <View style={styles.labelRow}>
          <Text variant="label" color="textSubdued" style={styles.label}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="control" color="textSubdued">
              {detail}
            </Text>
          )}
        </View>
      )}
      {children}
      {error ? (
        <Text variant="caption" color="destructive" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
