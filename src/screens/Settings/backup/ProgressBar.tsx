import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, Text, useTheme } from '../../../design-system';
import type { Progress } from '../../../state/backupActions';

interface ProgressBarProps {
  label: string;
  /** Null while the amount of work is unknown. */
  progress: Progress | null;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = progress?.totalCount
    ? Math.floor((progress.completedCount / progress.totalCount) * 100)
    : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <View style={styles.labelRow}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        {progress ? (
          <Text variant="number">{`${percentage}%`}</Text>
        ) : (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <Text variant="caption" color="textSubdued">
        Keep Chalkwhistle open until this finishes.
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { gap: spacing.sm, paddingVertical: spacing.sm },
  labelRow: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  track: {
    height: 18,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.primary },
}));
