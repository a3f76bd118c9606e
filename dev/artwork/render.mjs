/** Renders the SVG files beside this script to the PNG files in assets/. */
import { execFileSync } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

const OUTPUTS_BY_DIRECTORY = {
  brand: { width: 1024, height: 1024, scales: [1] },
  vehicles: { width: 600, height: 360, scales: [1] },
  // A map marker is drawn at its bitmap's size, so it needs one file per screen density.
  markers: { width: 56, height: 56, scales: [1, 2, 3] },
};

const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
const page = await browser.newPage();

for (const [directory, { width, height, scales }] of Object.entries(OUTPUTS_BY_DIRECTORY)) {
  const sourceDirectory = path.join('dev/artwork', directory);
  for (const fileName of await readdir(sourceDirectory)) {
    const svg = await readFile(path.join(sourceDirectory, fileName), 'utf8');
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    for (const scale of scales) {
      const outputName = fileName.replace('.svg', scale === 1 ? '.png' : `@${scale}x.png`);
      await page.setViewportSize({ width: width * scale, height: height * scale });
      await page.screenshot({
        path: path.join('assets', directory, outputName),
        omitBackground: true,
      });
    }
  }
}
await browser.close();
