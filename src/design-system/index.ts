export { Badge } from './components/Badge';
export { Button } from './components/Button';
export { Card, PressableCard } from './components/Card';
export { Chip } from './components/Chip';
export {
  DialogProvider,
  DISCARD_CHANGES_REQUEST,
  useChoice,
  useConfirmation,
} from './components/DialogProvider';
export { EmptyState, LoadingState } from './components/EmptyState';
export { Field } from './components/Field';
export { Header } from './components/Header';
export { IconButton } from './components/IconButton';
export { ListGroup } from './components/ListGroup';
export { CheckMark, ListRow } from './components/ListRow';
export { Notice } from './components/Notice';
export { SaveButton } from './components/SaveButton';
export { Screen } from './components/Screen';
export { SectionLabel } from './components/SectionLabel';
export { SegmentedControl, type Segment } from './components/SegmentedControl';
export { Sheet } from './components/Sheet';
export { NumberField, TextField } from './components/TextField';
export { hideToast, showToast, ToastHost } from './components/Toast';
export { useAnnouncement } from './hooks/useAnnouncement';
export { useEntranceProgress } from './hooks/useEntranceProgress';
export { useFieldBoxStyle } from './hooks/useFieldBoxStyle';
export { useIsKeyboardVisible } from './hooks/useIsKeyboardVisible';
export { ReducedMotionProvider, useReducedMotion } from './hooks/useReducedMotion';
export { useSelectionStyle } from './hooks/useSelectionStyle';
export { useWindowLayout } from './hooks/useWindowLayout';
export { Icon } from './primitives/Icon';
export type { IconName } from './primitives/icons';
export { DoubleTapGuard } from './primitives/DoubleTapGuard';
export { FormScrollView } from './primitives/FormScrollView';
export { OverlayHost } from './primitives/Overlay';
export { Text, type TextProps } from './primitives/Text';
export { Touchable } from './primitives/Touchable';
export { createThemedStyles } from './themes/createThemedStyles';
export { ThemeProvider, useTheme } from './themes/ThemeProvider';
export {
  cardColors,
  pitchColors,
  strokeColors,
  teamAccentColors,
  teamColors,
  type ColorName,
} from './tokens/colors';
export { durationsMs, radii, sizes, spacing } from './tokens/metrics';
export { fontFamilies, typography } from './tokens/typography';
