import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../themes/createThemedStyles';
import { radii, sizes } from '../tokens/metrics';

interface FieldState {
  error?: string | null;
  isFocused?: boolean;
  isLabelHidden?: boolean;
}

/** Returns the outlined box of a form control. */
export function useFieldBoxStyle({
  error,
  isFocused,
  isLabelHidden,
}: FieldState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [
    styles.box,
    isLabelHidden && styles.unlabelledBox,
    isFocused && styles.focusedBox,
    error ? styles.invalidBox : null,
  ];
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  unlabelledBox: { borderColor: colors.divider },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.destructive },
}));
