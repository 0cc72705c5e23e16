import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/interactions';
import {renderScreen} from '../../../test/render';
import {FirstDownloadScreen} from './FirstDownloadScreen';

test('asks for a connection while offline', async () => {
  await renderScreen(FirstDownloadScreen);

  expect(screen.getByText('Connect to fetch your diary')).toBeOnTheScreen();
});

test('reports a failed sign-out', async () => {
  const {adapters} = await renderScreen(FirstDownloadScreen);
  adapters.storage.failOnce('write');

  await pressButton('Sign out');

  expect(screen.getByRole('alert')).toHaveTextContent(/on this phone/);
});
