import { useEffect, useRef, useState, type ReactElement, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

/** Room beneath the focused field for its inline error. */
const FIELD_MARGIN = 32;

/** A ScrollView that reveals its focused field when the keyboard shrinks it, which iOS omits. */
export function FormScrollView(props: ScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollY = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (!isKeyboardVisible || !contentRef.current) {
      return;
    }
    // The callback does not run for a field outside this view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const targetY = Math.min(y, y + height + FIELD_MARGIN - viewportHeight);
        if (targetY > scrollY.current) {
          scrollViewRef.current?.scrollTo({ y: targetY });
        }
      },
    );
  }, [isKeyboardVisible, viewportHeight]);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={event => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={event => {
        scrollY.current = event.nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
