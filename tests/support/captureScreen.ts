import path from 'node:path';
import { test, type Page } from '@playwright/test';
import { resolveProjectPath } from '@/scripts/paths';
import { expectAccessible } from './accessibility';
import { scaleText } from './scaleText';

type CaptureOptions = {
  /** Extends the viewport so that scrollable content is fully visible. */
  fullHeight?: boolean;
};

const QUIET_PERIOD_MS = 70;
const STABILITY_TIMEOUT_MS = 3000;
const MAX_VIEWPORT_HEIGHT = 4000;
const TIMEOUT_PER_CAPTURE_MS = 15_000;

/** Waits until the DOM stops changing and shows no loading skeleton, or until the timeout. */
async function waitForStableDom(page: Page) {
  await page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      await document.fonts.ready;
      const deadline = Date.now() + timeoutMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, {
        attributes: true,
        childList: true,
        subtree: true,
      });
      const isLoading = () =>
        [
          ...document.querySelectorAll(
            '[role="progressbar"][aria-label]:not([aria-valuenow])',
          ),
        ].some((element) => element.checkVisibility());
      while ((hasChanged || isLoading()) && Date.now() < deadline) {
        hasChanged = false;
        await new Promise((resolve) => setTimeout(resolve, quietPeriodMs));
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
      await Promise.allSettled(
        finiteAnimations.map(({ finished }) => finished),
      );
    },
    [QUIET_PERIOD_MS, STABILITY_TIMEOUT_MS],
  );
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
 * page is left in the other color scheme.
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

  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const restoreText = textScale ? await scaleText(page, textScale) : null;
  const restoreViewport = fullHeight ? await extendViewport(page) : null;

  // Starting from the current scheme saves rendering the whole app once more.
  const colorSchemes = isDark ? ['dark', 'light'] : ['light', 'dark'];
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await waitForStableDom(page);
    if (isAccessibilityAudit) {
      await expectAccessible(page, name, colorScheme);
    } else {
      await page.screenshot({
        path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
      });
    }
  }

  await restoreViewport?.();
  await restoreText?.();
}
