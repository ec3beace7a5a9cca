// Draws the pictures in assets/ and public/ from the logo. After changing it: npx tsx scripts/build/icons.ts
import { chromium } from '@playwright/test';
import { BALL_PATH } from '@/constants/ball';
import { PALETTES } from '@/constants/colours';
import { chromiumPath } from '@/test/support/chromium';

const { background, accentFill } = PALETTES.dark;

/** `share` is the logo's part of the width. Android may crop an adaptive icon to its middle 61%. */
const PICTURES = [
  { path: 'assets/icon', size: 1024, share: 0.74, ground: background, corner: 0 },
  { path: 'assets/adaptive-icon', size: 1024, share: 0.5, ground: 'none', corner: 0 },
  { path: 'assets/splash', size: 512, share: 1, ground: 'none', corner: 0 },
  { path: 'assets/favicon', size: 96, share: 0.86, ground: background, corner: 22 },
  { path: 'public/icon', size: 512, share: 0.74, ground: background, corner: 0 },
];

async function draw() {
  const browser = await chromium.launch({ executablePath: chromiumPath });
  for (const { path, size, share, ground, corner } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <svg viewBox="0 0 24 24" style="position: fixed; inset: 0">
        <rect width="24" height="24" rx="${corner}%" fill="${ground}" />
        <path d="${BALL_PATH}" transform="scale(${share})" transform-origin="12 12"
          fill="none" stroke="${accentFill}" stroke-width="1.8" stroke-linecap="round" />
      </svg>`);
    await page.screenshot({ path: `${path}.png`, omitBackground: true });
  }
  await browser.close();
}

void draw();
