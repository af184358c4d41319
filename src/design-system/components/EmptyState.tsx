import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import { useTheme } from '../themes/ThemeProvider';
import { spacing } from '../tokens/metrics';
import { Card } from './Card';

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  /** A picture above the title. Use either this or icon. */
  illustration?: ReactNode;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills its parent. Render it inside a scroll view, so that large text stays reachable. */
export function EmptyState({
  title,
  message,
  illustration,
  icon,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <Card background="highlight" style={styles.iconCard} contentStyle={styles.iconCardContent}>
          <Icon name={icon} size={40} color="onHighlight" />
        </Card>
      )}
      <View style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSubdued" align="center" style={styles.message}>
          {message}
        </Text>
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** A spinner with a visible label. It fills its parent. */
export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text color="textSubdued" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  iconCard: { marginBottom: spacing.xs, transform: [{ rotate: '-4deg' }] },
  iconCardContent: { flexGrow: 0, padding: spacing.lg },
  texts: { width: '100%', maxWidth: 400, gap: spacing.sm },
  message: { maxWidth: 320, alignSelf: 'center' },
  actions: { width: '100%', maxWidth: 280, gap: spacing.md },
});
