import type {Sharing} from '../../src/types/adapters';
import {showSystemDialog} from './systemUi';

export const browserSharing: Sharing = {
  async shareText(text) {
    await showSystemDialog({
      title: 'Share sheet',
      message: text,
      buttonLabels: ['Close'],
    });
  },
  async shareFile({fileName, mimeType, content}) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: mimeType}));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  async deleteSharedFiles() {},
};
