import { moveFile } from '@dr.pogodin/react-native-fs';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapture } from '../services/types';
import { getCachePath } from './cacheDirectory';
import { fileStorage } from './fileStorage';

export const viewCapture: ViewCapture = {
  async capturePng(view, { fileName, widthPx, heightPx }) {
    const temporaryUri = await captureRef(view, {
      format: 'png',
      width: widthPx,
      height: heightPx,
      sizeUnit: 'px',
    });
    try {
      // On iOS, moveFile rejects if the destination exists.
      await fileStorage.remove(fileName);
      await moveFile(temporaryUri, getCachePath(fileName));
    } catch (error) {
      releaseCapture(temporaryUri);
      throw error;
    }
  },
};
