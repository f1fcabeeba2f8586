import type { Page } from '@playwright/test';
import {
  DEVICE_STORAGE_KEY,
  type DeviceState,
  SECURE_KEY_PREFIX,
} from '../../../dev/preview/deviceState';
import type { Account } from './api';
import { preventDoubleTaps } from './tapPacing';
import { getUrls } from './urls';

type LaunchOptions = {
  /** Without it, the app opens as a guest. */
  account?: Account;
  device?: Partial<DeviceState>;
  /** Opens on onboarding. */
  isFirstLaunch?: boolean;
  allowsDoubleTaps?: boolean;
};

function buildStorageEntries({
  account,
  device,
  isFirstLaunch,
}: LaunchOptions) {
  const apiPort = Number(new URL(getUrls().api).port);
  const disclaimerAcceptedAt = new Date().toISOString();
  return Object.entries({
    [DEVICE_STORAGE_KEY]: { state: { apiPort, ...device }, version: 0 },
    ...(!isFirstLaunch && {
      'dawuro.preferences': { state: { disclaimerAcceptedAt }, version: 1 },
    }),
    ...(account && {
      [`${SECURE_KEY_PREFIX}dawuro.session`]: {
        state: { session: account },
        version: 1,
      },
    }),
  });
}

function waitForLaunch(page: Page): Promise<void> {
  return page.locator('#splash').waitFor({ state: 'detached' });
}

export async function openApp(
  page: Page,
  options: LaunchOptions = {},
): Promise<void> {
  await page.addInitScript(entries => {
    // The script runs again on each restart, which must keep the app's storage.
    if (localStorage.length > 0) return;
    for (const [key, value] of entries) {
      localStorage.setItem(key, JSON.stringify(value));
    }
  }, buildStorageEntries(options));
  if (!options.allowsDoubleTaps) await preventDoubleTaps(page);
  await page.goto(getUrls().app);
  await waitForLaunch(page);
}

/** A cold start. Storage, files and the device's state are kept. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await waitForLaunch(page);
}

/** Opens a route of src/navigation/types.ts without tapping the way there. */
export async function openScreen(
  page: Page,
  name: string,
  params?: object,
): Promise<void> {
  await page.evaluate(
    payload => window.previewNavigation.dispatch({ type: 'NAVIGATE', payload }),
    { name, params },
  );
}

export function getDevice(page: Page): Promise<DeviceState> {
  return page.evaluate(() => window.previewDevice.getState());
}

export async function setDevice(
  page: Page,
  changes: Partial<DeviceState>,
): Promise<void> {
  await page.evaluate(state => window.previewDevice.setState(state), changes);
}

/** Cuts the app off from the API. Its own bundle and files still load. */
export async function setAirplaneMode(
  page: Page,
  isEnabled: boolean,
): Promise<void> {
  const apiPattern = `${getUrls().api}/**`;
  if (isEnabled) {
    await page.route(apiPattern, route => route.abort('internetdisconnected'));
  } else {
    await page.unroute(apiPattern);
  }
  await setDevice(page, { isOnline: !isEnabled });
}
