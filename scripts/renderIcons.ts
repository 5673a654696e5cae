import { readFileSync } from 'node:fs';
import path from 'node:path';
import { launchBrowser } from '../e2e/support/preview';
import { getColors } from '../src/theme/colors';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const SIZE_PIXELS = 1024;
const { accent } = getColors('dark', 'orange');

/** Android masks an adaptive icon to as little as a circle of 61 % of its width. */
const ICONS = [
  { fileName: 'icon.png', markPercent: 92, style: `background: ${accent}` },
  { fileName: 'adaptiveIcon.png', markPercent: 58, style: '' },
  { fileName: 'splash.png', markPercent: 80, style: `background: ${accent}; border-radius: 50%` },
];

async function renderIcons() {
  const mark = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
  for (const { fileName, markPercent, style } of ICONS) {
    await page.setContent(`
      <div style="position: fixed; inset: 0; display: grid; place-items: center; ${style}">
        <div style="width: ${markPercent}%">${mark}</div>
      </div>`);
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
