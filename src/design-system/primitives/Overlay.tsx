import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from './DoubleTapGuard';

type SetOverlay = (overlayId: string, content: ReactElement | null) => void;

const OverlayContext = createContext<SetOverlay | null>(null);

/**
 * Draws the Overlay elements of its subtree above children, and hides what they cover from
 * screen readers. A native Modal would cover toasts and miss keyboard events on Android.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactElement>>(new Map());
  const setOverlay = useCallback<SetOverlay>((overlayId, content) => {
    setOverlays(previousOverlays => {
      const nextOverlays = new Map(previousOverlays);
      if (content) {
        nextOverlays.set(overlayId, content);
      } else {
        nextOverlays.delete(overlayId);
      }
      return nextOverlays;
    });
  }, []);
  const topOverlayId = Array.from(overlays.keys()).pop();

  return (
    <OverlayContext value={setOverlay}>
      <View style={styles.content} collapsable={false} aria-hidden={overlays.size > 0}>
        {children}
      </View>
      {Array.from(overlays, ([overlayId, content], index) => (
        <View
          key={overlayId}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
        >
          {content}
        </View>
      ))}
      <DoubleTapGuard contentKey={topOverlayId} />
    </OverlayContext>
  );
}

/** Renders children in the nearest OverlayHost, where they see that host's React contexts. */
export function Overlay({ children }: { children: ReactElement }): null {
  const setOverlay = useContext(OverlayContext);
  if (!setOverlay) {
    throw new Error('Overlay requires an OverlayHost ancestor');
  }
  const overlayId = useId();
  useLayoutEffect(() => setOverlay(overlayId, children), [setOverlay, overlayId, children]);
  useLayoutEffect(() => () => setOverlay(overlayId, null), [setOverlay, overlayId]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
