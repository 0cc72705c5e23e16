import {screen} from '@testing-library/react-native';

import {pressButton, typeText} from '../../../test/interactions';
import {advanceTime, renderScreen} from '../../../test/render';
import {buildSignInResponse} from '../../../test/signInResponse';
import {requestCode, verifyCode} from '../../api/auth/authService';
import {selectUser} from '../../store/account/selectors';
import {AppError} from '../../utils/errors';
import {CodeSignInScreen} from './CodeSignInScreen';

jest.mock('../../api/auth/authService');

const email = 'sam@example.com';
const CODE_LABEL = '6-digit code';
const COOLDOWN_MS = 30_000;

function renderCodeSignIn() {
  jest.mocked(verifyCode).mockResolvedValue(buildSignInResponse());
  return renderScreen(CodeSignInScreen, {isSeeded: false, params: {email}});
}

function getCodeInput() {
  return screen.getByLabelText(CODE_LABEL);
}

function getResendButton() {
  return screen.getByRole('button', {name: 'Send a new code'});
}

function enterCode(text: string) {
  return typeText(CODE_LABEL, text);
}

test('requests one-time-code autofill', async () => {
  await renderCodeSignIn();

  expect(getCodeInput()).toHaveProp('autoComplete', 'one-time-code');
});

test('signs in as soon as "123 456" is pasted', async () => {
  const {store} = await renderCodeSignIn();

  await enterCode('123 456');

  expect(verifyCode).toHaveBeenCalledWith(expect.anything(), {
    email,
    code: '123456',
  });
  expect(selectUser(store.getState())).toMatchObject({email});
});

test('rejects an incomplete code without a request', async () => {
  await renderCodeSignIn();
  await enterCode('12345');

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/all 6 digits/);
  expect(verifyCode).not.toHaveBeenCalled();
});

test.each([
  ['invalidCode', /isn’t right/],
  ['codeExpired', /ask for a new one/],
  ['storage', /screen lock/],
  ['accountDeleted', /account has been deleted/],
  ['offline', /internet connection/],
] as const)(
  'shows the %s error inline and keeps the code',
  async (errorCode, expectedMessage) => {
    await renderCodeSignIn();
    jest
      .mocked(verifyCode)
      .mockRejectedValueOnce(new AppError(errorCode, 'Request failed'));

    await enterCode('123456');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getCodeInput()).toHaveDisplayValue('123456');
  },
);

describe('after a refused code', () => {
  beforeEach(async () => {
    await renderCodeSignIn();
    jest
      .mocked(verifyCode)
      .mockRejectedValueOnce(new AppError('invalidCode', 'Code mismatch'));
    await enterCode('999999');
  });

  test('an edit clears the error', async () => {
    await enterCode('99999');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a seventh digit does not use another attempt', async () => {
    await enterCode('9999991');

    expect(verifyCode).toHaveBeenCalledTimes(1);
  });

  test('a resend requests a new code and clears the field', async () => {
    await advanceTime(COOLDOWN_MS);

    await pressButton('Send a new code');

    expect(requestCode).toHaveBeenCalledWith(expect.anything(), {email});
    expect(getCodeInput()).toHaveDisplayValue('');
  });
});

test('disables resend for 30 seconds after each request', async () => {
  await renderCodeSignIn();
  await advanceTime(COOLDOWN_MS - 1_000);
  expect(getResendButton()).toBeDisabled();

  await advanceTime(1_000);
  await pressButton('Send a new code');

  expect(getResendButton()).toBeDisabled();
  expect(screen.getByText(/again in 30 seconds/)).toBeOnTheScreen();
});

test('counts time in the background towards the cooldown', async () => {
  await renderCodeSignIn();

  jest.setSystemTime(Date.now() + COOLDOWN_MS);
  await advanceTime(1_000);

  expect(getResendButton()).toBeEnabled();
});

test('shows a failed resend and allows a retry', async () => {
  jest
    .mocked(requestCode)
    .mockRejectedValueOnce(new AppError('mailUnavailable', 'SMTP timeout'));
  await renderCodeSignIn();
  await advanceTime(COOLDOWN_MS);

  await pressButton('Send a new code');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t send/);
  expect(getResendButton()).toBeEnabled();
});

test('"Change address" returns to Welcome', async () => {
  const {navigationActions} = await renderCodeSignIn();

  await pressButton('Change address');

  expect(navigationActions).toMatchObject([
    {type: 'POP_TO', payload: {name: 'Welcome'}},
  ]);
});
