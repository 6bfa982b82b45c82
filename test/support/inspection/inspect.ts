// ─── Test support: checking a screen, and saving its pictures ────────────────

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { SCREENSHOT_FOLDER } from '../folders';
import { layoutFaults } from './layoutFaults';
import { takeLook, type LookName } from './looks';

const PICTURED: LookName[] = ['light', 'dark', 'desktop', 'large'];

const softly = expect.configure({ soft: true });

async function seriousViolations(page: Page) {
  // axe cannot see through gradients; the palettes have a contrast test of their own.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude('[aria-hidden="true"]')
    .disableRules('color-contrast')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/**
 * Checks the screen with axe, and its layout in each of `looks`.
 * With SCREENSHOTS set it adds the usual four, and saves a picture of each.
 */
export async function inspect(page: Page, name: string, looks: LookName[] = []) {
  // A sheet is a dialog only between fading in and fading out.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  softly(await seriousViolations(page), name).toEqual([]);

  const taken = process.env.SCREENSHOTS ? [...new Set([...PICTURED, ...looks])] : looks;
  for (const look of taken) {
    await takeLook(page, look);
    await softly.poll(() => page.evaluate(layoutFaults), `${name}, ${look}`).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${SCREENSHOT_FOLDER}/${name}-${look}.png` });
  }
  if (taken.length > 0) await takeLook(page, 'light');
}
