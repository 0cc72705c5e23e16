import {expect, type Page} from '@playwright/test';
import dayjs from 'dayjs';

import {openTab, tapButton} from './interactions';
import {logPain} from './loggingActions';

/** Opens the Settings tab, then the row named `rowName` if there is one. */
export async function openSettings(
  page: Page,
  rowName?: string | RegExp,
): Promise<void> {
  await openTab(page, 'Settings');
  if (rowName) {
    await tapButton(page, rowName);
  }
}

export async function addReminder(page: Page, time: string): Promise<void> {
  await openSettings(page, 'Add a reminder');
  await tapButton(page, /tap for an exact time/);
  await page.getByLabel('Reminder time').fill(time);
  await tapButton(page, 'Save');
}

export async function confirmDeletion(page: Page): Promise<void> {
  await tapButton(page, 'Continue to delete');
  await page
    .getByRole('textbox', {name: 'Type DELETE to confirm'})
    .fill('DELETE');
  await tapButton(page, 'Delete my account');
}

/** Logs pain on a device whose clock is a day ahead of the server's, which refuses the entry. */
export async function logRefusedEntry(page: Page): Promise<void> {
  await page.clock.setSystemTime(dayjs().add(1, 'day').toDate());
  await logPain(page, 6);
  await expect(page.getByText('1 change could not be synced')).toBeVisible();
}
