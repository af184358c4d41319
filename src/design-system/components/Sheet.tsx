import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntranceProgress } from '../hooks/useEntranceProgress';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { FormScrollView } from '../primitives/FormScrollView';
import { Overlay } from '../primitives/Overlay';
import { Scrim } from '../primitives/Scrim';
import { Text } from '../primitives/Text';
import { createThemedStyles } from '../themes/createThemedStyles';
import { durationsMs, radii, sizes, spacing } from '../tokens/metrics';
import { DISCARD_CHANGES_REQUEST, useConfirmation } from './DialogProvider';
import { IconButton } from './IconButton';

const ENTRANCE_DISTANCE = 240;

interface SheetProps {
  title: string;
  onClose(): void;
  /** If true, closing asks "Discard changes?" first. */
  hasUnsavedInput?: boolean;
  /** A row of buttons that stays visible while children scroll. Give the main one flex: 1. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. It can be rendered anywhere in a screen. */
export function Sheet(props: SheetProps): ReactElement {
  // KeyboardAvoidingView does not avoid a keyboard that was open before it mounted.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  onClose,
  hasUnsavedInput = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const requestConfirmation = useConfirmation();
  const progress = useEntranceProgress(durationsMs.sheet);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_DISTANCE, 0],
  });
  const { isLandscape, isTablet } = useWindowLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above the keyboard of a phone in landscape there is room for one field and its buttons only.
  const isTitleHidden = isKeyboardVisible && isLandscape && !isTablet;
  const isFooterBelow = Boolean(footer) && !isTitleHidden;
  const paddingBottom = isKeyboardVisible ? 0 : insets.bottom;

  useAnnouncement(title);

  async function requestClose(): Promise<void> {
    if (!hasUnsavedInput || (await requestConfirmation(DISCARD_CHANGES_REQUEST))) {
      onClose();
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        {
          paddingTop: insets.top + spacing.sm,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
      onAccessibilityEscape={requestClose}
    >
      <Scrim opacity={progress} onDismiss={requestClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.panel, { paddingBottom, opacity: progress, transform: [{ translateY }] }]}
      >
        {!isTitleHidden && (
          <View style={styles.header}>
            <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" testID="sheet-close" onPress={requestClose} />
          </View>
        )}
        <View style={[styles.body, isTitleHidden && styles.inlineBody]}>
          <FormScrollView
            bounces={false}
            contentContainerStyle={[styles.content, isFooterBelow && styles.contentAboveFooter]}
          >
            {children}
          </FormScrollView>
          {footer ? (
            <View style={[styles.footer, isTitleHidden && styles.inlineFooter]}>{footer}</View>
          ) : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    width: '100%',
    maxWidth: 620,
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderWidth: sizes.border,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  body: { flexShrink: 1 },
  inlineBody: { flexDirection: 'row' },
  content: { padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  inlineFooter: { width: '45%', alignItems: 'flex-end', paddingLeft: 0, paddingTop: 0 },
}));
