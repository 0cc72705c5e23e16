import {fromByteArray} from 'base64-js';
import Share from 'react-native-share';

import type {Sharing} from '../types/adapters';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareFile({fileName, mimeType, content}) {
    const base64Content = fromByteArray(new TextEncoder().encode(content));
    await Share.open({
      // With the singular `url` and `filename`, Android appends a second extension.
      urls: [`data:${mimeType};base64,${base64Content}`],
      filenames: [fileName],
      type: mimeType,
      // The default directory is the external cache, which other apps can read.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
