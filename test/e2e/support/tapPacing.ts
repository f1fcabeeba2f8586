import type { Page } from '@playwright/test';
import {
  DOUBLE_TAP_INTERVAL_MS,
  DOUBLE_TAP_RADIUS,
} from '../../../src/components/ui/ignoreDoubleTap';

/**
 * Covers each clicked point for the double-tap interval. Playwright waits for a
 * covered control, so the app never takes two steps of a test for a double tap.
 */
export async function preventDoubleTaps(page: Page): Promise<void> {
  await page.addInitScript(
    ([intervalMs, radius]) => {
      window.addEventListener(
        'click',
        ({ clientX, clientY }) => {
          const cover = document.createElement('div');
          cover.style.cssText = `position: fixed; z-index: 9999; padding: ${radius}px;
            left: ${clientX - radius}px; top: ${clientY - radius}px`;
          document.documentElement.append(cover);
          // Unlike a timer, an animation also ends under Playwright's fake clock.
          cover.animate(null, intervalMs).finished.then(() => cover.remove());
        },
        { capture: true },
      );
    },
    [DOUBLE_TAP_INTERVAL_MS, DOUBLE_TAP_RADIUS],
  );
}
