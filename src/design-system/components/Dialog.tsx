import type { ReactElement } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { Scrim } from '../primitives/Scrim';
import { Text } from '../primitives/Text';
import { durationsMs, spacing } from '../tokens/metrics';
import { Button, type ButtonVariant } from './Button';
import { Card } from './Card';

interface DialogOption<Value> {
  value: Value;
  label: string;
  /** Defaults to primary for the first option and to secondary for the others. */
  variant?: ButtonVariant;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** The first option has the testID dialog-confirm, the second dialog-alternative. */
  options: DialogOption<Value>[];
  cancelLabel?: string;
}

interface DialogProps<Value> extends DialogRequest<Value> {
  /** Receives null if the user cancels. */
  onClose(value: Value | null): void;
}

export function Dialog<Value>({
  title,
  message,
  options,
  cancelLabel = 'Cancel',
  onClose,
}: DialogProps<Value>): ReactElement {
  const progress = useEntranceProgress(durationsMs.entrance);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.94, 1] });
  useAnnouncement(title);

  return (
    <SafeAreaView style={styles.container} onAccessibilityEscape={() => onClose(null)}>
      <Scrim opacity={progress} onDismiss={() => onClose(null)} />
      <Animated.View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { opacity: progress, transform: [{ scale }] }]}
      >
        <Card background="background" style={styles.card}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSubdued">{message}</Text>}
            <View style={styles.actions}>
              {options.map((option, index) => (
                <Button
                  key={option.label}
                  label={option.label}
                  variant={option.variant ?? (index === 0 ? 'primary' : 'secondary')}
                  testID={index === 0 ? 'dialog-confirm' : 'dialog-alternative'}
                  onPress={() => onClose(option.value)}
                />
              ))}
              <Button
                label={cancelLabel}
                variant="secondary"
                testID="dialog-cancel"
                onPress={() => onClose(null)}
              />
            </View>
          </ScrollView>
        </Card>
      </Animated.View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: { width: '100%', maxWidth: 400, flexShrink: 1 },
  card: { flexShrink: 1 },
  content: { padding: 20, gap: spacing.sm },
  actions: { marginTop: spacing.sm, gap: spacing.md },
});
