import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { OffsetShadow } from '../primitives/OffsetShadow';
import { RaisedTouchable } from '../primitives/RaisedTouchable';
import { useTheme } from '../themes/ThemeProvider';
import type { ColorName } from '../tokens/colors';
import { radii, sizes } from '../tokens/metrics';

interface CardProps {
  background?: ColorName;
  /** Positions the card. */
  style?: StyleProp<ViewStyle>;
  /**
   * Lays out the card's children. A card has no padding of its own. Add flexGrow: 0 if the parent
   * does not stretch the card: Yoga would otherwise grow it to all of the available height.
   */
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

function useSurfaceStyle({
  background = 'surface',
  contentStyle,
}: CardProps): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [
    styles.surface,
    { backgroundColor: colors[background], borderColor: colors.outline },
    contentStyle,
  ];
}

/** An outlined surface with an offset shadow. */
export function Card(props: CardProps): ReactElement {
  return (
    <View style={props.style} testID={props.testID}>
      <OffsetShadow borderRadius={radii.md} />
      <View style={useSurfaceStyle(props)}>{props.children}</View>
    </View>
  );
}

interface PressableCardProps extends CardProps {
  onPress(): void;
}

/** A Card that is one large button. Its text is its accessible name. */
export function PressableCard(props: PressableCardProps): ReactElement {
  return (
    <RaisedTouchable
      aria-label={undefined}
      borderRadius={radii.md}
      style={props.style}
      surfaceStyle={useSurfaceStyle(props)}
      testID={props.testID}
      onPress={props.onPress}
    >
      {props.children}
    </RaisedTouchable>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexGrow: 1,
    flexShrink: 1,
    borderWidth: sizes.border,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
