import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { LINE_TYPE_LABELS, LineSample } from '../../../components/board';
import { radii, Text, Touchable, useSelectionStyle, useTheme } from '../../../design-system';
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
  const { colors } = useTheme();
  const label = LINE_TYPE_LABELS[lineType];
  const isChoice = isSelected !== undefined;
  const { surfaceStyle, foreground } = useSelectionStyle(isSelected === true);
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-label={isChoice ? label : `Line type: ${label}`}
      aria-checked={isSelected}
      style={[styles.button, surfaceStyle, style]}
      onPress={onPress}
    >
      <LineSample lineType={lineType} color={colors[foreground]} width={isChoice ? 48 : 36} />
      <Text variant="control" color={foreground} maxFontSizeMultiplier={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
  label: { fontSize: 11 },
});
