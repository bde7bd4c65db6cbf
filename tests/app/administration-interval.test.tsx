import { screen } from '@testing-library/react-native';

import { getRequestBodies, openAdministration } from '../support/administration-screen';
import { buildOrder, buildSnapshot, toInstant } from '../support/builders';
import { renderApp } from '../support/render-app';
import { getButton, pressButton } from '../support/screen';

describe('a weekly dose that the pharmacy moved from yesterday to today', () => {
  const actedAt = toInstant('12:00', '2027-01-11');
  const patient = {
    orders: [buildOrder({ weekdays: ['tue'] })],
    lastGiven: [
      { orderId: 'order-1', drug: 'Metformin', actedAt, userName: 'Noor Haddad', isReport: false },
    ],
  };

  test('says on its row when it was last given', async () => {
    await renderApp({ route: '/round', snapshots: [buildSnapshot(patient)] });

    expect(screen.getByText('Last given yesterday 12:00')).toBeOnTheScreen();
  });

  test('cannot be signed on its row', async () => {
    await renderApp({ route: '/round', snapshots: [buildSnapshot(patient)] });

    expect(screen.queryByRole('button', { name: /^Given/ })).toBeNull();
  });

  test('shows a warning on its screen', async () => {
    await openAdministration({ patient });

    expect(screen.getByText(/Metformin was last given yesterday 12:00/)).toBeOnTheScreen();
  });

  test('offers a call to the pharmacy', async () => {
    await openAdministration({ patient });

    expect(getButton('Call the pharmacy')).toBeEnabled();
  });

  test('is not signed by one tap', async () => {
    const app = await openAdministration({ patient });

    await pressButton(app, 'Given');

    expect(await getRequestBodies(app)).toEqual([]);
  });

  test('is signed after confirmation', async () => {
    const app = await openAdministration({ patient });

    await pressButton(app, 'Given');
    await pressButton(app, 'Yes, sign as given');

    expect(await getRequestBodies(app)).toMatchObject([{ action: 'given' }]);
  });
});
