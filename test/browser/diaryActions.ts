import type {Page} from '@playwright/test';

import {openTab} from './interactions';

export async function openDiary(page: Page): Promise<void> {
  await openTab(page, 'Diary');
}
