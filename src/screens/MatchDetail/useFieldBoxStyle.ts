import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../design-system';

interface FieldState {
  error?: string;
  isFocused?: boolean;
}

/** Returns the outline of a TextField, for a control of another kind in the same row. */
export function useFieldBoxStyle({ error, isFocused }: FieldState): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, isFocused && styles.focusedBox, error !== undefined && styles.invalidBox];
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: sizes.border,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.destructive },
}));
