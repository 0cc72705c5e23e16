import {goOffline} from '../browser/device';
import {expect, test} from '../browser/fixtures';
import {tapButton} from '../browser/interactions';
import {openSettings} from '../browser/settingsActions';
import {buildGoal} from '../factories';

test('a goal that is added and reordered offline persists across a restart', async ({
  page,
  launchSignedIn,
}) => {
  await launchSignedIn({records: {goals: [buildGoal({text: 'Goal A'})]}});
  await goOffline(page);
  await openSettings(page, 'Goals');

  await tapButton(page, 'Add a goal');
  await page.getByRole('textbox', {name: 'Your goal'}).fill('Goal B');
  await tapButton(page, 'Save');
  await tapButton(page, 'Reorder');
  await tapButton(page, 'Move up: Goal B');
  await expect(page.getByLabel('Move up: Goal B')).toBeDisabled();
  await page.reload();
  await openSettings(page, 'Goals');

  await expect(page.getByRole('button', {name: /^Goal [AB]/})).toHaveText([
    'Goal B',
    'Goal A',
  ]);
});
