import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getRequestBodies } from '../support/administration-screen';
import { buildAsNeededDose, buildAsNeededOrder } from '../support/as-needed-builders';
import { buildAnnouncement, buildSnapshot, toInstant } from '../support/builders';
import { renderApp } from '../support/render-app';
import { chooseOption, getButton, getOpenModal, pressButton } from '../support/screen';

const PREPARE = 'POST /as-needed-doses';
const RECORD_BUTTON = /^Record a dose: Paracetamol/;

function openToday({ order = buildAsNeededOrder(), doses = [], ...patient } = {}) {
  const snapshots = [buildSnapshot({ orders: [order], administrations: doses, ...patient })];
  return renderApp({ route: '/patient/patient-maria', snapshots });
}

async function openForm(options) {
  const app = await openToday(options);
  await pressButton(app, RECORD_BUTTON);
  return app;
}

async function fillForm(app) {
  await chooseOption(app, /^2\stablets$/);
  await chooseOption(app, 'Pain');
}

async function getSignatures(app) {
  await app.advanceTime(500);
  return app.api.getRequests().filter(({ url }) => url.endsWith('/act'));
}

describe('Today', () => {
  test('shows when an order was last given and is next allowed', async () => {
    await openToday({ doses: [buildAsNeededDose()] });

    expect(screen.getByText('Last given 10:00 · Sam de Wit')).toBeOnTheScreen();
    expect(screen.getByText('Next allowed 14:00')).toBeOnTheScreen();
  });

  test('opens a dose whose effect is pending', async () => {
    const app = await openToday({ doses: [buildAsNeededDose()] });

    await pressButton(app, /Effect not noted yet/);

    expect(getButton('Note the effect')).toBeOnTheScreen();
  });

  test('shows a noted effect', async () => {
    await openToday({ doses: [buildAsNeededDose({ effect: 'Helped' })] });

    expect(screen.getByText(/Effect: Helped/)).toBeOnTheScreen();
    expect(screen.queryByText('Effect not noted yet')).toBeNull();
  });
});

