import { expect } from '@playwright/test';
import { listSeriousAxeViolations } from './app';

const MIN_TOUCH_TARGET = 48;
// A switch is excluded because its whole row is the target.
const CONTROL_SELECTOR =
  'a, button, textarea, input:not([role=switch]), [role=link], [role=radio], [role=checkbox], [role=tab]';

function listUndersizedControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_TARGET,
    );
}

/** Waits for readyLocator, then checks the touch targets, and runs axe in both colour schemes. */
export async function expectAccessibleScreen(readyLocator) {
  const page = readyLocator.page();
  await expect(readyLocator.first()).toBeVisible();
  expect.soft(await listUndersizedControls(page), `targets at ${readyLocator}`).toEqual([]);
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    // The contrast is wrong during a transition.
    await page.waitForFunction(() =>
      document.getAnimations().every(({ playState }) => playState !== 'running'),
    );
    expect
      .soft(await listSeriousAxeViolations(page), `${colorScheme} at ${readyLocator}`)
      .toEqual([]);
  }
}
