import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createThemedStyles } from '../themes/createThemedStyles';
import { useTheme } from '../themes/ThemeProvider';
import { radii, sizes, spacing } from '../tokens/metrics';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Without it the row is plain text. */
  onPress?(): void;
  /** If defined, the row is a checkbox. */
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  testID?: string;
}

/** A row of a ListGroup. */
export function ListRow({
  label,
  description,
  icon,
  trailing,
  onPress,
  isChecked,
  isDestructive = false,
  isDisabled,
  isBusy = false,
  testID,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isDestructive ? 'destructive' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSubdued">
            {description}
          </Text>
        )}
      </View>
      {isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : trailing}
      {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={description === undefined ? label : `${label}, ${description}`}
      aria-checked={isChecked}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      style={styles.row}
      pressedStyle={styles.pressedRow}
      testID={testID}
      onPress={isBusy ? undefined : onPress}
    >
      {content}
    </Touchable>
  );
}

/** The box of a checkbox. The control that contains it provides the role and state. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.checkMark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon name="confirm" size={18} color="onPrimary" />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressedRow: { backgroundColor: colors.surfaceMuted },
  texts: { flex: 1 },
  checkMark: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.sm,
  },
  checkedMark: { backgroundColor: colors.primary },
}));
