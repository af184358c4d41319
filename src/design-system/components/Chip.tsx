import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSelectionStyle } from '../hooks/useSelectionStyle';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { radii, spacing } from '../tokens/metrics';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Drawn before the label, for example a team colour. */
  leading?: ReactNode;
  /** A radio or checkbox chip reports isSelected as its checked state. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDisabled?: boolean;
  /** The accessible name, if label alone is unclear. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Chip({
  label,
  icon,
  leading,
  role = 'button',
  isSelected = false,
  accessibleName = label,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const { surfaceStyle, foreground } = useSelectionStyle(isSelected);
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, surfaceStyle]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={foreground} />}
        <Text variant="control" color={foreground} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
