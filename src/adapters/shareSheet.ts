import Share from 'react-native-share';
import type { ShareSheet } from '../services/types';
import { getCacheUri } from './cacheDirectory';

export const shareSheet: ShareSheet = {
  async shareFiles({ fileNames, mimeType, title }) {
    const uris = fileNames.map(getCacheUri);
    const result = await Share.open({
      // On Android, urls sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
      ...(uris.length === 1 ? { url: uris[0] } : { urls: uris }),
      type: mimeType,
      title,
      subject: title,
      failOnCancel: false,
    });
    // On Android, success is also false if the receiving app sets no activity result.
    return result.success ? 'shared' : 'cancelled';
  },
};
