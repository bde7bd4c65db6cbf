import path from 'node:path';

import { type BrowserContext, type Page, test as base } from '@playwright/test';

import { type CaptureOptions, captureState } from './capture-state';
import { type Phone, type PhoneOptions, startPhone } from './phone';
import type { ScenarioUser } from './scenario-types';

type Fixtures = {
  /** Opens the app in a browser context of its own and, given a user, signs in. */
  openPhone(user?: ScenarioUser, options?: PhoneOptions): Promise<Phone>;
  /** Captures the page as `state`, in a directory named after the test file. */
  capture(page: Page, state: string, options?: CaptureOptions): Promise<void>;
};

export const test = base.extend<Fixtures>({
  openPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (user, options = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      return startPhone(context, user, options);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  capture: async ({}, provide, testInfo) => {
    const feature = path.parse(testInfo.file).name;
    await provide((page, state, options) => captureState(page, path.join(feature, state), options));
  },
});

export { expect } from '@playwright/test';
