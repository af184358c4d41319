import type { ViewStyle } from 'react-native';
import { createThemedStyles } from '../themes/createThemedStyles';
import type { ColorName } from '../tokens/colors';
import { sizes } from '../tokens/metrics';

interface SelectionStyle {
  /** The border and background of the control. */
  surfaceStyle: ViewStyle;
  /** The colour of its text and icon. */
  foreground: ColorName;
}

/** Returns the appearance of an outlined control whose colours invert while isSelected is true. */
export function useSelectionStyle(isSelected: boolean): SelectionStyle {
  const styles = useStyles();
  return isSelected
    ? { surfaceStyle: styles.selected, foreground: 'background' }
    : { surfaceStyle: styles.unselected, foreground: 'text' };
}

const useStyles = createThemedStyles(colors => ({
  selected: { borderWidth: sizes.border, borderColor: colors.text, backgroundColor: colors.text },
  unselected: {
    borderWidth: sizes.border,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
