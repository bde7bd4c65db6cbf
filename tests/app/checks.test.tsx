import { screen } from '@testing-library/react-native';

import { getRequestBodies } from '../support/administration-screen';
import {
  INSULIN,
  buildAdministration,
  buildAnnouncement,
  buildDoubleCheck,
  buildProfile,
  buildSnapshot,
  toEpoch,
} from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { getButton, getOpenModal, pressButton } from '../support/screen';

const DECIDE = 'POST /double-checks/check-1/decide';
const APPROVE_LABEL = 'Approve Insulin aspart for Maria Visser';
const REJECT_LABEL = 'Reject Insulin aspart for Maria Visser';

function openChecks({ check = buildDoubleCheck(), dose = {}, ...options } = {}) {
  const administration = buildAdministration({ ...INSULIN, ...dose, doubleChecks: [check] });
  return renderApp({
    route: '/checks',
    profile: buildProfile({ id: 'user-noor', name: 'Noor Haddad' }),
    snapshots: [buildSnapshot({ allergies: ['penicillin'], administrations: [administration] })],
    prepare: ({ api }) => {
      api.setResponse(DECIDE, { body: check });
      api.setResponse('GET /photos/photo-1', { body: Uint8Array.of(0xff, 0xd8).buffer });
    },
    ...options,
  });
}

test.each(['Maria Visser', '14 Mar 1941', 'Allergy: penicillin', '8 units', 'Sam de Wit'])(
  'a pending check shows "%s"',
  async (text) => {
    await openChecks();

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('a pending check shows the patient’s unread important announcement', async () => {
  const administration = buildAdministration({ ...INSULIN, doubleChecks: [buildDoubleCheck()] });
  const announcement = buildAnnouncement({ title: 'Nothing by mouth', priority: 'important' });

  await openChecks({
    snapshots: [
      buildSnapshot({ administrations: [administration], announcements: [announcement] }),
    ],
  });

  expect(screen.getByText('Nothing by mouth')).toBeOnTheScreen();
});

test('a failed download is not shown as an empty inbox', async () => {
  await openChecks({
    isSynced: false,
    prepare: ({ api }) => api.setResponse('GET /patients', buildErrorResponse(500, 'internal')),
  });

  expect(await screen.findByText('Your double checks could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText('None waiting for you')).toBeNull();
});

test('a dose named by phone shows the mg that the requester entered', async () => {
  await openChecks({
    check: buildDoubleCheck({ dose: 1.5 }),
    dose: { doseSource: 'advice', dose: null, unit: 'mg' },
  });

  expect(screen.getByText('1.5 mg')).toBeOnTheScreen();
});

test("a colleague's check is not listed", async () => {
  await openChecks({ check: buildDoubleCheck({ checkerId: 'user-eva' }) });

  expect(screen.getByText('No checks waiting')).toBeOnTheScreen();
});

test('an off-duty user is told why no checks arrive', async () => {
  await openChecks({ profile: buildProfile({ onDuty: false }) });

  expect(screen.getByText('You are off duty')).toBeOnTheScreen();
});

test('approving sends the decision', async () => {
  const app = await openChecks();

  await pressButton(app, APPROVE_LABEL);

  expect(await getRequestBodies(app, DECIDE)).toEqual([{ decision: 'approved' }]);
});

test('a refused approval says why', async () => {
  const app = await openChecks();
  app.api.setResponse(DECIDE, buildErrorResponse(409, 'check_expired'));

  await pressButton(app, APPROVE_LABEL);

  expect(await screen.findByText('This double check has expired.')).toBeOnTheScreen();
});

test('rejecting needs a note', async () => {
  const app = await openChecks();

  await pressButton(app, REJECT_LABEL);
  await pressButton(app, 'Send rejection');

  expect(await screen.findByText('Tell your colleague what is wrong.')).toBeOnTheScreen();
});

test('rejecting sends the note', async () => {
  const app = await openChecks();

  await pressButton(app, REJECT_LABEL);
  await app.user.paste(await screen.findByLabelText('Note'), 'That is 18 units.');
  await pressButton(app, 'Send rejection');

  expect(await getRequestBodies(app, DECIDE)).toEqual([
    { decision: 'rejected', note: 'That is 18 units.' },
  ]);
});

test('a failed rejection keeps the note', async () => {
  const app = await openChecks();
  app.api.setResponse(DECIDE, 'timeout');

  await pressButton(app, REJECT_LABEL);
  await app.user.paste(await screen.findByLabelText('Note'), 'That is 18 units.');
  await pressButton(app, 'Send rejection');

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('That is 18 units.');
});

test('deciding is disabled offline', async () => {
  const app = await openChecks();

  await app.goOffline();

  expect(getButton(APPROVE_LABEL)).toBeDisabled();
});

test('an expired check moves to the earlier ones', async () => {
  await openChecks({ now: toEpoch('12:34') });

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: APPROVE_LABEL })).toBeNull();
});

test('the photo opens in a zoomable view', async () => {
  const app = await openChecks({ check: buildDoubleCheck({ photoId: 'photo-1' }) });

  await pressButton(app, 'Enlarge the photo of the prepared dose');

  expect(getButton('Zoom')).toBeEnabled();
});

test('the idle warning shows above the enlarged photo', async () => {
  const app = await openChecks({ check: buildDoubleCheck({ photoId: 'photo-1' }) });
  await pressButton(app, 'Enlarge the photo of the prepared dose');

  await app.skipTime(14.5 * 60_000);

  // The root view's own copy of the warning hides its siblings from the default query.
  const warning = getOpenModal().getByText('Are you still there?', { hidden: true });
  expect(warning).toBeOnTheScreen();
});
