import Share from 'react-native-share';

import type { ShareSheet } from '../share-sheet';
import { getFileUri } from './file-uri';

export const shareSheet: ShareSheet = {
  async shareFile({ path, mimeType }) {
    const result = await Share.open({ url: getFileUri(path), type: mimeType, failOnCancel: false });
    return result.success ? 'completed' : 'dismissed';
  },
};
