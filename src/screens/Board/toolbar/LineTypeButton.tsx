import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { LINE_TYPE_LABELS, LineSample } from '../../../components/board';
import {
  createThemedStyles,
  radii,
  sizes,
  Text,
  Touchable,
  useTheme,
} from '../../../design-system';
import type { LineType } from '../../../domain/board/schema';

interface LineTypeButtonProps {
  lineType: LineType;
  /** If defined, the button is one of the choices. Otherwise it opens them. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function LineTypeButton({
  lineType,
  isSelected,
  style,
  onPress,
}: LineTypeButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const label = LINE_TYPE_LABELS[lineType];
  const isChoice = isSelected !== undefined;
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-label={isChoice ? label : `Line type: ${label}`}
      aria-checked={isSelected}
      style={[styles.button, isSelected && styles.selectedButton, style]}
      onPress={onPress}
    >
      <LineSample lineType={lineType} color={colors[color]} width={isChoice ? 48 : 36} />
      <Text variant="control" color={color} maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.border,
    borderColor: colors.divider,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  selectedButton: { borderColor: colors.text, backgroundColor: colors.text },
  label: { fontSize: 11 },
}));
