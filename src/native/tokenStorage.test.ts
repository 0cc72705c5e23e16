import {clearService, getItem, setItem} from 'react-native-sensitive-info';

import {tokenStorage} from './tokenStorage';

jest.mock('react-native-sensitive-info', () => ({
  clearService: jest.fn(),
  getItem: jest.fn(),
  setItem: jest.fn(),
}));

const TOKENS = {accessToken: 'access', refreshToken: 'refresh'};
const EXPECTED_OPTIONS = {service: 'app.evenday', accessControl: 'none'};

it('writes both tokens as one item that needs no biometric prompt', async () => {
  await tokenStorage.writeTokens(TOKENS);

  expect(jest.mocked(setItem).mock.calls).toEqual([
    ['sessionTokens', JSON.stringify(TOKENS), EXPECTED_OPTIONS],
  ]);
});

it('parses the stored item', async () => {
  (getItem as jest.Mock).mockResolvedValue({value: JSON.stringify(TOKENS)});

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
  expect(getItem).toHaveBeenCalledWith('sessionTokens', EXPECTED_OPTIONS);
});

it('returns null when no item is stored', async () => {
  jest.mocked(getItem).mockResolvedValue(null);

  expect(await tokenStorage.readTokens()).toBeNull();
});

it('does not report a keychain failure as a missing session', async () => {
  jest.mocked(getItem).mockRejectedValue(new Error('keychain unavailable'));

  await expect(tokenStorage.readTokens()).rejects.toThrow(
    'keychain unavailable',
  );
});

it('clears every item of the service', async () => {
  await tokenStorage.clearTokens();

  expect(clearService).toHaveBeenCalledWith(EXPECTED_OPTIONS);
});
