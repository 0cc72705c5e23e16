import {expect, type Page} from '@playwright/test';

export function tapButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).tap();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', {name}).tap();
}

export function expectHeading(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  return expect(page.getByRole('heading', {name, exact: true})).toBeVisible();
}
