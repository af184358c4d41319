import {
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, PanResponder, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  durationsMs,
  Icon,
  spacing,
  Text,
  Touchable,
  useReducedMotion,
} from '../design-system';
import { clampNumber } from '../domain/shared/clampNumber';

const DELETE_BUTTON_WIDTH = 88;
const SWIPE_THRESHOLD = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** State that the rows of one list share. */
export interface SwipeState {
  openRowId: string | null;
  setOpenRowId(rowId: string | null): void;
  /** Pass its negation as the list's scrollEnabled: iOS scrolls while a row is being swiped. */
  isSwiping: boolean;
  setIsSwiping(isSwiping: boolean): void;
}

export function useSwipeState(): SwipeState {
  const [openRowId, setOpenRowId] = useState<string | null>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return useMemo(
    () => ({ openRowId, setOpenRowId, isSwiping, setIsSwiping }),
    [openRowId, isSwiping],
  );
}

interface SwipeableRowProps {
  /** Identifies the record, so that a recycled row does not inherit an open state. */
  rowId: string;
  swipeState: SwipeState;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Called by the Delete button and the accessibility action. The caller asks for confirmation. */
  onDelete(): void;
  /** Lays out children. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A list row that reveals Delete when it is swiped left. */
export function SwipeableRow({
  rowId,
  swipeState,
  label,
  onPress,
  onDelete,
  style,
  testID,
  children,
}: SwipeableRowProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { openRowId, setOpenRowId, isSwiping, setIsSwiping } = swipeState;
  const isOpen = openRowId === rowId;
  const [translateX] = useState(() => new Animated.Value(0));
  const currentX = useRef(0);

  useLayoutEffect(() => {
    currentX.current = 0;
    translateX.setValue(0);
  }, [rowId, translateX]);

  useEffect(() => {
    const toValue = isOpen ? -DELETE_BUTTON_WIDTH : 0;
    if (currentX.current !== toValue && !(isOpen && isSwiping)) {
      currentX.current = toValue;
      const duration = isMotionReduced ? 0 : durationsMs.press;
      Animated.timing(translateX, { toValue, duration, useNativeDriver: true }).start();
    }
  }, [rowId, isOpen, isSwiping, isMotionReduced, translateX]);

  const panResponder = useMemo(() => {
    let startX = 0;
    function endSwipe(): void {
      setOpenRowId(currentX.current < -DELETE_BUTTON_WIDTH / 2 ? rowId : null);
      setIsSwiping(false);
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) =>
        Math.abs(dx) > SWIPE_THRESHOLD && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant() {
        startX = currentX.current;
        setOpenRowId(rowId);
        setIsSwiping(true);
      },
      onPanResponderMove(_event, { dx }) {
        currentX.current = clampNumber(startX + dx, -DELETE_BUTTON_WIDTH, 0);
        translateX.setValue(currentX.current);
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: endSwipe,
      onPanResponderTerminate: endSwipe,
    });
  }, [rowId, setOpenRowId, setIsSwiping, translateX]);

  function requestDelete(): void {
    setOpenRowId(null);
    onDelete();
  }

  return (
    <View style={styles.container} {...panResponder.panHandlers}>
      {isOpen && (
        <Touchable
          aria-label="Delete"
          testID="row-delete"
          style={styles.deleteButton}
          onPress={requestDelete}
        >
          <Icon name="delete" color="onDestructive" />
          <Text variant="control" color="onDestructive">
            Delete
          </Text>
        </Touchable>
      )}
      <Animated.View style={[styles.content, { transform: [{ translateX }] }]}>
        <Touchable
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          testID={testID}
          style={style}
          pressedStyle={styles.pressedContent}
          onAccessibilityAction={requestDelete}
          onPress={isOpen ? () => setOpenRowId(null) : onPress}
        >
          {children}
        </Touchable>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { overflow: 'hidden' },
  content: { backgroundColor: colors.surface },
  pressedContent: { backgroundColor: colors.surfaceMuted },
  deleteButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.destructive,
  },
}));
