import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from '../primitives/Icon';
import type { IconName } from '../primitives/icons';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createThemedStyles } from '../themes/createThemedStyles';
import type { ColorName } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';

const TONES = {
  success: { icon: 'success', color: 'positiveOnScorePanel', durationMs: 2000 },
  info: { icon: 'info', color: 'highlight', durationMs: 3000 },
  error: { icon: 'warning', color: 'negativeOnScorePanel', durationMs: 5000 },
} satisfies Record<string, { icon: IconName; color: ColorName; durationMs: number }>;

const ACTION_DURATION_MS = 8000;

interface ToastRequest {
  message: string;
  tone: keyof typeof TONES;
  action?: { label: string; onPress(): void };
}

/** Shows a message beneath the header, replacing the current one. */
export function showToast(request: ToastRequest): void {
  const visibilityTime = request.action ? ACTION_DURATION_MS : TONES[request.tone].durationMs;
  Toast.show({ type: 'message', props: request, visibilityTime });
  AccessibilityInfo.announceForAccessibility(request.message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({ message, tone, action }: ToastRequest): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID="toast"
      style={[styles.toast, tone === 'error' && styles.errorToast, !action && styles.passiveToast]}
    >
      <Icon name={TONES[tone].icon} color={TONES[tone].color} />
      <Text
        variant="bodyStrong"
        color="onScorePanel"
        maxFontSizeMultiplier={1.4}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          aria-label={action.label}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="button" color="highlight">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => (isVisible ? <ToastMessage {...props} /> : null),
};

/** Mount it once, as the last child of the root view. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const topOffset = insets.top + sizes.header + spacing.sm;
  return <Toast config={TOAST_CONFIG} type="message" topOffset={topOffset} swipeable={false} />;
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderColor: colors.onScorePanelSubdued,
    borderRadius: radii.md,
    backgroundColor: colors.scorePanel,
  },
  errorToast: { borderColor: colors.negativeOnScorePanel },
  passiveToast: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md, fontSize: 16 },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
