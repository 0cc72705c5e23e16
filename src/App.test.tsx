import {screen} from '@testing-library/react-native';

import {createTestAdapters} from '../test/adapters/createTestAdapters';
import {buildPainEntry} from '../test/factories';
import {pressButton} from '../test/interactions';
import {renderApp} from '../test/render';
import {seedDevice} from '../test/store/seedDevice';

async function launchWithFailedRead() {
  const adapters = createTestAdapters();
  await seedDevice(adapters, {
    records: {painEntries: [buildPainEntry({level: 4})]},
  });
  adapters.storage.failOnce('read');
  await renderApp({adapters, isSeeded: false});
}

test('a fresh install opens on Welcome', async () => {
  await renderApp({isSeeded: false});
  expect(
    screen.getByRole('button', {name: 'E-mail me a code'}),
  ).toBeOnTheScreen();
});

test('a failed storage read shows an error instead of an empty diary', async () => {
  await launchWithFailedRead();
  expect(screen.getByText('We couldn’t open your diary')).toBeOnTheScreen();
});

test('Retry after a failed storage read shows the entries', async () => {
  await launchWithFailedRead();
  await pressButton('Retry');
  expect(await screen.findByText('Moderate pain')).toBeOnTheScreen();
});

test('an offline launch shows the sync notice', async () => {
  await renderApp();
  expect(
    screen.getByText(/saved on this phone and will sync later/),
  ).toBeOnTheScreen();
});
