import type { Page } from '@playwright/test';
import { PASSWORD } from './api';
import { pressButton } from './steps';

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function openAccountTab(page: Page) {
  return page.getByRole('tab', { name: 'Account' }).click();
}

async function enterEmail(page: Page, email: string) {
  await page.getByRole('radio', { name: 'Email' }).click();
  await fillField(page, 'Email address', email);
}

export async function openEmailSignIn(page: Page, email: string) {
  await pressButton(page, 'Sign in or sign up');
  await enterEmail(page, email);
}

/** Starts on the Sign in screen. */
export async function submitEmailSignIn(page: Page, email: string) {
  await enterEmail(page, email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');
}
