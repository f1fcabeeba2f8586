import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function confirmDialog(page: Page, name: string): Promise<void> {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export function showList(page: Page): Promise<void> {
  return page.getByRole('radio', { name: 'List' }).click();
}
