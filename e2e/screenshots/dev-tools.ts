import { expect, test } from '../support/fixtures';
import { createScenario } from '../support/scenario';
import { stack } from '../support/stack';

test('dev console', async ({ page, capture }) => {
  await page.goto(`${stack.apiUrl}/dev/console/`);
  await page.getByRole('button', { name: /Check expiry/ }).click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
  await capture(page, 'console', { height: 2600 });
});

test('identity provider', async ({ openPhone, capture }) => {
  await createScenario('empty-team');
  const phone = await openPhone();
  const popup = await phone.openSignInPage();
  await expect(popup.getByRole('heading', { name: 'Who is signing in?' })).toBeVisible();
  await capture(popup, 'identity-provider', { height: 1200 });
});
