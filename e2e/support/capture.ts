import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { PHONE_VIEWPORT } from './environment';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const MAX_FRAME_COUNT = 4;

const width = Number(process.env.SCREENSHOT_WIDTH || PHONE_VIEWPORT.width);
const widthSuffix = width === PHONE_VIEWPORT.width ? '' : `-${width}`;

export const FONT_SCALE = Number(process.env.SCREENSHOT_FONT_SCALE || 1);
const fontScaleSuffix = FONT_SCALE === 1 ? '' : `-x${FONT_SCALE}`;

export const SCREENSHOT_VIEWPORT = {
  width,
  height: Math.round((width * PHONE_VIEWPORT.height) / PHONE_VIEWPORT.width),
};

/** Returns the first frame that repeats, or frame MAX_FRAME_COUNT of an endless animation. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let frame = await page.screenshot({ animations: 'disabled' });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // These rules concern the preview's HTML document and keyboard scrolling, not the phone app.
    .disableRules(['document-title', 'meta-viewport', 'scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** Writes screenshots/<name>-dark.png and -light.png. SCREENSHOT_AXE=1 also checks each with axe. */
export async function captureScreenshots(page: Page, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    const fileName = `${name}${widthSuffix}${fontScaleSuffix}-${colorScheme}.png`;
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('[data-map-rendering]:visible')).toHaveCount(0, { timeout: 30_000 });
    await writeFile(join(OUTPUT_DIRECTORY, fileName), await takeStableScreenshot(page));
    if (process.env.SCREENSHOT_AXE) {
      expect.soft(await listAccessibilityViolations(page), `violations in ${fileName}`).toEqual([]);
    }
  }
}
