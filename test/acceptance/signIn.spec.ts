import {goOffline, goOnline} from '../browser/device';
import {expect, test} from '../browser/fixtures';
import {expectHeading, tapButton} from '../browser/interactions';
import {
  enterCode,
  submitEmail,
  submitPassword,
} from '../browser/onboardingActions';

const PASSWORD = 'correct horse battery';

test.beforeEach(({page}) => page.goto('/'));

test('a wrong code is refused inline, and the mailed one still works', async ({
  page,
  email,
  readCode,
}) => {
  await submitEmail(page, email);
  const code = await readCode();

  await enterCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('isn’t right');

  await enterCode(page, code);
  await expectHeading(page, 'Is Evenday for you?');
});

test('a resent code signs in', async ({page, email, readCode}) => {
  await submitEmail(page, email);
  await expectHeading(page, 'Check your e-mail');
  await readCode();
  await page.clock.fastForward('00:30');

  await tapButton(page, 'Send a new code');
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await enterCode(page, await readCode());

  await expectHeading(page, 'Is Evenday for you?');
});

test('a mistyped address can be changed', async ({page, email, readCode}) => {
  await submitEmail(page, `typo.${email}`);

  await tapButton(page, 'Change address');
  await submitEmail(page, email);
  await enterCode(page, await readCode());

  await expectHeading(page, 'Is Evenday for you?');
});

test('a password signs in', async ({page, email, createAccount}) => {
  const {http} = await createAccount();
  await http.put('/account/password', {password: PASSWORD});

  await submitPassword(page, email, PASSWORD);

  await expectHeading(page, 'Today');
});

test('a wrong password is refused inline', async ({page, email}) => {
  await submitPassword(page, email, PASSWORD);

  await expect(page.getByRole('alert')).toContainText('don’t match');
});

test('a code request fails inline while offline and succeeds on retry', async ({
  page,
  email,
}) => {
  await goOffline(page);
  await submitEmail(page, email);
  await expect(page.getByRole('alert')).toContainText('internet connection');

  await goOnline(page);
  await tapButton(page, 'E-mail me a code');

  await expectHeading(page, 'Check your e-mail');
});

test('a revoked session returns to Welcome with a notice', async ({
  page,
  email,
  launchSignedIn,
}) => {
  const {http, tokens} = await launchSignedIn();
  await http.post('/auth/sign-out', {refreshToken: tokens.refreshToken});

  await page.reload();

  await expect(page.getByText('Please sign in again')).toBeVisible();
  await expect(page.getByLabel('E-mail address')).toHaveValue(email);
});
