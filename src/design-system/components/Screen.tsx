import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '../primitives/FormScrollView';
import { createThemedStyles } from '../themes/createThemedStyles';
import { sizes, spacing } from '../tokens/metrics';

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** False for a screen without fields, which must not shrink for the keyboard of a sheet. */
  isKeyboardAvoided?: boolean;
  /** The content is centred and at most this wide. */
  maxWidth?: number | '100%';
  /** Overrides the content's 16-point padding and 12-point gap. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The root of a screen. It keeps its content inside the safe area and above the keyboard. */
export function Screen({
  header,
  footer,
  isScrollable = false,
  isKeyboardAvoided = true,
  maxWidth = sizes.contentWidth,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const columnStyle = [styles.column, { maxWidth }];
  return (
    <KeyboardAvoidingView
      enabled={isKeyboardAvoided}
      behavior="padding"
      // The keyboard covers the bottom inset, so that padding needs no room of its own.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      <View
        style={[
          styles.fill,
          { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom },
        ]}
      >
        {isScrollable ? (
          <FormScrollView contentContainerStyle={[columnStyle, styles.scrollContent, contentStyle]}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[columnStyle, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={[columnStyle, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', padding: spacing.lg, gap: spacing.md },
  scrollContent: { flexGrow: 1 },
  footer: { paddingTop: spacing.sm },
}));
