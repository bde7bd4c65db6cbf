import { type BrowserContext, expect, type Page } from '@playwright/test';

import type { DeviceControls } from '../../dev/device-controls';
import type { ScenarioUser } from './scenario-types';

export type Phone = Awaited<ReturnType<typeof startPhone>>;

export type PhoneOptions = {
  /** The route to open after sign-in. */
  path?: string;
  isSocketBlocked?: boolean;
  isPushBlocked?: boolean;
};

// Metro builds the bundle on the first request.
const APP_LOAD_TIMEOUT_MS = 90_000;

/** Presses "Sign in" and returns the identity provider's window. */
async function openSignInPage(page: Page): Promise<Page> {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Sign in', exact: true }).click(),
  ]);
  return popup;
}

async function submitAccount(page: Page, subject: string): Promise<void> {
  const popup = await openSignInPage(page);
  await popup.getByLabel('Account name').fill(subject);
  await popup.getByRole('button', { name: 'Continue' }).click({ noWaitAfter: true });
}

async function blockConnections(context: BrowserContext, options: PhoneOptions): Promise<void> {
  // Metro's sockets would reload the app in the middle of a test whenever a file is saved.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  if (options.isSocketBlocked) await context.routeWebSocket('**/live', (socket) => socket.close());
  if (options.isPushBlocked) await context.route('**/dev/push/**', (route) => route.abort());
}

export async function startPhone(
  context: BrowserContext,
  user: ScenarioUser | undefined,
  options: PhoneOptions,
) {
  await blockConnections(context, options);
  const page = await context.newPage();

  function callControl<Name extends keyof DeviceControls>(
    name: Name,
    argument: Parameters<DeviceControls[Name]>[0],
  ) {
    return page.evaluate(`roundwellDevice.${name}(${JSON.stringify(argument)})`);
  }

  const phone = {
    page,
    openSignInPage: () => openSignInPage(page),
    async signIn({ subject }: ScenarioUser) {
      await submitAccount(page, subject);
      await expect(page.getByRole('tab', { name: /Patients/ })).toBeVisible({
        timeout: APP_LOAD_TIMEOUT_MS,
      });
    },
    openPath: (path: string) => callControl('openPath', path),
    goOffline: () => callControl('setOffline', true),
    goOnline: () => callControl('setOffline', false),
    denyCamera: () => callControl('setCameraAllowed', false),
    setMeter: (meter: Parameters<DeviceControls['setMeter']>[0]) => callControl('setMeter', meter),
    /** Waits for a push, taps it in the dev panel and returns its text. */
    async tapNotification() {
      await page.getByRole('button', { name: /^Dev panel, \d+ notification/ }).click();
      const notification = page.getByRole('button', { name: /^Open notification/ }).first();
      const text = await notification.innerText();
      await notification.click();
      return text;
    },
  };

  await page.goto('/', { timeout: APP_LOAD_TIMEOUT_MS });
  if (user) await phone.signIn(user);
  if (options.path) await phone.openPath(options.path);
  return phone;
}
