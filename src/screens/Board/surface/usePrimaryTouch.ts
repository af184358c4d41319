import { useLayoutEffect, useRef, useState } from 'react';
import {
  PanResponder,
  type GestureResponderEvent,
  type GestureResponderHandlers,
  type NativeTouchEvent,
} from 'react-native';
import type { ScreenPoint } from '../../../domain/geometry/projection';

/** Points are relative to the View that has the handlers. */
export interface TouchListeners {
  onStart(point: ScreenPoint): void;
  onMove(point: ScreenPoint): void;
  onEnd(): void;
  /** The system took the touch away. */
  onCancel(): void;
}

interface PrimaryTouch {
  identifier: NativeTouchEvent['identifier'];
  /** The page position of the View. On Android locationX and locationY are unreliable in a move. */
  origin: ScreenPoint;
}

function createPanHandlers(getListeners: () => TouchListeners): GestureResponderHandlers {
  let primaryTouch: PrimaryTouch | null = null;

  /** Returns false if the primary touch is not part of the event. */
  function reportPosition({ nativeEvent }: GestureResponderEvent): boolean {
    const touch = nativeEvent.changedTouches.find(
      ({ identifier }) => identifier === primaryTouch?.identifier,
    );
    if (!primaryTouch || !touch) {
      return false;
    }
    const { origin } = primaryTouch;
    getListeners().onMove({ x: touch.pageX - origin.x, y: touch.pageY - origin.y });
    return true;
  }

  function endPrimaryTouch(event: GestureResponderEvent): void {
    if (reportPosition(event)) {
      primaryTouch = null;
      getListeners().onEnd();
    }
  }

  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant({ nativeEvent: { identifier, pageX, pageY, locationX, locationY } }) {
      primaryTouch = { identifier, origin: { x: pageX - locationX, y: pageY - locationY } };
      getListeners().onStart({ x: locationX, y: locationY });
    },
    onPanResponderMove: reportPosition,
    // End also precedes Terminate, so for the last finger only Release proves that it was lifted.
    onPanResponderEnd(event) {
      if (event.nativeEvent.touches.length > 0) {
        endPrimaryTouch(event);
      }
    },
    onPanResponderRelease(event) {
      // The touch is consumed: it must not also press a sheet that has opened beneath the finger.
      event.preventDefault();
      endPrimaryTouch(event);
    },
    onPanResponderTerminate() {
      primaryTouch = null;
      getListeners().onCancel();
    },
  }).panHandlers;
}

/** Returns handlers, for a box-only View, that report the first finger and ignore the others. */
export function usePrimaryTouch(listeners: TouchListeners): GestureResponderHandlers {
  const listenersRef = useRef(listeners);
  useLayoutEffect(() => {
    listenersRef.current = listeners;
  });
  const [panHandlers] = useState(() => createPanHandlers(() => listenersRef.current));
  return panHandlers;
}
