import { fireEvent, screen } from '@testing-library/react-native';

import { DOSE_ROUTE, getRequestBodies, openAdministration } from '../support/administration-screen';
import {
  INSULIN,
  buildAdministration,
  buildApprovedCheck,
  buildDoubleCheck,
  toEpoch,
} from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { chooseOption, getButton, pressButton } from '../support/screen';
import { createDeferred } from '../support/store';

const REQUEST = 'POST /double-checks';

function openInsulin(doubleChecks = [], options = {}) {
  return openAdministration({
    dose: buildAdministration({ ...INSULIN, doubleChecks }),
    ...options,
  });
}

async function openRequestForm(checkers = [{ id: 'user-noor', name: 'Noor Haddad' }]) {
  const app = await openInsulin();
  app.api.setResponse('GET /administrations/administration-1/checkers', { body: checkers });
  app.api.setResponse('POST /administrations/administration-1/photos', { body: { id: 'photo-1' } });
  app.api.setResponse(REQUEST, { body: buildDoubleCheck() });
  await pressButton(app, 'Request double check');
  return app;
}

describe('"Given" on a high-risk dose', () => {
  test.each([
    ['without a check', []],
    ['while the check is pending', [buildDoubleCheck()]],
    ['after a rejection', [buildDoubleCheck({ status: 'rejected', note: 'Wrong dose' })]],
    ["with a colleague's approval", [buildApprovedCheck({ requestedBy: 'user-eva' })]],
    ['after the dose changed', [buildApprovedCheck({ status: 'voided' })]],
  ])('is disabled %s', async (_, doubleChecks) => {
    await openInsulin(doubleChecks);

    expect(getButton('Given')).toBeDisabled();
  });

  test('is enabled after approval, also offline', async () => {
    const app = await openInsulin([buildApprovedCheck()]);

    await app.goOffline();

    expect(getButton('Given')).toBeEnabled();
  });
});

describe('the state of the check', () => {
  test('counts down while it is pending', async () => {
    await openInsulin([buildDoubleCheck()]);

    expect(screen.getByText('Double check pending, expires in 28 min')).toBeOnTheScreen();
  });

  test('becomes expired without a word from the server', async () => {
    const app = await openInsulin([buildDoubleCheck()], { now: toEpoch('12:32') });

    await app.advanceTime(70_000);

    expect(screen.getByText('Double check expired')).toBeOnTheScreen();
  });

  test("shows the checker's note after a rejection", async () => {
    await openInsulin([buildDoubleCheck({ status: 'rejected', note: 'That is 18 units.' })]);

    expect(screen.getByText('That is 18 units.')).toBeOnTheScreen();
  });

  test('can be withdrawn by the requester', async () => {
    const app = await openInsulin([buildDoubleCheck()]);

    await pressButton(app, 'Withdraw the double check');

    expect(app.api.getRequests('POST /double-checks/check-1/withdraw')).toHaveLength(1);
  });

  test('offline disables the request and offers a call', async () => {
    const app = await openInsulin();

    await app.goOffline();

    expect(getButton('Request double check')).toBeDisabled();
    expect(getButton('Call the coordinator')).toBeEnabled();
  });
});

test('a dose given without a check can be reported', async () => {
  const app = await openInsulin();

  await pressButton(app, 'Already given? Report it');
  await pressButton(app, 'Report to my team');

  expect(await getRequestBodies(app)).toMatchObject([{ action: 'report_given' }]);
});

describe('the request', () => {
  test('needs a colleague', async () => {
    const app = await openRequestForm();

    await pressButton(app, 'Send request');

    expect(await screen.findByText('Choose a colleague.')).toBeOnTheScreen();
  });

  test('goes to the chosen colleague', async () => {
    const app = await openRequestForm();

    await chooseOption(app, 'Noor Haddad');
    await pressButton(app, 'Send request');

    expect(await getRequestBodies(app, REQUEST)).toMatchObject([{ checkerId: 'user-noor' }]);
  });

  test('carries the uploaded photo', async () => {
    const app = await openRequestForm();

    await chooseOption(app, 'Noor Haddad');
    await pressButton(app, 'Take photo');
    await pressButton(app, 'Send request');

    expect(await getRequestBodies(app, REQUEST)).toMatchObject([{ photoId: 'photo-1' }]);
  });

  test('leaves no photo on the phone', async () => {
    const app = await openRequestForm();

    await chooseOption(app, 'Noor Haddad');
    await pressButton(app, 'Take photo');
    await pressButton(app, 'Send request');
    await app.advanceTime(1000);

    expect(app.photo.discard).toHaveBeenCalled();
  });

  test('says why it was refused', async () => {
    const app = await openRequestForm();
    app.api.setResponse(REQUEST, buildErrorResponse(409, 'checker_unavailable'));

    await chooseOption(app, 'Noor Haddad');
    await pressButton(app, 'Send request');

    expect(await screen.findByText(/no longer on duty/)).toBeOnTheScreen();
  });

  test('no longer offers a colleague who turned out to be off duty', async () => {
    const app = await openRequestForm();
    await chooseOption(app, 'Noor Haddad');
    app.api.setResponse(REQUEST, buildErrorResponse(409, 'checker_unavailable'));
    app.api.setResponse('GET /administrations/administration-1/checkers', { body: [] });

    await pressButton(app, 'Send request');

    expect(await screen.findByText('No colleague is on duty')).toBeOnTheScreen();
  });

  test('that finishes after the nurse went back does not close another screen', async () => {
    const app = await openRequestForm();
    const response = createDeferred();
    app.api.setResponse(REQUEST, () => response.promise);
    await chooseOption(app, 'Noor Haddad');
    await pressButton(app, 'Send request');
    await pressButton(app, 'Back');

    response.resolve({ body: buildDoubleCheck() });
    await app.advanceTime(1000);

    expect(app.getPathname()).toBe(DOSE_ROUTE);
  });

  test('explains a denied camera', async () => {
    const app = await openRequestForm();
    app.services.camera.capturePhoto.mockResolvedValue({ kind: 'denied' });

    await pressButton(app, 'Take photo');

    expect(await screen.findByText('Roundwell may not use the camera')).toBeOnTheScreen();
  });

  test('offers a call to the coordinator when nobody is on duty', async () => {
    await openRequestForm([]);

    expect(await screen.findByText('No colleague is on duty')).toBeOnTheScreen();
    expect(getButton('Call the coordinator')).toBeEnabled();
  });
});

test('a late entry cannot be dated before its approval', async () => {
  const app = await openInsulin([buildApprovedCheck()], { now: toEpoch('13:02') });
  await pressButton(app, 'Given');
  await fireEvent(screen.getByLabelText('Given at'), 'valueChange', toEpoch('12:00'));
  await chooseOption(app, 'Visit ran late');

  await pressButton(app, 'Save');

  expect(screen.getByText('The earliest possible time is today 12:04.')).toBeOnTheScreen();
});
