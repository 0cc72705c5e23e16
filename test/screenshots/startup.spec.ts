import {METADATA_KEY} from '../../src/store/persistence/storageKeys';
import {expect, test} from '../browser/captureFixtures';
import {goOffline, goOnline} from '../browser/device';
import {expectHeading, tapButton} from '../browser/interactions';
import {enterCode, submitEmail} from '../browser/onboardingActions';
import {blockStorageReads} from '../browser/storageFaults';

test('launch', async ({page, launchSignedIn, captureState}) => {
  await blockStorageReads(page, METADATA_KEY);
  await launchSignedIn();
  await expect(page.getByText('Opening your diary')).toBeVisible();
  await captureState('launch');
});

test('load error', async ({page, launchSignedIn, captureState}) => {
  await launchSignedIn({demoDiary: 'day3'});
  await expectHeading(page, 'Today');
  await goOffline(page);
  await page.evaluate(async () => {
    const {storage} = window.previewAdapters;
    const keys = await storage.getAllKeys();
    await storage.setMany(
      Object.fromEntries(keys.map(key => [key, '{"trunc'])),
    );
  });
  await page.reload();
  await expectHeading(page, 'We couldn’t open your diary');
  await captureState('loadError', ['small']);

  await tapButton(page, 'Still not opening?');
  await captureState('resetConfirmation');
});

test('first download', async ({
  page,
  createAccount,
  email,
  readCode,
  captureState,
}) => {
  await createAccount({demoDiary: 'day3'});
  await page.route('**/sync?*', () => {});
  await page.goto('/');
  await submitEmail(page, email);
  await enterCode(page, await readCode());
  await expectHeading(page, 'Getting your diary ready');
  await captureState('firstDownload');

  await goOffline(page);
  await expectHeading(page, 'Connect to fetch your diary');
  await captureState('firstDownloadOffline');

  await page.route('**/sync?*', route => route.fulfill({status: 500}));
  await goOnline(page);
  await page.reload();
  await expectHeading(page, 'We couldn’t fetch your diary');
  await captureState('firstDownloadError');
});
