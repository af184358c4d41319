import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { PixelRatio, View } from 'react-native';
import { createThemedStyles, ThemeProvider } from '../../design-system';
import { useServices } from '../../services/ServicesContext';

/** Pixels per design point, on every device. */
const IMAGE_SCALE = 2;

interface CaptureRequest {
  fileName: string;
  /** The image size in design points. The PNG has twice as many pixels. */
  width: number;
  height: number;
  /**
   * Returns content that fills the image, in the light theme. Multiply every design-point length by
   * scale, and pass allowFontScaling={false} to text. The content must not depend on onLayout.
   */
  renderContent(scale: number): ReactNode;
}

/** Resolves once the PNG is in FileStorage, and rejects if the capture fails. */
type CaptureImage = (request: CaptureRequest) => Promise<void>;

interface CaptureJob {
  id: number;
  request: CaptureRequest;
  resolve(): void;
  reject(error: unknown): void;
}

const CaptureContext = createContext<CaptureImage | null>(null);

/** Renders requested images one at a time, hidden behind children, and captures them. */
export function CaptureProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [jobs, setJobs] = useState<CaptureJob[]>([]);
  const nextJobId = useRef(0);

  const captureImage = useCallback<CaptureImage>(async request => {
    const id = nextJobId.current++;
    try {
      await new Promise<void>((resolve, reject) => {
        setJobs(queuedJobs => [...queuedJobs, { id, request, resolve, reject }]);
      });
    } finally {
      setJobs(queuedJobs => queuedJobs.filter(job => job.id !== id));
    }
  }, []);

  return (
    <CaptureContext value={captureImage}>
      {jobs[0] && (
        <ThemeProvider key={jobs[0].id} isDark={false}>
          <CaptureSurface job={jobs[0]} />
        </ThemeProvider>
      )}
      <View style={styles.cover}>{children}</View>
    </CaptureContext>
  );
}

/** Android rescales a view-sized bitmap, so the view is laid out at exactly the target pixels. */
function CaptureSurface({ job }: { job: CaptureJob }): ReactElement {
  const styles = useStyles();
  const { viewCapture } = useServices();
  const viewRef = useRef<View>(null);
  const { fileName, width, height, renderContent } = job.request;
  const scale = IMAGE_SCALE / PixelRatio.get();

  useEffect(() => {
    function captureView(): void {
      if (viewRef.current) {
        const options = {
          fileName,
          widthPx: Math.round(width * IMAGE_SCALE),
          heightPx: Math.round(height * IMAGE_SCALE),
        };
        viewCapture.capturePng(viewRef.current, options).then(job.resolve, job.reject);
      }
    }
    // Layout is complete before effects run; the native views are mounted during the next frame.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(captureView);
    });
    return () => cancelAnimationFrame(frameId);
  }, [job, fileName, width, height, viewCapture]);

  return (
    <View
      ref={viewRef}
      aria-hidden
      collapsable={false}
      style={[styles.surface, { width: width * scale, height: height * scale }]}
    >
      {renderContent(scale)}
    </View>
  );
}

export function useCaptureImage(): CaptureImage {
  const captureImage = useContext(CaptureContext);
  if (!captureImage) {
    throw new Error('useCaptureImage requires a CaptureProvider ancestor');
  }
  return captureImage;
}

const useStyles = createThemedStyles(colors => ({
  cover: { flex: 1, backgroundColor: colors.background },
  surface: {
    position: 'absolute',
    top: 0,
    left: 0,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