describe('a normal dose', () => {
  test('is prepared and then signed at version 1', async () => {
    const app = await openForm();
    await fillForm(app);

    await pressButton(app, 'Given');

    const [preparation] = await getRequestBodies(app, PREPARE);
    expect(preparation).toMatchObject({
      orderId: 'order-paracetamol',
      dose: 2,
      indication: 'Pain',
    });
    expect(await getSignatures(app)).toMatchObject([
      { url: `/administrations/${preparation.id}/act`, body: { action: 'given', version: 1 } },
    ]);
  });

  test('is sent with the strength and unit that the screen showed', async () => {
    const app = await openForm();
    await fillForm(app);

    await pressButton(app, 'Given');

    expect(await getRequestBodies(app, PREPARE)).toMatchObject([
      { strength: '500 mg', unit: 'tablet' },
    ]);
  });

  test('that is given offline counts towards the limit at once', async () => {
    const app = await openForm();
    await app.goOffline();
    await fillForm(app);

    await pressButton(app, 'Given');

    expect(await screen.findByText('Next allowed 16:05')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/patient/patient-maria');
  });

  test('takes the order’s quantity if it allows only one', async () => {
    const app = await openForm({ order: buildAsNeededOrder({ maxDose: null }) });
    await chooseOption(app, 'Pain');

    await pressButton(app, 'Given');

    expect(await getRequestBodies(app, PREPARE)).toMatchObject([{ dose: 1 }]);
  });

  test('needs a reason', async () => {
    const app = await openForm();
    await chooseOption(app, /^1\stablet$/);

    await pressButton(app, 'Given');

    expect(await screen.findByText('Say why this dose is needed.')).toBeOnTheScreen();
    expect(await getRequestBodies(app, PREPARE)).toEqual([]);
  });

  test('is refused above the order’s maximum quantity', async () => {
    const app = await openForm();
    await app.user.paste(screen.getByLabelText('Quantity'), '3');
    await chooseOption(app, 'Pain');

    await pressButton(app, 'Given');

    expect(await screen.findByText(/The order allows 1 to 2\stablets/)).toBeOnTheScreen();
    expect(await getRequestBodies(app, PREPARE)).toEqual([]);
  });

  test('keeps the input if the phone cannot store it', async () => {
    const app = await openForm();
    await fillForm(app);
    app.services.bulkStorage.setItem.mockRejectedValue(new Error('disk full'));

    await pressButton(app, 'Given');

    expect(await screen.findByText(/^Not saved: this phone/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Pain');
  });
});

describe('a dose past the limit', () => {
  test('is sent as confirmed after the confirmation', async () => {
    const app = await openForm({ doses: [buildAsNeededDose()] });
    await fillForm(app);
    await pressButton(app, 'Given');

    await pressButton(app, 'Yes, sign as given');

    expect(await getSignatures(app)).toMatchObject([{ body: { isLimitConfirmed: true } }]);
  });

  test('stays confirmed if Cancel is touched while the dialog closes', async () => {
    const app = await openForm({ doses: [buildAsNeededDose()] });
    await fillForm(app);
    await pressButton(app, 'Given');
    await app.advanceTime(500);
    await fireEvent.press(getButton('Yes, sign as given'));

    await fireEvent.press(getButton('Cancel'));

    expect(await getSignatures(app)).toHaveLength(1);
  });

  test('is not recorded if the confirmation is cancelled', async () => {
    const app = await openForm({ doses: [buildAsNeededDose()] });
    await fillForm(app);
    await pressButton(app, 'Given');

    await pressButton(app, 'Cancel');
    await app.advanceTime(500);

    expect(await getRequestBodies(app, PREPARE)).toEqual([]);
  });
});

describe('an order that changes while its form is open', () => {
  async function pressGivenAfterChange() {
    const app = await openForm({ order: buildAsNeededOrder({ maxDose: null }) });
    await chooseOption(app, 'Pain');
    const changedOrder = buildAsNeededOrder({ dose: 2, maxDose: null });
    app.api.setSnapshot(buildSnapshot({ orders: [changedOrder], administrations: [] }));
    await app.sync();
    await pressButton(app, 'Given');
    return app;
  }

  test('asks before it signs for the new dose', async () => {
    const app = await pressGivenAfterChange();

    expect(
      getOpenModal().getByText(/It was .*1\stablet.*It is now .*2\stablets/),
    ).toBeOnTheScreen();
    expect(await getRequestBodies(app, PREPARE)).toEqual([]);
  });

  test('signs for the new dose after the confirmation', async () => {
    const app = await pressGivenAfterChange();

    await pressButton(app, 'Yes, sign as given');
    await app.advanceTime(500);

    expect(await getRequestBodies(app, PREPARE)).toMatchObject([{ dose: 2 }]);
  });
});

describe('a high-risk dose', () => {
  const order = buildAsNeededOrder({ highRisk: true });

  test('is prepared without a signature and continues to the double check', async () => {
    const app = await openForm({ order });
    await fillForm(app);

    await pressButton(app, 'Continue to double check');

    expect(await screen.findByRole('button', { name: 'Request double check' })).toBeEnabled();
    expect(await getRequestBodies(app, PREPARE)).toMatchObject([{ dose: 2 }]);
    expect(await getSignatures(app)).toEqual([]);
  });

  test('is prepared once if its button is pressed again while the screen leaves', async () => {
    const app = await openForm({ order });
    await fillForm(app);
    jest.spyOn(router, 'replace').mockImplementationOnce(() => {});
    await pressButton(app, 'Continue to double check');

    await pressButton(app, 'Continue to double check');

    expect(await getRequestBodies(app, PREPARE)).toHaveLength(1);
  });

  test('cannot be checked before the server has it', async () => {
    const app = await openForm({ order });
    app.api.setResponse(PREPARE, () => new Promise(() => {}));
    await fillForm(app);

    await pressButton(app, 'Continue to double check');

    expect(await screen.findByRole('button', { name: 'Request double check' })).toBeDisabled();
  });

  test('points to a dose that is already prepared', async () => {
    const prepared = buildAsNeededDose({ status: 'due', actedAt: null, dueAt: toInstant('12:00') });
    const app = await openForm({ order, doses: [prepared] });

    await pressButton(app, /^A dose is already prepared/);

    expect(app.getPathname()).toBe('/patient/patient-maria/administration/as-needed-1');
  });
});

test('the form shows the patient’s allergies', async () => {
  await openForm({ allergies: ['penicillin'] });

  expect(screen.getByText('Allergy: penicillin')).toBeOnTheScreen();
});

test('the form closes when the pharmacy stops the order', async () => {
  const app = await openForm();

  app.api.setSnapshot(buildSnapshot({ orders: [], administrations: [] }));
  await app.sync();

  expect(screen.getByText('This order is not active')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Given' })).toBeNull();
});

test('the form shows only the unread important announcements', async () => {
  await openForm({
    announcements: [
      buildAnnouncement({ id: 'unread', title: 'Unread', priority: 'important' }),
      buildAnnouncement({ id: 'read', title: 'Seen', priority: 'important', isRead: true }),
      buildAnnouncement({ id: 'normal', title: 'Normal' }),
    ],
  });

  expect(screen.getByRole('button', { name: /^Mark as read/ })).toHaveAccessibleName(
    'Mark as read: Unread',
  );
});
