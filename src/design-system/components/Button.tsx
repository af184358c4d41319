import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { RaisedTouchable } from '../primitives/RaisedTouchable';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useTheme } from '../themes/ThemeProvider';
import type { ColorName } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary', isRaised: true },
  highlight: { background: 'highlight', foreground: 'onHighlight', isRaised: true },
  destructive: { background: 'destructive', foreground: 'onDestructive', isRaised: true },
  secondary: { background: 'surface', foreground: 'text', isRaised: false },
  secondaryDestructive: { background: 'surface', foreground: 'destructive', isRaised: false },
} satisfies Record<string, { background: ColorName; foreground: ColorName; isRaised: boolean }>;

export type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground, isRaised } = VARIANTS[variant];
  const touchableProps = {
    'aria-label': label,
    'aria-busy': isBusy,
    isDisabled,
    onPress: isBusy ? undefined : onPress,
    testID,
  };
  const surfaceStyle = [
    styles.surface,
    styles[size],
    { backgroundColor: colors[background], borderColor: colors.outline },
  ];
  const content = (
    <>
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} color={foreground} size={size === 'small' ? 18 : 22} />}
      <Text
        variant="button"
        color={foreground}
        align="center"
        style={[styles.label, size === 'large' && styles.largeLabel]}
      >
        {label}
      </Text>
    </>
  );

  return isRaised ? (
    <RaisedTouchable
      {...touchableProps}
      borderRadius={radii.sm}
      style={style}
      surfaceStyle={surfaceStyle}
    >
      {content}
    </RaisedTouchable>
  ) : (
    <Touchable {...touchableProps} style={[surfaceStyle, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderRadius: radii.sm,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  medium: { minHeight: 52, paddingHorizontal: spacing.lg },
  large: { minHeight: 60, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
  largeLabel: { fontSize: 24 },
});
