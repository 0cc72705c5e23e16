import type {Page} from '@playwright/test';

export async function openDiary(page: Page): Promise<void> {
  await page.getByRole('tab', {name: 'Diary'}).tap();
}
