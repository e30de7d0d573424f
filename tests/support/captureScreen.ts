import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test, type Page } from '@playwright/test';
import { resolveProjectPath } from '@/scripts/paths';
import { expectAccessible } from './accessibility';
import { scaleText } from './scaleText';

type CaptureOptions = {
  /** Extends the viewport so that scrollable content is fully visible. */
  fullHeight?: boolean;
};

const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_STABILITY_ATTEMPTS = 8;
const STABILITY_INTERVAL_MS = 100;
const MAX_VIEWPORT_HEIGHT = 4000;
const TIMEOUT_PER_CAPTURE_MS = 15_000;

/** Waits until two consecutive screenshots are equal, and returns the last. */
async function waitForStableFrame(page: Page) {
  await page.evaluate(() => document.fonts.ready);
  let frame = await page.screenshot();
  for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt += 1) {
    const previousFrame = frame;
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    frame = await page.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

/** Adds the largest scroll overflow to the viewport; returns its undo function. */
async function extendViewport(page: Page) {
  const { width, height, overflow } = await page.evaluate(() => {
    const overflows = [...document.querySelectorAll('div')]
      .filter((element) =>
        /auto|scroll/.test(getComputedStyle(element).overflowY),
      )
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return {
      width: innerWidth,
      height: innerHeight,
      overflow: Math.max(0, ...overflows),
    };
  });
  await page.setViewportSize({
    width,
    height: Math.min(height + overflow, MAX_VIEWPORT_HEIGHT),
  });
  return () => page.setViewportSize({ width, height });
}

/**
 * Writes the current screen to screens/<variant>/<name>-{light,dark}.png. In
 * the `@a11y` project it audits both color schemes with axe-core instead. The
 * page is left as it was found.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { fullHeight = false }: CaptureOptions = {},
) {
  const { project, timeout } = test.info();
  const { isAccessibilityAudit, textScale } = project.metadata;
  const outputDirectory = resolveProjectPath('screens', project.name);
  if (timeout > 0) test.setTimeout(timeout + TIMEOUT_PER_CAPTURE_MS);

  const wasDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const restoreText = textScale ? await scaleText(page, textScale) : null;
  const restoreViewport = fullHeight ? await extendViewport(page) : null;

  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    const frame = await waitForStableFrame(page);
    if (isAccessibilityAudit) {
      await expectAccessible(page, `${name} (${colorScheme})`);
    } else {
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(
        path.join(outputDirectory, `${name}-${colorScheme}.png`),
        frame,
      );
    }
  }

  await restoreViewport?.();
  await restoreText?.();
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
}
