import {fromByteArray} from 'base64-js';
import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';

import type {Sharing} from '../types/adapters';

/** The cache is private to the app and excluded from backups. */
const SHARED_FILE_DIRECTORY = `${Dirs.CacheDir}/shared`;

async function deleteSharedFiles(): Promise<void> {
  if (await FileSystem.exists(SHARED_FILE_DIRECTORY)) {
    await FileSystem.unlink(SHARED_FILE_DIRECTORY);
  }
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  // Keeps the file: on Android, the receiving app reads it after `open` resolves.
  async shareFile({fileName, mimeType, content}) {
    const filePath = `${SHARED_FILE_DIRECTORY}/${fileName}`;
    // The conversion to an NSString can drop a leading byte order mark.
    const base64Content = fromByteArray(new TextEncoder().encode(content));
    await deleteSharedFiles();
    await FileSystem.mkdir(SHARED_FILE_DIRECTORY);
    await FileSystem.writeFile(filePath, base64Content, 'base64');
    await Share.open({
      url: `file://${filePath}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  deleteSharedFiles,
};
