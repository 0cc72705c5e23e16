import Share from 'react-native-share';

import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));

it('shares text without treating a cancellation as a failure', async () => {
  await sharing.shareText('Summary');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Summary',
    failOnCancel: false,
  });
});

it('shares a file as base64-encoded UTF-8 from internal storage', async () => {
  await sharing.shareFile({
    fileName: 'diary.csv',
    mimeType: 'text/csv',
    content: '\uFEFFå,🙂',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['data:text/csv;base64,77u/w6Us8J+Zgg=='],
    filenames: ['diary.csv'],
    type: 'text/csv',
    useInternalStorage: true,
    failOnCancel: false,
  });
});
