import {Platform} from 'react-native';

import {resolveApiUrl} from './apiUrl';

afterEach(() => jest.restoreAllMocks());

describe('resolveApiUrl', () => {
  it.each([
    ['ios', 'http://localhost:8000'],
    ['android', 'http://10.0.2.2:8000'],
  ] as const)('defaults a debug build on %s to %s', (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(resolveApiUrl(undefined, true)).toBe(expectedUrl);
  });

  it('accepts an HTTP URL in a debug build', () => {
    expect(resolveApiUrl('http://192.0.2.1:8000', true)).toBe(
      'http://192.0.2.1:8000',
    );
  });

  it('removes surrounding whitespace and a trailing slash', () => {
    expect(resolveApiUrl(' https://api.example.com/ ', false)).toBe(
      'https://api.example.com',
    );
  });

  it.each([undefined, '', 'http://api.example.com', 'api.example.com'])(
    'rejects %p in a release build',
    configuredUrl => {
      expect(() => resolveApiUrl(configuredUrl, false)).toThrow(
        'EVENDAY_API_URL must be an https:// URL',
      );
    },
  );
});
