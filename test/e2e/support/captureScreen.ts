import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page, test } from '@playwright/test';
import { sizes } from '../../../src/config/theme';

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY || 'screenshots';
// The last entries are the defaults, which the page is left with.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// These concern a browser's keyboard focus, which a phone does not have.
const BROWSER_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus'];
// The app's controls. The server's pages use HTML elements without a role.
const CONTROL_SELECTOR =
  '#root :is(input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider])';
const IDLE_INTERVAL_MS = 250;
const LAYOUT_TIMEOUT_MS = 2000;
const CAPTURE_TIMEOUT_MS = 30_000;

/** Waits until the DOM stops changing. A running animation ends the wait by timeout. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(
    async ([idleIntervalMs, timeoutMs]) => {
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
      for (let ms = 0; hasChanged && ms < timeoutMs; ms += idleIntervalMs) {
        hasChanged = false;
        await new Promise(resolve => setTimeout(resolve, idleIntervalMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [IDLE_INTERVAL_MS, LAYOUT_TIMEOUT_MS],
  );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    // The app has no frames, so axe needs no second page.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
  );
}

function findUndersizedControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(
            ({ offsetWidth, offsetHeight }) =>
              Math.min(offsetWidth, offsetHeight) < minSize,
          )
          .map(
            ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? innerText}: ${offsetWidth}x${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}

/**
 * Saves `<name>-<scheme>-<width>.png` for each scheme and viewport, runs axe and
 * measures the touch targets. `target` is scrolled into view at each size.
 */
export async function captureScreen(
  page: Page,
  name: string,
  target?: Locator,
): Promise<void> {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  // A sheet that is resized while it opens stops at its old position.
  await waitForLayout(page);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      // A sheet can start to follow the resize only after the first idle interval.
      await waitForLayout(page);
      await waitForLayout(page);
      await target?.evaluate(element =>
        element.scrollIntoView({ container: 'nearest' }),
      );
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      expect.soft(await findUndersizedControls(page), fileName).toEqual([]);
    }
    const violations = await findAccessibilityViolations(page);
    expect.soft(violations, `axe on ${name}, ${colorScheme}`).toEqual([]);
  }
}
