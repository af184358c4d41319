import { toBlob } from 'html-to-image';
import type { ViewCapture } from '../../src/services/types';
import type { BrowserFiles } from './browserFiles';

export function createBrowserCapture(files: BrowserFiles): ViewCapture {
  return {
    async capturePng(view, { fileName, widthPx, heightPx }) {
      // In react-native-web the ref of a View is its DOM element.
      const element = view as unknown as HTMLElement;
      const blob = await toBlob(element, {
        canvasWidth: widthPx,
        canvasHeight: heightPx,
        pixelRatio: 1,
      });
      if (!blob) {
        throw new Error(`toBlob returned null for "${fileName}"`);
      }
      await files.writeBlob(fileName, blob);
    },
  };
}
