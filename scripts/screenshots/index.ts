import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { range } from 'es-toolkit';
import type { BrowserContextOptions, Page, ViewportSize } from 'playwright-core';
import { startPreview, type Preview } from '../../e2e/support/preview';
import { findControlDefects } from './findControlDefects';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const COLOR_SCHEMES = ['dark', 'light'] as const;
const WIDE_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [WIDE_VIEWPORT, { width: 320, height: 640 }];
const DEFAULT_VARIANT: Variant = { colorScheme: 'dark', viewport: WIDE_VIEWPORT };
const LAYOUT_DELAY_MS = 250;
const WORKER_COUNT = 3;
const USAGE =
  'Usage: npm run screenshots -- [NAME_PREFIX…] [--theme dark|light] [--width 390|320] [--scale 1|2]';

interface Variant {
  readonly colorScheme: (typeof COLOR_SCHEMES)[number];
  readonly viewport: ViewportSize;
}

async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map((fileName) => {
      const url = pathToFileURL(path.join(SCENE_DIRECTORY, fileName));
      return import(url.href) as Promise<{ scenes: Scene[] }>;
    }),
  );
  return modules.flatMap(({ scenes }) => scenes);
}

function selectVariants(filter: { theme?: string; width?: string }): Variant[] {
  return COLOR_SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({ colorScheme, viewport })),
  )
    .filter(({ colorScheme }) => !filter.theme || filter.theme === colorScheme)
    .filter(({ viewport }) => !filter.width || Number(filter.width) === viewport.width);
}

async function extendViewport(page: Page, { width, height }: ViewportSize) {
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
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function applyVariant(page: Page, { colorScheme, viewport }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function captureVariants(
  page: Page,
  { name, isFullPage }: Pick<Scene, 'name' | 'isFullPage'>,
  variants: readonly Variant[],
) {
  // Removes the hover state that the last click left.
  await page.mouse.move(0, 0);
  for (const variant of variants) {
    const fileName = `${name}.${variant.colorScheme}.${variant.viewport.width}.png`;
    await applyVariant(page, variant);
    if (isFullPage) await extendViewport(page, variant.viewport);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), animations: 'disabled' });
  }
  await applyVariant(page, DEFAULT_VARIANT);
  const defects = await findControlDefects(page);
  if (defects.length > 0)
    throw new Error(`Inaccessible controls in ${name}:\n${defects.join('\n')}`);
}

/** Opens the scene once, and captures every variant from that state. */
async function captureScene(page: Page, scene: Scene, variants: readonly Variant[]) {
  try {
    await scene.open(page, (name) => captureVariants(page, { name }, variants));
  } catch (error) {
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${scene.name}.failed.png`) });
    throw error;
  }
  await captureVariants(page, scene, variants);
}

/** Takes scenes from `queue`, which the other workers share, until it is empty. */
async function runWorker(
  preview: Preview,
  queue: Scene[],
  variants: readonly Variant[],
  pageOptions: BrowserContextOptions,
) {
  const tab = await preview.openTab(pageOptions);
  for (let scene = queue.shift(); scene; scene = queue.shift()) {
    const captureInPage = (page: Page) => captureScene(page, scene, variants);
    try {
      await (scene.installsClock
        ? preview.runInPage(captureInPage, pageOptions)
        : tab.runAction(captureInPage));
      console.log(scene.name);
    } catch (error) {
      console.error(`FAILED ${scene.name}\n${String(error)}`);
      process.exitCode = 1;
    }
  }
}

async function captureScreenshots() {
  const { values: options, positionals: prefixes } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string' },
      width: { type: 'string' },
      scale: { type: 'string', default: '2' },
    },
  });
  const variants = selectVariants(options);
  const scenes = (await loadScenes()).filter(
    ({ name }) => prefixes.length === 0 || prefixes.some((prefix) => name.startsWith(prefix)),
  );
  if (scenes.length === 0 || variants.length === 0) {
    throw new Error(`No scene matches the arguments. ${USAGE}`);
  }

  const preview = await startPreview();
  const pageOptions = {
    deviceScaleFactor: Number(options.scale),
    reducedMotion: 'reduce',
  } as const;
  try {
    await Promise.all(
      range(WORKER_COUNT).map(() => runWorker(preview, scenes, variants, pageOptions)),
    );
  } finally {
    await preview.close();
  }
}

void captureScreenshots();
