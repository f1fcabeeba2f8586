import { inspect } from 'node:util';
import {
  test as base,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';
import { clearTables } from './database';

type Fixtures = { emptyDatabase: void; secondPage: Page };

function collectUncaughtErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', webError => errors.push(inspect(webError.error())));
  return errors;
}

export const test = base.extend<Fixtures>({
  emptyDatabase: [
    async ({}, provide, { config }) => {
      if (!config.metadata.isSeeded) await clearTables();
      await provide();
    },
    { auto: true },
  ],

  async context({ context }, provide) {
    const errors = collectUncaughtErrors(context);
    await provide(context);
    expect(errors, 'uncaught errors').toEqual([]);
  },

  /** Another person's phone: a browser with its own storage. */
  async secondPage({ browser }, provide) {
    const context = await browser.newContext();
    const errors = collectUncaughtErrors(context);
    await provide(await context.newPage());
    await context.close();
    expect(errors, 'uncaught errors in secondPage').toEqual([]);
  },
});
