import type {Locator, Page} from '@playwright/test';

import type {AnswersByQuestion} from '../eligibilityAnswers';
import {tapButton} from './interactions';

export function getEmailField(page: Page): Locator {
  return page.getByRole('textbox', {name: 'E-mail address'});
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await getEmailField(page).fill(email);
  await tapButton(page, 'E-mail me a code');
}

/** A complete code submits itself. */
export async function enterCode(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', {name: '6-digit code'}).fill(code);
}

export async function submitPassword(
  page: Page,
  email: string,
  password: string,
): Promise<void> {
  await getEmailField(page).fill(email);
  await tapButton(page, 'Use a password');
  await page.getByLabel('Password', {exact: true}).fill(password);
  await tapButton(page, 'Sign in');
}

export async function submitAnswers(
  page: Page,
  answers: AnswersByQuestion,
): Promise<void> {
  for (const [question, answer] of Object.entries(answers)) {
    await page
      .getByRole('radiogroup', {name: question})
      .getByRole('radio', {name: answer})
      .tap();
  }
  await tapButton(page, 'Continue');
}

export async function acceptDisclaimer(page: Page): Promise<void> {
  await page.getByRole('checkbox', {name: 'I understand'}).tap();
  await tapButton(page, 'Continue');
}
