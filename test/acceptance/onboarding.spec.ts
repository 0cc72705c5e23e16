import {expect, test} from '../browser/fixtures';
import {expectHeading, tapButton} from '../browser/interactions';
import {
  acceptDisclaimer,
  enterCode,
  submitAnswers,
  submitEmail,
} from '../browser/onboardingActions';
import {confirmDeletion} from '../browser/settingsActions';
import {QUALIFYING_ANSWERS} from '../eligibilityAnswers';

test('Acceptance check 1: eligibility block', async ({
  page,
  email,
  readCode,
}) => {
  async function expectBlocked() {
    await expectHeading(page, /not suitable/);
    await expect(page.getByRole('button')).toHaveText([
      /^Sign out/,
      'Delete account',
    ]);
    await expect(page.getByRole('tab', {name: 'Today'})).toHaveCount(0);
  }
  await page.goto('/');
  await submitEmail(page, email);
  await enterCode(page, await readCode());

  await submitAnswers(page, {
    ...QUALIFYING_ANSWERS,
    'Are you 18 or older?': 'No',
  });
  await expectBlocked();

  await page.reload();
  await expectBlocked();
});

test('a new address completes onboarding and sees "Day 1 of 7" after two entries', async ({
  page,
  email,
  readCode,
}) => {
  await page.goto('/');
  await submitEmail(page, ` ${email.toUpperCase()} `);
  const code = await readCode();
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await submitAnswers(page, QUALIFYING_ANSWERS);
  await acceptDisclaimer(page);
  await tapButton(page, /^Take a short walk each day/);
  await tapButton(page, 'Save');
  await tapButton(page, 'Go to Today');

  await tapButton(page, 'Log activity');
  await page.getByRole('radio', {name: 'Walking'}).tap();
  await tapButton(page, 'Save');
  await tapButton(page, 'Log pain now');
  await page.getByRole('textbox', {name: 'Pain level'}).fill('4');
  await tapButton(page, 'Save');

  await expect(page.getByText('Day 1 of 7')).toBeVisible();
  await expect(page.getByText('Take a short walk each day')).toBeVisible();
});

test('a second device skips Eligibility', async ({
  page,
  browser,
  email,
  readCode,
  launchSignedIn,
}) => {
  const {http} = await launchSignedIn({isOnboarded: false});
  await submitAnswers(page, QUALIFYING_ANSWERS);
  await acceptDisclaimer(page);
  await tapButton(page, 'Skip for now');
  await expect
    .poll(async () => (await http.get('/account')).data.disclaimerAcceptedAt)
    .not.toBeNull();

  const secondDevice = await browser.newPage();
  await secondDevice.goto('/');
  await submitEmail(secondDevice, email);
  await enterCode(secondDevice, await readCode());

  await expectHeading(secondDevice, 'Today');
  await secondDevice.close();
});

test('a user who is not suitable can delete the account', async ({
  page,
  email,
  readCode,
  launchSignedIn,
}) => {
  await launchSignedIn({isOnboarded: false});
  await submitAnswers(page, {'Is your pain related to cancer?': 'Yes'});

  await tapButton(page, 'Delete account');
  await confirmDeletion(page);
  await submitEmail(page, email);
  await enterCode(page, await readCode());

  await expect(page.getByRole('alert')).toContainText('has been deleted');
});
