import type { Page } from '@playwright/test';
import { pressButton } from './steps';

export async function completeMediaStep(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'New Report' }).click();
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Next');
}

export async function completeLocationStep(page: Page): Promise<void> {
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Next');
}

export async function completeDetailsStep(
  page: Page,
  title: string,
): Promise<void> {
  await page.getByRole('radio', { name: 'Flooding' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(page, 'Review');
}

/** Drafts a flood with one photo and a GPS location, and stops on Review. */
export async function draftReport(page: Page, title: string): Promise<void> {
  await completeMediaStep(page);
  await completeLocationStep(page);
  await completeDetailsStep(page, title);
}

export async function searchPlace(page: Page, text: string): Promise<void> {
  const name = 'Search a town or neighbourhood';
  await pressButton(page, name);
  await page.getByRole('searchbox', { name }).fill(text);
}
