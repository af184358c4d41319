import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  Icon,
  radii,
  sizes,
  spacing,
  Text,
  useAnnouncement,
} from '../../../design-system';

interface OutcomeProps {
  title: string;
  message: string;
  isError?: boolean;
}

/** The result of a backup or a restore. It is announced, because it replaces content in place. */
export function Outcome({ title, message, isError = false }: OutcomeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.outcome}>
      <View style={[styles.badge, isError && styles.errorBadge]}>
        <Icon
          name={isError ? 'warning' : 'confirm'}
          color={isError ? 'onDestructive' : 'onPrimary'}
          size={26}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="rowTitle">{title}</Text>
        <Text color="textSubdued">{message}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outcome: { flexDirection: 'row', gap: spacing.md },
  badge: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.primary,
  },
  errorBadge: { backgroundColor: colors.destructive },
  texts: { flex: 1 },
}));
