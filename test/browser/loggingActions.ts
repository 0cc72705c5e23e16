import {expect, type Page} from '@playwright/test';

import {tapButton} from './interactions';

export async function logActivity(page: Page, name: string): Promise<void> {
  await tapButton(page, 'Log activity');
  await page.getByRole('radio', {name}).tap();
  await tapButton(page, 'Save');
  await expect(page.getByText('Activity logged')).toBeVisible();
}

export async function submitPain(page: Page, level: number): Promise<void> {
  await tapButton(page, 'Log pain');
  await page.getByRole('textbox', {name: 'Pain level'}).fill(String(level));
  await tapButton(page, 'Save');
}

export async function logPain(page: Page, level: number): Promise<void> {
  await submitPain(page, level);
  await expect(page.getByText('Pain logged')).toBeVisible();
}
