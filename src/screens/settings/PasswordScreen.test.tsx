import {screen} from '@testing-library/react-native';

import {pressButton, typeText} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {putPassword} from '../../api/account/accountService';
import {AppError} from '../../utils/errors';
import {PasswordScreen} from './PasswordScreen';

jest.mock('../../api/account/accountService');

async function submitPassword(password: string) {
  const {navigationActions} = await renderScreen(PasswordScreen);
  await typeText('New password', password);
  await pressButton('Save password');
  return navigationActions;
}

it.each([
  ['7 characters', 'a'.repeat(7), 'Use at least 8 characters.'],
  ['4 emoji', '🙂'.repeat(4), 'Use at least 8 characters.'],
  ['129 characters', 'a'.repeat(129), 'Use no more than 128 characters.'],
])('rejects %s inline', async (_description, password, expectedMessage) => {
  await submitPassword(password);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(putPassword).not.toHaveBeenCalled();
});

it.each([8, 128])('saves %i characters and goes back', async length => {
  const password = 'a'.repeat(length);

  expect(await submitPassword(password)).toMatchObject([{type: 'GO_BACK'}]);
  expect(putPassword).toHaveBeenCalledWith(expect.anything(), {password});
});

it('keeps the input after a server error', async () => {
  jest
    .mocked(putPassword)
    .mockRejectedValueOnce(new AppError('server', 'HTTP 500'));

  await submitPassword('quiet river morning');

  expect(screen.getByRole('alert')).toHaveTextContent(/at our end/);
  expect(screen.getByDisplayValue('quiet river morning')).toBeOnTheScreen();
});
