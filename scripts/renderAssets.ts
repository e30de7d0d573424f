// Renders the icons and Open Graph covers in assets/. Needs a color emoji font.
// Usage: CHROMIUM_PATH=$(which chromium) npx tsx scripts/renderAssets.ts
import { readFile } from 'node:fs/promises';
import { chromium, type Browser } from '@playwright/test';
import { TEMPLATE_EMOJI, TEMPLATE_KEYS } from '@/constants/templateKeys';
import { fixedColors } from '@/constants/theme';
import { createCoverSvg } from '@/domain/event/coverArt';
import { resolveProjectPath } from './paths';

const ICON_SIZES = {
  icon: 1024,
  'adaptive-icon': 1024,
  'splash-icon': 1024,
  favicon: 96,
  'notification-icon': 96,
};

/** Rendered at `COVER_SCALE`, this is Open Graph's 1200 by 630. */
const COVER_SIZE = { width: 400, height: 210 };
const COVER_SCALE = 3;

const STYLE = `<style>
  body { margin: 0 }
  svg { display: block }
  .medallion {
    position: absolute; inset: 76px 0 auto; margin: auto; width: 104px; height: 104px;
    display: grid; place-items: center; border-radius: 50%; font-size: 54px;
    background: ${fixedColors.coverMedallion}; box-shadow: 0 0 0 7px ${fixedColors.coverOutline};
  }
</style>`;

async function renderIcons(browser: Browser) {
  const page = await browser.newPage();
  for (const [name, size] of Object.entries(ICON_SIZES)) {
    const svg = await readFile(
      resolveProjectPath('assets/source', `${name}.svg`),
      'utf8',
    );
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(STYLE + svg);
    await page.screenshot({
      path: resolveProjectPath('assets', `${name}.png`),
      omitBackground: true,
    });
  }
}

async function renderCovers(browser: Browser) {
  const page = await browser.newPage({
    viewport: COVER_SIZE,
    deviceScaleFactor: COVER_SCALE,
  });
  for (const templateKey of TEMPLATE_KEYS) {
    const medallion = `<div class="medallion">${TEMPLATE_EMOJI[templateKey]}</div>`;
    await page.setContent(
      STYLE + createCoverSvg(templateKey, COVER_SIZE) + medallion,
    );
    await page.screenshot({
      path: resolveProjectPath('assets/covers', `${templateKey}.jpg`),
      quality: 88,
    });
  }
}

async function renderAssets() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH,
  });
  try {
    await renderIcons(browser);
    await renderCovers(browser);
  } finally {
    await browser.close();
  }
}

void renderAssets();
