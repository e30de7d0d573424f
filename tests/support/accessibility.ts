import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

/** Dark mode changes only colors, so it repeats only the rules about color. */
const RUN_OPTIONS = {
  light: { resultTypes: ['violations'] },
  dark: {
    resultTypes: ['violations'],
    runOnly: ['color-contrast', 'link-in-text-block'],
  },
};

/** Fails the test, without stopping it, on a serious or critical axe violation. */
export async function expectAccessible(
  page: Page,
  screenName: string,
  colorScheme: 'light' | 'dark',
) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async (options) => (await window.axe.run(options)).violations,
    RUN_OPTIONS[colorScheme],
  );
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );

  expect
    .soft(descriptions, `axe violations on ${screenName} (${colorScheme})`)
    .toEqual([]);
}
