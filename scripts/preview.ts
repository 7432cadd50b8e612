import type {BrowserContextOptions, Locator, Page} from 'playwright-core';
import type {InlineConfig, PreviewServer, ViteDevServer} from 'vite';
import {launchChromium} from './chromium';
import {startingWith} from './startingWith';

const VITE_OPTIONS: InlineConfig = {root: 'dev', logLevel: 'error'};

// Any sooner, the app could take a tap for the second of a double tap.
const BETWEEN_TAPS_MS = 360;

/** The preview in a browser tab of its own, as a fresh install. */
export interface PreviewTab {
  page: Page;
  phone: Locator;
  /** Finds a control by the start of its label. */
  control(role: Parameters<Page['getByRole']>[0], label: string): Locator;
  tap(label: string): Promise<void>;
  type(label: string, text: string): Promise<void>;
  /** These two use the panel beside the phone. */
  choose(label: string, option: string): Promise<void>;
  press(label: string): Promise<void>;
  /** For a step after which the preview loads again. */
  relaunching(step: Promise<void>): Promise<void>;
}

interface Preview {
  open(options?: BrowserContextOptions): Promise<PreviewTab>;
  close(): Promise<void>;
}

const tabOn = (page: Page): PreviewTab => {
  const phone = page.getByRole('main');
  const panel = page.getByRole('complementary');
  const control: PreviewTab['control'] = (role, label) =>
    phone.getByRole(role, {name: startingWith(label)}).first();
  return {
    page,
    phone,
    control,
    tap: async label => {
      await page.waitForTimeout(BETWEEN_TAPS_MS);
      await control('button', label).click();
    },
    type: (label, text) => control('textbox', label).fill(text),
    choose: async (label, option) => {
      await panel.getByLabel(label, {exact: true}).selectOption(option);
    },
    press: label =>
      panel.getByRole('button', {name: label, exact: true}).click(),
    relaunching: async step => {
      await Promise.all([page.waitForEvent('load'), step]);
      await phone.locator('[data-screen]').last().waitFor();
    },
  };
};

const browse = async (
  server: ViteDevServer | PreviewServer,
  chromiumArgs?: string[],
): Promise<Preview> => {
  const browser = await launchChromium(chromiumArgs).catch(async error => {
    await server.close();
    throw error;
  });
  return {
    open: async options => {
      const page = await browser.newPage({
        viewport: {width: 1280, height: 1140},
        locale: 'en-GB',
        ...options,
      });
      page.on('pageerror', error => {
        throw error;
      });
      await page.goto(String(server.resolvedUrls?.local[0]), {
        timeout: 120_000,
      });
      return tabOn(page);
    },
    close: () => browser.close().then(server.close),
  };
};

/** What `npm run dev` serves, on a free port. */
export const startPreview = async (): Promise<Preview> => {
  const {createServer} = await import('vite');
  const server = await createServer({
    ...VITE_OPTIONS,
    server: {hmr: false},
    // A stale cache of dependencies would need a reload in mid-test.
    cacheDir: '../node_modules/.vite-tests',
    optimizeDeps: {force: true},
  });
  return browse(await server.listen());
};

/** A production build, for timing. */
export const startBuiltPreview = async (
  chromiumArgs: string[],
): Promise<Preview> => {
  const {build, preview} = await import('vite');
  await build(VITE_OPTIONS);
  return browse(await preview(VITE_OPTIONS), chromiumArgs);
};
