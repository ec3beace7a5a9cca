import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import axe from 'axe-core';
import { signInAt, type SignedIn } from '@/test/support/signIn';

export { expect };

/** What Chromium itself logs, whatever the page does about it. */
const NO_CONNECTION = /^Failed to load resource: net::ERR_|^WebSocket connection to .* failed/;
const refusedWith = (status: number) =>
  new RegExp(`^Failed to load resource: .* status of ${status}`);

/**
 * NetInfo listens for `change` on `navigator.connection`. Chromium fires that event on `setOffline`,
 * but its headless shell does not.
 */
const CONNECTION_CHANGE_SCRIPT = `for (const type of ['online', 'offline'])
  addEventListener(type, () => navigator.connection.dispatchEvent(new Event('change')));`;

interface BrowserErrors {
  watch(context: BrowserContext): void;
  /** For a test that goes offline, or blocks requests or sockets. */
  allowOffline(): void;
  /** For a test in which the server is meant to refuse. */
  allowStatus(...statuses: number[]): void;
  allow(message: RegExp): void;
}

interface Fixtures {
  /** Fails the test on any console error or uncaught exception that it has not allowed. */
  browserErrors: BrowserErrors;
  /** A page in a browser of its own, with nothing stored. */
  anotherDevice(options?: BrowserContextOptions): Promise<Page>;
  /** An account that no other test uses, with a session for calling the API directly. */
  account: SignedIn;
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    await context.addInitScript(CONNECTION_CHANGE_SCRIPT);
    await provide(context);
  },

  browserErrors: [
    async ({ context }, provide) => {
      const seen: string[] = [];
      const allowed: RegExp[] = [];
      function watch(watched: BrowserContext) {
        watched.on('weberror', (thrown) =>
          seen.push(thrown.error().stack || String(thrown.error())),
        );
        watched.on('console', (message) => {
          if (message.type() === 'error')
            seen.push(`${message.text()} (${message.location().url})`);
        });
      }
      watch(context);
      await provide({
        watch,
        allow: (message) => allowed.push(message),
        allowOffline: () => allowed.push(NO_CONNECTION),
        allowStatus: (...statuses) => allowed.push(...statuses.map(refusedWith)),
      });
      const unexpected = seen.filter(
        (message) => !allowed.some((pattern) => pattern.test(message)),
      );
      expect(unexpected, 'errors in the browser').toEqual([]);
    },
    { auto: true },
  ],

  anotherDevice: async ({ browser, browserErrors }, provide) => {
    const opened: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      opened.push(context);
      await context.addInitScript(CONNECTION_CHANGE_SCRIPT);
      browserErrors.watch(context);
      return context.newPage();
    });
    await Promise.all(opened.map((context) => context.close()));
  },

  account: async ({ baseURL }, provide) => provide(await signInAt(String(baseURL))),
});

/** Fills in the local provider's page, in whichever window shows it. */
export async function logInAtProvider(page: Page, login: string) {
  await page.getByLabel('Another name').fill(login);
  await page.getByRole('button', { name: 'Continue' }).click();
}

/** Fails on any serious or critical violation that axe-core finds on the page as it stands. */
export async function expectAccessible(page: Page) {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    'axe.run({ iframes: false, preload: false, resultTypes: ["violations"] })',
  );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
  expect(serious, 'accessibility violations').toEqual([]);
}
