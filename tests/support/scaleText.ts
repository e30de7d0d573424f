import type { Page } from '@playwright/test';

/**
 * Multiplies the size of the rendered text by `scale`, as a phone's font
 * setting does; React Native Web sets pixel sizes, which ignore the browser's
 * setting. Returns a function that restores the sizes.
 */
export async function scaleText(page: Page, scale: number) {
  const overrides = await page.evaluateHandle((factor) => {
    const textElements = document.querySelectorAll(
      '[dir="auto"], [dir="auto"] *, input, textarea',
    );
    // All sizes are read before any is changed, so nested text scales once.
    const measurements = [...textElements].map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    });
    // Icon glyphs do not follow the font setting on a phone either.
    return measurements
      .filter(({ fontFamily }) => !/feather/i.test(fontFamily))
      .map(({ element, fontSize, lineHeight }) =>
        element.animate(
          {
            fontSize: `calc(${fontSize} * ${factor})`,
            lineHeight:
              lineHeight === 'normal'
                ? lineHeight
                : `calc(${lineHeight} * ${factor})`,
          },
          { fill: 'forwards' },
        ),
      );
  }, scale);

  return () =>
    overrides.evaluate((animations) =>
      animations.forEach((animation) => animation.cancel()),
    );
}
