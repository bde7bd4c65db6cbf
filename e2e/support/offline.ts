import { expect, type Page } from '@playwright/test';

import { getDosePath } from './paths';
import type { Phone } from './phone';

/** Waits for the dose to be on the phone, goes offline, and signs it as given. */
export async function signGivenOffline(phone: Phone, dose: { id: string; patientId: string }) {
  await phone.openPath(getDosePath(dose));
  const givenButton = phone.page.getByRole('button', { name: /^Given/ });
  await expect(givenButton).toBeEnabled();
  await phone.goOffline();
  // Two clicks at one position within a second would be ignored as a double tap.
  await givenButton.press('Enter');
  await expect(getOfflineBanner(phone.page)).toContainText(/records? (is|are) waiting/);
}

export function getOfflineBanner(page: Page) {
  return page.getByRole('button', { name: /You are offline/ });
}

/** Moves the phone's wall clock ahead, as if the phone had been asleep. */
export async function advancePhoneClock(page: Page, minutes: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + minutes * 60_000);
}
