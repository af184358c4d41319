import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../tokens/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  /** The accessible name. Pass undefined only if the control's own text is its name. */
  'aria-label': string | undefined;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default pressed feedback, which is reduced opacity. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: at least 44 points square, named, with pressed and disabled states. */
export function Touchable({
  isDisabled = false,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
