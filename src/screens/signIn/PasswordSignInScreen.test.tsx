import {screen} from '@testing-library/react-native';

import {pressButton, typeText} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {buildSignInResponse} from '../../../test/signInResponse';
import {requestCode, verifyPassword} from '../../api/auth/authService';
import {selectUser} from '../../store/account/selectors';
import {AppError} from '../../utils/errors';
import {PasswordSignInScreen} from './PasswordSignInScreen';

jest.mock('../../api/auth/authService');

const email = 'sam@example.com';
const password = ' Spaces Matter ';

function renderPasswordSignIn(params = {email}) {
  return renderScreen(PasswordSignInScreen, {isSeeded: false, params});
}

function getPasswordInput() {
  return screen.getByLabelText('Password');
}

async function submitPassword() {
  await typeText('Password', password);
  await pressButton('Sign in');
}

test('signs in with the password exactly as typed', async () => {
  jest.mocked(verifyPassword).mockResolvedValueOnce(buildSignInResponse());
  const {store} = await renderPasswordSignIn();

  await submitPassword();

  expect(verifyPassword).toHaveBeenCalledWith(expect.anything(), {
    email,
    password,
  });
  expect(selectUser(store.getState())).toMatchObject({email});
});

test('requires the address and the password', async () => {
  await renderPasswordSignIn({email: ''});

  await pressButton('Sign in');

  expect(screen.getByText('Enter your e-mail address.')).toBeOnTheScreen();
  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  expect(verifyPassword).not.toHaveBeenCalled();
});

test.each([
  ['invalidCredentials', /don’t match/],
  ['storage', /screen lock/],
  ['accountDeleted', /account has been deleted/],
  ['rateLimited', /too many tries/],
] as const)(
  'shows the %s error inline and keeps the password',
  async (errorCode, expectedMessage) => {
    jest
      .mocked(verifyPassword)
      .mockRejectedValueOnce(new AppError(errorCode, 'Request failed'));
    await renderPasswordSignIn();

    await submitPassword();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getPasswordInput()).toHaveProp('value', password);
  },
);

test('toggles the visibility of the password', async () => {
  await renderPasswordSignIn();

  await pressButton('Show password');
  expect(getPasswordInput()).toHaveProp('secureTextEntry', false);

  await pressButton('Hide password');
  expect(getPasswordInput()).toHaveProp('secureTextEntry', true);
});

test('a forgotten password leads to a sign-in by code', async () => {
  const {navigationActions} = await renderPasswordSignIn();

  await pressButton('E-mail me a code');

  expect(requestCode).toHaveBeenCalledWith(expect.anything(), {email});
  expect(navigationActions).toMatchObject([
    {payload: {name: 'CodeSignIn', params: {email}}},
  ]);
});

test('a code request validates only the address', async () => {
  await renderPasswordSignIn({email: ''});

  await pressButton('E-mail me a code');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter your e-mail address.',
  );
  expect(requestCode).not.toHaveBeenCalled();
});
