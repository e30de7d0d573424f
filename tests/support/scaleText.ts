import type { Page } from '@playwright/test';

/** The size at which the `Text` component stops following the font setting. */
const MAX_SCALED_FONT_SIZE = 40;

/**
 * Multiplies the size of the rendered text by `scale`, as a phone's font
 * setting does; React Native Web sets pixel sizes, which ignore the browser's
 * setting. Returns a function that restores the sizes.
 */
export async function scaleText(page: Page, scale: number) {
  const overrides = await page.evaluateHandle(
    ({ maxFactor, maxFontSize }) => {
      const textElements = document.querySelectorAll(
        '[dir="auto"], [dir="auto"] *, input, textarea',
      );
      // All sizes are read before any is changed, so nested text scales once.
      const measurements = [...textElements].map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return {
          element,
          fontFamily,
          fontSize: parseFloat(fontSize),
          lineHeight,
        };
      });
      // Icons, decorative text and tab labels have a fixed size on a phone too.
      return measurements
        .filter(
          ({ element, fontFamily, fontSize }) =>
            fontSize < maxFontSize &&
            !/feather/i.test(fontFamily) &&
            !element.closest('[aria-hidden="true"], [role="tab"]'),
        )
        .map(({ element, fontSize, lineHeight }) => {
          const factor = Math.min(maxFactor, maxFontSize / fontSize);
          return element.animate(
            {
              fontSize: `${fontSize * factor}px`,
              lineHeight:
                lineHeight === 'normal'
                  ? lineHeight
                  : `calc(${lineHeight} * ${factor})`,
            },
            { fill: 'forwards' },
          );
        });
    },
    { maxFactor: scale, maxFontSize: MAX_SCALED_FONT_SIZE },
  );

  return () =>
    overrides.evaluate((animations) =>
      animations.forEach((animation) => animation.cancel()),
    );
}
