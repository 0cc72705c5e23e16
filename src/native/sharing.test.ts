import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';

import {sharing} from './sharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {
    exists: jest.fn(async () => false),
    mkdir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const FILE = {
  fileName: 'diary.csv',
  mimeType: 'text/csv',
  content: '\uFEFFå,🙂',
};

it('shares text without treating a cancellation as a failure', async () => {
  await sharing.shareText('Summary');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Summary',
    failOnCancel: false,
  });
});

it('writes a file to the cache as UTF-8 and shares its URL', async () => {
  await sharing.shareFile(FILE);

  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    '/cache/shared/diary.csv',
    '77u/w6Us8J+Zgg==',
    'base64',
  );
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/shared/diary.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it.each([
  ['shareFile', () => sharing.shareFile(FILE)],
  ['deleteSharedFiles', sharing.deleteSharedFiles],
])('%s deletes the previously shared file', async (_name, callMethod) => {
  jest.mocked(FileSystem.exists).mockResolvedValueOnce(true);

  await callMethod();

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/shared');
});

it('does not unlink a missing directory, which would reject', async () => {
  await sharing.deleteSharedFiles();

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});
