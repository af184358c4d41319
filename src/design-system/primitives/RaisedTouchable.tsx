import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { durationsMs, sizes } from '../tokens/metrics';
import { OffsetShadow } from './OffsetShadow';
import { Touchable, type TouchableProps } from './Touchable';

interface RaisedTouchableProps extends Omit<TouchableProps, 'children' | 'pressedStyle'> {
  borderRadius: number;
  /** Styles the visible surface; style positions the whole control. */
  surfaceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control that sinks into its offset shadow while it is pressed. */
export function RaisedTouchable({
  borderRadius,
  surfaceStyle,
  children,
  ...touchableProps
}: RaisedTouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(0));

  function animateOffset(toValue: number): void {
    const duration = isMotionReduced ? 0 : durationsMs.press;
    Animated.timing(offset, { toValue, duration, useNativeDriver: true }).start();
  }

  return (
    <Touchable
      pressedStyle={null}
      onPressIn={() => animateOffset(sizes.shadowOffset)}
      onPressOut={() => animateOffset(0)}
      {...touchableProps}
    >
      {!touchableProps.isDisabled && <OffsetShadow borderRadius={borderRadius} />}
      <Animated.View
        style={[
          styles.surface,
          surfaceStyle,
          { borderRadius, transform: [{ translateX: offset }, { translateY: offset }] },
        ]}
      >
        {children}
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ surface: { flexGrow: 1 } });
