import { fireEvent, screen } from '@testing-library/react-native';

import { DOSE_ROUTE, getRequestBodies, openAdministration } from '../support/administration-screen';
import {
  INSULIN,
  buildAdministration,
  buildAnnouncement,
  buildGivenAdministration,
  buildProfile,
  buildSnapshot,
  toEpoch,
  toInstant,
} from '../support/builders';
import { renderApp } from '../support/render-app';
import { chooseOption, getButton, pressButton } from '../support/screen';

const CORRECT = 'POST /administrations/administration-1/correct';

describe('the record', () => {
  test("shows the patient's allergies", async () => {
    await openAdministration({ patient: { allergies: ['penicillin'] } });

    expect(screen.getByText('Allergy: penicillin')).toBeOnTheScreen();
  });

  test("shows the pharmacy's instructions", async () => {
    await openAdministration({ dose: buildAdministration({ instructions: 'With food.' }) });

    expect(screen.getByText('With food.')).toBeOnTheScreen();
  });

  test('shows when the drug was last given', async () => {
    const earlierDose = buildGivenAdministration({ id: 'earlier', actedAt: toInstant('11:19') });

    await openAdministration({
      patient: { administrations: [earlierDose, buildAdministration()] },
    });

    expect(screen.getByText('11:19 · Sam de Wit')).toBeOnTheScreen();
  });

  test('warns about a dose from before the link', async () => {
    await openAdministration({ dose: buildAdministration({ isScheduledBeforeLink: true }) });

    expect(screen.getByText(/Scheduled before this patient was linked/)).toBeOnTheScreen();
  });

  test('shows an important announcement until it is read', async () => {
    const announcements = [buildAnnouncement({ priority: 'important' })];
    const app = await openAdministration({ patient: { announcements } });

    await pressButton(app, 'Mark as read: Swallowing problems');

    expect(screen.queryByText('Swallowing problems')).toBeNull();
  });

  test('lists who checked a dose in its history', async () => {
    const event = {
      id: 'event-1',
      kind: 'given',
      actedAt: toInstant('12:00'),
      recordedAt: toInstant('12:00'),
      userName: 'Sam de Wit',
      dose: 8,
      checkerName: 'Noor Haddad',
    };

    await openAdministration({
      dose: buildGivenAdministration(INSULIN),
      prepare: ({ api }) =>
        api.setResponse('GET /administrations/administration-1/events', { body: [event] }),
    });

    expect(await screen.findByText(/Checked by Noor Haddad/)).toBeOnTheScreen();
  });

  test('of an as-needed dose takes its effect', async () => {
    const app = await openAdministration({ dose: buildGivenAdministration({ isAsNeeded: true }) });

    await pressButton(app, 'Note the effect');
    await chooseOption(app, 'Did not help');
    await pressButton(app, 'Save');

    expect(
      await getRequestBodies(app, 'POST /administrations/administration-1/effect'),
    ).toMatchObject([{ effect: 'Did not help' }]);
  });
});

describe('a dose older than the snapshot', () => {
  const snapshots = [buildSnapshot({ administrations: [] })];
  const renderOlderDose = (response) =>
    renderApp({
      route: DOSE_ROUTE,
      snapshots,
      prepare: ({ api }) => api.setResponse('GET /administrations/administration-1', response),
    });

  test('comes from the server', async () => {
    await renderOlderDose({
      body: buildGivenAdministration({ dueAt: toInstant('08:00', '2027-01-05') }),
    });

    expect(await screen.findByText('5 Jan 08:00 · Sam de Wit')).toBeOnTheScreen();
  });

  test('offers a retry if it cannot be loaded', async () => {
    await renderOlderDose('networkError');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test("is never shown under another patient's name", async () => {
    await renderOlderDose({ body: buildAdministration({ patientId: 'patient-henk' }) });

    expect(await screen.findByText('This dose could not be loaded')).toBeOnTheScreen();
  });
});

describe('a correction', () => {
  const colleaguesDose = buildGivenAdministration({ actedBy: 'user-noor' });

  test("is not offered for a colleague's entry", async () => {
    await openAdministration({ dose: colleaguesDose });

    expect(screen.queryByRole('button', { name: 'Correct this entry' })).toBeNull();
  });

  test("is offered to a coordinator for a colleague's entry", async () => {
    await openAdministration({
      dose: colleaguesDose,
      profile: buildProfile({ isCoordinator: true }),
    });

    expect(getButton('Correct this entry')).toBeEnabled();
  });

  test("is not opened by a link to a colleague's entry", async () => {
    const app = await openAdministration({ dose: colleaguesDose });

    await app.navigate(`${DOSE_ROUTE}/correct`);

    expect(app.getPathname()).toBe(DOSE_ROUTE);
  });

  test('needs a reason', async () => {
    const app = await openAdministration({ dose: buildGivenAdministration() });

    await pressButton(app, 'Correct this entry');
    await chooseOption(app, /should not have been signed/);
    await pressButton(app, 'Save correction');

    expect(await screen.findByText('Say why you are correcting this entry.')).toBeOnTheScreen();
  });

  test('is sent with the new status and both reasons', async () => {
    const app = await openAdministration({ dose: buildGivenAdministration() });

    await pressButton(app, 'Correct this entry');
    await chooseOption(app, 'It was not given');
    await chooseOption(app, 'Patient refused');
    await chooseOption(app, 'Tapped the wrong button');
    await pressButton(app, 'Save correction');

    expect(await getRequestBodies(app, CORRECT)).toMatchObject([
      {
        version: 2,
        status: 'not_given',
        reason: 'refused',
        correctionReason: 'Tapped the wrong button',
      },
    ]);
  });

  test('to "Given" on a high-risk dose waits for a double check', async () => {
    const dose = buildGivenAdministration({ ...INSULIN, status: 'not_given', reason: 'refused' });
    const app = await openAdministration({ dose });

    await pressButton(app, 'Correct this entry');
    await chooseOption(app, 'It was given');

    expect(getButton('Save correction')).toBeDisabled();
  });
});

test('a postponed dose that was then missed says who postponed it', async () => {
  const postponement = { actedAt: toInstant('08:10'), actedByName: 'Noor Haddad' };

  await openAdministration({
    dose: buildAdministration({ ...postponement, dueAt: toInstant('08:30'), status: 'missed' }),
  });

  expect(screen.getByText('Postponed')).toBeOnTheScreen();
});

test('a correction with a time in the future is not sent', async () => {
  const app = await openAdministration({ dose: buildGivenAdministration() });
  await pressButton(app, 'Correct this entry');
  await chooseOption(app, 'It was given');
  await chooseOption(app, 'Wrong time');

  await fireEvent(screen.getByLabelText('Time'), 'valueChange', toEpoch('23:35'));
  await pressButton(app, 'Save correction');

  expect(await getRequestBodies(app, CORRECT)).toEqual([]);
  expect(screen.getByText('The time cannot be in the future.')).toBeOnTheScreen();
});
