import { toBlob } from 'html-to-image';
import type { ViewCapture } from '../../src/services/types';
import type { BrowserFiles } from './browserFiles';

/** What React Native styles compile to. Copying every computed property blocks the page for 200 ms. */
const STYLE_PROPERTIES = `
  display position top right bottom left z-index box-sizing width height min-width min-height
  max-width max-height margin padding gap overflow flex flex-direction flex-wrap align-items
  align-self justify-content border-width border-style border-color border-radius background-color
  opacity transform transform-origin color direction font-family font-size font-variant-numeric
  line-height letter-spacing text-align text-transform text-overflow white-space overflow-wrap
  -webkit-box-orient -webkit-line-clamp`
  .trim()
  .split(/\s+/);

export function createBrowserCapture(files: BrowserFiles): ViewCapture {
  return {
    async capturePng(view, { fileName, widthPx, heightPx }) {
      // In react-native-web the ref of a View is its DOM element.
      const element = view as unknown as HTMLElement;
      const blob = await toBlob(element, {
        canvasWidth: widthPx,
        canvasHeight: heightPx,
        pixelRatio: 1,
        includeStyleProperties: STYLE_PROPERTIES,
      });
      if (!blob) {
        throw new Error(`toBlob returned null for "${fileName}"`);
      }
      await files.writeBlob(fileName, blob);
    },
  };
}
