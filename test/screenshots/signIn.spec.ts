import {expect, test} from '../browser/captureFixtures';
import {goOffline} from '../browser/device';
import {expectHeading} from '../browser/interactions';
import {
  enterCode,
  submitEmail,
  submitPassword,
} from '../browser/onboardingActions';

test.beforeEach(({page}) => page.goto('/'));

test('welcome', async ({page, email, captureState}) => {
  await expectHeading(page, 'Evenday');
  await captureState('welcome', ['small', 'largeText', 'smallLargeText']);

  await submitEmail(page, 'sam@example');
  await captureState('welcomeInvalid');

  await goOffline(page);
  await submitEmail(page, email);
  await expect(page.getByText('internet connection')).toBeVisible();
  await captureState('welcomeOffline');
});

test('expired session', async ({page, launchSignedIn, captureState}) => {
  const {http, tokens} = await launchSignedIn();
  await http.post('/auth/sign-out', {refreshToken: tokens.refreshToken});

  await page.reload();
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await captureState('welcomeExpiredSession');
});

test('code', async ({page, email, captureState}) => {
  await submitEmail(page, email);
  await enterCode(page, '481');
  await captureState('code', ['small', 'largeText']);

  await enterCode(page, '481902');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('codeRefused');

  await page.route('**/auth/code/verify', () => {});
  await enterCode(page, '481903');
  await captureState('codePending');
});

test('password', async ({page, email, captureState}) => {
  await submitPassword(page, email, 'incorrect password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('passwordRefused', ['small', 'largeText']);
});
