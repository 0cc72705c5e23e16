import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {buildPainEntry} from '../../../test/factories';
import {pressButton, typeText} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {requestCode} from '../../api/auth/authService';
import {saveRecords} from '../../store/records/thunks';
import {AppError} from '../../utils/errors';
import {WelcomeScreen} from './WelcomeScreen';

jest.mock('../../api/auth/authService');

function renderSignedOut() {
  return renderScreen(WelcomeScreen, {isSeeded: false});
}

async function renderExpiredSession(unsentCount: number) {
  const {adapters, store} = await renderScreen(() => null);
  const painEntries = Array.from({length: unsentCount}, () => buildPainEntry());
  await act(() => store.dispatch(saveRecords({painEntries})));
  await adapters.tokenStorage.clearTokens();
  await screen.unmount();
  await renderScreen(WelcomeScreen, {adapters, isSeeded: false});
}

async function submitEmail(email: string) {
  await typeText('E-mail address', email);
  await pressButton('E-mail me a code');
}

test('shows the purpose and the medical disclaimer', async () => {
  await renderSignedOut();

  expect(screen.getByText(/balance of activity/)).toBeOnTheScreen();
  expect(screen.getByText(/does not replace advice/)).toBeOnTheScreen();
});

test('requests a code for the normalised address and opens CodeSignIn', async () => {
  const {navigationActions} = await renderSignedOut();

  await submitEmail(' Sam@Example.COM ');

  const params = {email: 'sam@example.com'};
  expect(requestCode).toHaveBeenCalledWith(expect.anything(), params);
  expect(navigationActions).toMatchObject([
    {payload: {name: 'CodeSignIn', params}},
  ]);
});

test.each([
  [' ', 'Enter your e-mail address.'],
  ['sam', 'Enter an address like you@example.com.'],
  ['sam@example', 'Enter an address like you@example.com.'],
  ['sam@example,com', 'Enter an address like you@example.com.'],
  ['sam @example.com', 'Enter an address like you@example.com.'],
])(
  'rejects the address %j without a request',
  async (email, expectedMessage) => {
    await renderSignedOut();

    await submitEmail(email);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(requestCode).not.toHaveBeenCalled();
  },
);

test.each([
  ['offline', /internet connection/],
  ['server', /at our end/],
  ['rateLimited', /too many tries/],
  ['mailUnavailable', /couldn’t send the e-mail/],
  ['invalidInput', /Check what you typed/],
] as const)(
  'shows the %s error inline and does not navigate',
  async (errorCode, expectedMessage) => {
    jest
      .mocked(requestCode)
      .mockRejectedValueOnce(new AppError(errorCode, 'Request failed'));
    const {navigationActions} = await renderSignedOut();

    await submitEmail('sam@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(navigationActions).toEqual([]);
  },
);

test('passes the typed address to PasswordSignIn', async () => {
  const {navigationActions} = await renderSignedOut();
  await typeText('E-mail address', 'sam@');

  await pressButton('Use a password');

  expect(navigationActions).toMatchObject([
    {payload: {name: 'PasswordSignIn', params: {email: 'sam@'}}},
  ]);
});

test('collapses the header while the keyboard is open', async () => {
  await renderSignedOut();

  await act(() =>
    DeviceEventEmitter.emit('keyboardDidShow', {endCoordinates: {height: 300}}),
  );
  expect(screen.queryByText(/balance of activity/)).toBeNull();

  await act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText(/balance of activity/)).toBeOnTheScreen();
});

test('explains an expired session and prefills its address', async () => {
  await renderExpiredSession(0);

  expect(screen.getByText(/Your diary is safe/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    'sam@example.com',
  );
});

test('warns that another address removes the unsent changes of an expired session', async () => {
  await renderExpiredSession(3);

  expect(
    screen.getByText(/^3 changes .* another address removes them/),
  ).toBeOnTheScreen();
});
