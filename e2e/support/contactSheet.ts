import type { Browser } from '@playwright/test';

export interface Picture {
  caption: string;
  png: Buffer;
}

const SHEET = { width: 2000, height: 2000 };
const GAP = 8;

/** Tiles pictures of one size into `NAME-1.png`, `NAME-2.png` and so on, and gives the files. */
export async function saveContactSheets(
  browser: Browser,
  pictures: readonly Picture[],
  size: { width: number; height: number },
  name: string,
): Promise<string[]> {
  const scale = size.width > SHEET.width / 2 ? 0.5 : 1;
  const columns = Math.floor(SHEET.width / (size.width * scale + GAP));
  const perSheet = columns * Math.max(1, Math.floor(SHEET.height / (size.height * scale)));
  const page = await browser.newPage();
  const files = [];
  for (let first = 0; first < pictures.length; first += perSheet) {
    const tiles = pictures.slice(first, first + perSheet);
    await page.setContent(`
      <main style="display: inline-grid; grid-template-columns: repeat(${Math.min(columns, tiles.length)}, ${size.width * scale}px);
        gap: ${GAP}px; background: #888; font: bold 14px sans-serif; white-space: nowrap">
        ${tiles.map(({ png }) => `<div style="overflow: hidden"><div class="caption"></div><img width="100%" src="data:image/png;base64,${png.toString('base64')}"></div>`).join('')}
      </main>`);
    await page.locator('.caption').evaluateAll(
      (places, captions) => places.forEach((place, at) => (place.textContent = captions[at] ?? '')),
      tiles.map(({ caption }) => caption),
    );
    const path = `${name}-${files.length + 1}.png`;
    await page.locator('main').screenshot({ path });
    files.push(path);
  }
  await page.close();
  return files;
}
