import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { createThemedStyles } from '../themes/createThemedStyles';
import { radii, sizes, spacing } from '../tokens/metrics';

interface NoticeProps {
  message: string;
  /** An action at the right edge. */
  children?: ReactNode;
}

/** An inline warning that stays until its cause is gone or the user closes it. */
export function Notice({ message, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.notice}>
      <Icon name="warning" />
      <Text variant="caption" role="alert" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.highlightMuted,
  },
  message: { flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.sm },
}));
