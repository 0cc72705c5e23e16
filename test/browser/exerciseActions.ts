import type {Page} from '@playwright/test';

import {expectHeading, openTab} from './interactions';

export function getExerciseRow(page: Page, title: string) {
  return page.getByRole('button', {name: new RegExp(`^${title}, \\d+ min`)});
}

export async function openLibrary(page: Page, kind = 'Rehab') {
  await openTab(page, 'Exercises');
  await page.getByRole('radio', {name: kind}).tap();
}

export async function openExercise(page: Page, kind: string, title: string) {
  await openLibrary(page, kind);
  await getExerciseRow(page, title).tap();
  await expectHeading(page, title);
}
