import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../dev/stack/configuration';

const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.artifacts', 'screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 430, height: 932 },
];
const HIDE_DEV_PANEL_CSS = '[data-testid="dev-panel"] { display: none !important; }';
const MAX_SETTLE_ATTEMPTS = 8;

export type CaptureOptions = {
  /** Replaces the viewport's height, to show all of a screen that scrolls. */
  height?: number;
};

/** Captures until two screenshots in a row are equal, which means that transitions have ended. */
async function saveSettledScreenshot(page: Page, filePath: string): Promise<void> {
  let previous: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPTS; attempt += 1) {
    const current = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previous?.equals(current)) return;
    previous = current;
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Saves the page in each color scheme and width, and checks each scheme with axe. */
export async function captureState(page: Page, name: string, options: CaptureOptions = {}) {
  const originalViewport = page.viewportSize();
  // A phone has no pointer that hovers.
  await page.mouse.move(0, 0);
  const style = await page.addStyleTag({ content: HIDE_DEV_PANEL_CSS });

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const { width, height } of VIEWPORTS) {
      await page.setViewportSize({ width, height: options.height ?? height });
      const fileName = `${name}-${colorScheme}-${width}.png`;
      await saveSettledScreenshot(page, path.join(SCREENSHOT_DIRECTORY, fileName));
    }
    expect.soft(await listSeriousViolations(page), `axe on ${name}, ${colorScheme}`).toEqual([]);
  }

  await style.evaluate((element) => (element as Element).remove());
  await page.emulateMedia({ colorScheme: 'light' });
  if (originalViewport) await page.setViewportSize(originalViewport);
}
