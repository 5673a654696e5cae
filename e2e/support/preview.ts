import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';
import sirv from 'sirv';
import which from 'which';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');
const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const ACTION_TIMEOUT_MS = 45_000;

const DEFAULT_PAGE_OPTIONS: BrowserContextOptions = {
  colorScheme: 'dark',
  viewport: { width: 390, height: 844 },
  hasTouch: true,
};

export interface Preview {
  /** Runs `action` on a fresh install of the app. Rejects if the page reports an error. */
  runInPage(action: (page: Page) => Promise<void>, options?: BrowserContextOptions): Promise<void>;
  close(): Promise<void>;
}

function findBrowserPath(): string {
  for (const command of BROWSER_COMMANDS) {
    const browserPath = which.sync(command, { nothrow: true });
    if (browserPath) return browserPath;
  }
  throw new Error(`None of these commands is on PATH: ${BROWSER_COMMANDS.join(', ')}`);
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({ executablePath: findBrowserPath() });
}

function collectPageErrors(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', (error) => messages.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') messages.push(message.text());
  });
  return messages;
}

/** Serves the exported preview on a free loopback port and starts Chromium. */
export async function startPreview(): Promise<Preview> {
  if (!existsSync(EXPORT_DIRECTORY)) {
    throw new Error(`${EXPORT_DIRECTORY} does not exist; run "npm run export:preview"`);
  }
  const browser = await launchBrowser();
  const server = createServer(sirv(EXPORT_DIRECTORY, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    async runInPage(action, options) {
      const page = await browser.newPage({ ...DEFAULT_PAGE_OPTIONS, ...options });
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      const pageErrors = collectPageErrors(page);
      try {
        await page.goto(`http://127.0.0.1:${port}/`);
        await action(page);
      } catch (error) {
        // A page error is the likely cause of a failed action, so it takes precedence.
        if (pageErrors.length === 0) throw error;
      } finally {
        await page.close();
      }
      if (pageErrors.length > 0) throw new Error(`Page errors:\n${pageErrors.join('\n')}`);
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
