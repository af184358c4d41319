import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../primitives/Text';
import { useTheme } from '../themes/ThemeProvider';
import type { ColorName } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';

const TONES = {
  neutral: { background: 'surfaceMuted', foreground: 'textSubdued' },
  highlight: { background: 'highlight', foreground: 'onHighlight' },
  destructive: { background: 'destructive', foreground: 'onDestructive' },
  onScorePanel: { background: 'scorePanelMuted', foreground: 'onScorePanel' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONES;
  hasDot?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({
  label,
  tone = 'neutral',
  hasDot = false,
  style,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      <Text variant="label" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.xs,
  },
  dot: { width: 6, height: 6, borderRadius: radii.pill },
  label: { fontSize: 11 },
});
