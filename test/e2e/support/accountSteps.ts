import type { Page } from '@playwright/test';
import { pressButton } from './newReport';

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openAccountTab(page: Page) {
  return page.getByRole('tab', { name: 'Account' }).click();
}

export async function openEmailSignIn(page: Page, email: string) {
  await pressButton(page, 'Sign in or sign up');
  await page.getByRole('radio', { name: 'Email' }).click();
  await fillField(page, 'Email address', email);
}
