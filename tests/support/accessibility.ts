import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails the test, without stopping it, on a serious or critical axe violation. */
export async function expectAccessible(page: Page, screenName: string) {
  // Legacy mode skips an extra page per run; the app has no cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );

  expect.soft(descriptions, `axe violations on ${screenName}`).toEqual([]);
}
