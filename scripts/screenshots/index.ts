import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { startPreview, type PageOptions, type Preview } from '../../e2e/support/preview';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const ANIMATION_DURATION_MS = 600;
const USAGE = 'Usage: npm run screenshots -- [NAME_PREFIX…] [--theme dark|light] [--width 390|320]';

async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => {
      const url = pathToFileURL(path.join(SCENE_DIRECTORY, fileName));
      return import(url.href) as Promise<{ scenes: Scene[] }>;
    }),
  );
  return modules.flatMap(({ scenes }) => scenes);
}

function selectVariants(filter: { theme?: string; width?: string }): PageOptions[] {
  return COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({ colorScheme, viewport })),
  )
    .filter(({ colorScheme }) => !filter.theme || filter.theme === colorScheme)
    .filter(({ viewport }) => !filter.width || Number(filter.width) === viewport.width);
}

async function extendViewport(page: Page, { width, height }: PageOptions['viewport']) {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  await page.setViewportSize({ width, height: height + overflowHeight });
}

async function captureScene(preview: Preview, scene: Scene, variant: PageOptions) {
  const baseName = `${scene.name}.${variant.colorScheme}.${variant.viewport.width}`;
  try {
    await preview.runInPage(async (page) => {
      try {
        await scene.open(page);
        // Removes the hover state that the last click left.
        await page.mouse.move(0, 0);
        if (scene.isFullPage) await extendViewport(page, variant.viewport);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
      } finally {
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${baseName}.png`) });
      }
    }, variant);
    console.log(`screenshots/${baseName}.png`);
  } catch (error) {
    console.error(`FAILED screenshots/${baseName}.png\n${String(error)}`);
    process.exitCode = 1;
  }
}

async function captureScreenshots() {
  const { values: filter, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: { theme: { type: 'string' }, width: { type: 'string' } },
  });
  const variants = selectVariants(filter);
  const scenes = (await loadScenes()).filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (scenes.length === 0 || variants.length === 0) {
    throw new Error(`No scene matches the arguments. ${USAGE}`);
  }

  const preview = await startPreview();
  try {
    for (const scene of scenes) {
      await Promise.all(variants.map((variant) => captureScene(preview, scene, variant)));
    }
  } finally {
    await preview.close();
  }
}

void captureScreenshots();
