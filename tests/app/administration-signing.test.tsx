import { fireEvent, screen } from '@testing-library/react-native';

import { DOSE_ROUTE, getRequestBodies, openAdministration } from '../support/administration-screen';
import {
  buildAdministration,
  buildGivenAdministration,
  buildReport,
  buildSnapshot,
  toEpoch,
  toInstant,
} from '../support/builders';
import { chooseOption, getButton, getOpenModal, pressButton } from '../support/screen';

describe('Given', () => {
  test('is sent after one tap', async () => {
    const app = await openAdministration();

    await pressButton(app, 'Given');

    expect(await getRequestBodies(app)).toMatchObject([{ action: 'given', version: 1 }]);
  });

  test('returns to Patient overview', async () => {
    const app = await openAdministration();

    await pressButton(app, 'Given');

    expect(app.getPathname()).toBe('/patient/patient-maria');
  });

  test('is confirmed with the name of the patient', async () => {
    const app = await openAdministration();

    await pressButton(app, 'Given');

    expect(screen.getByText('Maria Visser: Metformin signed as given')).toBeOnTheScreen();
  });

  test('is saved once after a double tap', async () => {
    const app = await openAdministration();
    app.services.bulkStorage.setItem.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 500)),
    );

    await fireEvent.press(getButton('Given'));
    await fireEvent.press(getButton('Given'));
    await app.advanceTime(500);

    expect(await getRequestBodies(app)).toHaveLength(1);
  });

  test('stays on the screen if the phone cannot store it', async () => {
    const app = await openAdministration();
    app.services.bulkStorage.setItem.mockRejectedValue(new Error('disk full'));

    await pressButton(app, 'Given');

    expect(app.getPathname()).toBe(DOSE_ROUTE);
  });

  test('more than an hour early asks first', async () => {
    const app = await openAdministration({
      dose: buildAdministration({ dueAt: toInstant('18:00') }),
    });

    await pressButton(app, 'Given');

    expect(await screen.findByText('This dose is not due until 18:00.')).toBeOnTheScreen();
    expect(await getRequestBodies(app)).toEqual([]);
  });

  test('more than an hour early carries the confirmation', async () => {
    const app = await openAdministration({
      dose: buildAdministration({ dueAt: toInstant('18:00') }),
    });

    await pressButton(app, 'Given');
    await pressButton(app, 'Yes, sign as given');

    expect(await getRequestBodies(app)).toMatchObject([{ isEarlyConfirmed: true }]);
  });

  test('after a report asks first', async () => {
    const app = await openAdministration({
      dose: buildAdministration({ reports: [buildReport()] }),
    });

    await pressButton(app, 'Given');

    expect(await screen.findByText('Already reported as given')).toBeOnTheScreen();
  });

  test('is confirmed for the dose that the nurse saw, not for a later change', async () => {
    const dose = buildAdministration({ dueAt: toInstant('18:00') });
    const app = await openAdministration({ dose });
    await pressButton(app, 'Given');
    app.api.setSnapshot(buildSnapshot({ administrations: [{ ...dose, dose: 2, version: 2 }] }));
    await app.sync();

    await pressButton(app, 'Yes, sign as given');

    expect(await getRequestBodies(app)).toMatchObject([{ version: 1 }]);
  });

  test('asks first if the dose changed while it was on screen', async () => {
    const app = await openAdministration();
    app.api.setSnapshot(
      buildSnapshot({ administrations: [buildAdministration({ dose: 2, version: 2 })] }),
    );
    await app.sync();

    await pressButton(app, 'Given');

    expect(
      await screen.findByText(
        /^It was Metformin 500 mg, 1 tablet, oral. It is now Metformin 500 mg, 2 tablets/,
      ),
    ).toBeOnTheScreen();
    expect(await getRequestBodies(app)).toEqual([]);
  });

  test('is held back for a note if the dose became missed during the confirmation', async () => {
    const dose = buildAdministration({ reports: [buildReport()] });
    const app = await openAdministration({ dose, now: toEpoch('12:59') });
    await pressButton(app, 'Given');
    await app.skipTime(120_000);

    await pressButton(app, 'Yes, sign as given');

    expect(await getRequestBodies(app)).toEqual([]);
    expect(getOpenModal().getByText(/needs a note/)).toBeOnTheScreen();
  });

  test("is not offered for tomorrow's dose", async () => {
    await openAdministration({
      dose: buildAdministration({ dueAt: toInstant('08:00', '2027-01-13') }),
    });

    expect(screen.queryByRole('button', { name: 'Given' })).toBeNull();
  });
});

describe('Not given', () => {
  test('is blocked without a reason', async () => {
    const app = await openAdministration();

    await pressButton(app, 'Not given');
    await pressButton(app, 'Save');

    expect(await screen.findByText('A reason is required.')).toBeOnTheScreen();
    expect(await getRequestBodies(app)).toEqual([]);
  });

  test('is sent with its reason', async () => {
    const app = await openAdministration();

    await pressButton(app, 'Not given');
    await chooseOption(app, 'Patient refused');
    await pressButton(app, 'Save');

    expect(await getRequestBodies(app)).toMatchObject([{ action: 'not_given', reason: 'refused' }]);
  });

  test('returns to Patient overview once its sheet has closed', async () => {
    const app = await openAdministration();

    await pressButton(app, 'Not given');
    await chooseOption(app, 'Patient refused');
    await pressButton(app, 'Save');
    await app.advanceTime(1000);

    expect(app.getPathname()).toBe('/patient/patient-maria');
  });

  test('says above its sheet that the phone could not store it', async () => {
    const app = await openAdministration();
    app.services.bulkStorage.setItem.mockRejectedValue(new Error('disk full'));

    await pressButton(app, 'Not given');
    await chooseOption(app, 'Patient refused');
    await pressButton(app, 'Save');

    expect(getOpenModal().getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('for "Other" does not take white space as a note', async () => {
    const app = await openAdministration();

    await pressButton(app, 'Not given');
    await chooseOption(app, 'Other');
    await app.user.paste(screen.getByLabelText('Note'), '   ');
    await pressButton(app, 'Save');

    expect(await screen.findByText('Describe the reason.')).toBeOnTheScreen();
  });
});

describe('Postpone', () => {
  test('is sent with the chosen minutes', async () => {
    const app = await openAdministration();

    await pressButton(app, 'Postpone');
    await chooseOption(app, /Until 12:30/);
    await pressButton(app, 'Save');

    expect(await getRequestBodies(app)).toMatchObject([
      { action: 'postpone', postponeMinutes: 30 },
    ]);
  });

  test('offers no time that has passed', async () => {
    const app = await openAdministration({ now: toEpoch('12:20') });

    await pressButton(app, 'Postpone');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
  });

  test('is not offered a second time', async () => {
    await openAdministration({
      dose: buildAdministration({ status: 'postponed', postponeUntil: null }),
    });

    expect(screen.queryByRole('button', { name: 'Postpone' })).toBeNull();
  });
});

describe('a late entry', () => {
  const missedDose = buildAdministration({ dueAt: toInstant('08:30') });

  test('needs a note', async () => {
    const app = await openAdministration({ dose: missedDose });

    await pressButton(app, 'Given');
    await pressButton(app, 'Save');

    expect(await screen.findByText('A note is required.')).toBeOnTheScreen();
  });

  test('is sent with the true time and a preset note', async () => {
    const app = await openAdministration({ dose: missedDose });

    await pressButton(app, 'Given');
    await fireEvent(await screen.findByLabelText('Given at'), 'valueChange', toEpoch('11:19'));
    await chooseOption(app, 'Visit ran late');
    await pressButton(app, 'Save');

    expect(await getRequestBodies(app)).toMatchObject([
      { action: 'given', actedAt: '2027-01-12T10:19:00.000Z', note: 'Visit ran late' },
    ]);
  });

  test('with the note "Given on time" is sent with the due time', async () => {
    const app = await openAdministration({ dose: missedDose });

    await pressButton(app, 'Given');
    await chooseOption(app, 'Given on time, signed late');
    await pressButton(app, 'Save');

    expect(await getRequestBodies(app)).toMatchObject([{ actedAt: '2027-01-12T07:30:00.000Z' }]);
  });

  test('with the note "Given on time" keeps a time that the nurse picked', async () => {
    const app = await openAdministration({ dose: missedDose });

    await pressButton(app, 'Given');
    await fireEvent(await screen.findByLabelText('Given at'), 'valueChange', toEpoch('08:50'));
    await chooseOption(app, 'Given on time, signed late');
    await pressButton(app, 'Save');

    expect(await getRequestBodies(app)).toMatchObject([{ actedAt: '2027-01-12T07:50:00.000Z' }]);
  });

  test.each([
    [toEpoch('23:35'), 'The time cannot be in the future.'],
    [toEpoch('08:35', '2027-01-11'), 'The earliest possible time is today 00:00.'],
  ])('at an impossible time is not sent (%#)', async (actedAt, errorText) => {
    const app = await openAdministration({ dose: missedDose });

    await pressButton(app, 'Given');
    await fireEvent(await screen.findByLabelText('Given at'), 'valueChange', actedAt);
    await chooseOption(app, 'Visit ran late');
    await pressButton(app, /^(Save|Confirm and save)$/);

    expect(await getRequestBodies(app)).toEqual([]);
    expect(screen.getByText(errorText)).toBeOnTheScreen();
  });

  test('is sent once its time is corrected', async () => {
    const app = await openAdministration({ dose: missedDose });
    await pressButton(app, 'Given');
    await fireEvent(await screen.findByLabelText('Given at'), 'valueChange', toEpoch('23:35'));
    await chooseOption(app, 'Visit ran late');
    await pressButton(app, 'Save');

    await fireEvent(screen.getByLabelText('Given at'), 'valueChange', toEpoch('08:35'));
    await pressButton(app, 'Save');

    expect(await getRequestBodies(app)).toMatchObject([{ actedAt: '2027-01-12T07:35:00.000Z' }]);
  });

  test('after an order change carries the confirmation', async () => {
    const app = await openAdministration({ dose: { ...missedDose, isOutdated: true } });

    await pressButton(app, 'Given');
    await chooseOption(app, 'Visit ran late');
    await pressButton(app, 'Confirm and save');

    expect(await getRequestBodies(app)).toMatchObject([{ isOutdatedConfirmed: true }]);
  });
});

describe('an advised dose', () => {
  test('without advice is sent with the mg named by phone', async () => {
    const dose = buildAdministration({ doseSource: 'advice', dose: null, unit: 'mg' });
    const app = await openAdministration({ dose });

    await pressButton(app, 'Given');
    await app.user.paste(await screen.findByLabelText(/advised by phone/), '1,5');
    await app.user.paste(screen.getByLabelText('Note'), 'Dr Smit, 12:00');
    await pressButton(app, 'Save');

    expect(await getRequestBodies(app)).toMatchObject([{ dose: 1.5, note: 'Dr Smit, 12:00' }]);
  });

  test('is repeated above the buttons without the strength of its tablet', async () => {
    const advised = { drug: 'Phenprocoumon', strength: '3 mg', doseSource: 'advice', unit: 'mg' };

    await openAdministration({
      dose: buildAdministration({ ...advised, dose: 1.5, isChanged: true }),
    });

    expect(screen.getByText('Phenprocoumon · 1.5 mg')).toBeOnTheScreen();
  });

  test('of 0 mg cannot be signed as given', async () => {
    await openAdministration({
      dose: buildAdministration({ doseSource: 'advice', dose: 0, unit: 'mg', missedAfter: null }),
    });

    expect(getButton('Given')).toBeDisabled();
  });
});

describe('a dose that a colleague signed', () => {
  const dose = buildGivenAdministration({ actedBy: 'user-noor', actedByName: 'Noor Haddad' });

  test('can be reported as given again', async () => {
    const app = await openAdministration({ dose });

    await pressButton(app, 'Did you give it too? Report it');
    await pressButton(app, 'Report to my team');

    expect(await getRequestBodies(app)).toMatchObject([{ action: 'report_given' }]);
  });

  test('shows as a possible double dose before the report is sent', async () => {
    const app = await openAdministration({ dose });
    await app.goOffline();

    await pressButton(app, 'Did you give it too? Report it');
    await pressButton(app, 'Report to my team');
    await app.advanceTime(1000);

    expect(screen.getByText('Possible double dose')).toBeOnTheScreen();
  });

  test('cannot be reported with a time in the future', async () => {
    const app = await openAdministration({ dose });

    await pressButton(app, 'Did you give it too? Report it');
    await fireEvent(await screen.findByLabelText('Given at'), 'valueChange', toEpoch('23:35'));
    await pressButton(app, 'Report to my team');

    expect(await getRequestBodies(app)).toEqual([]);
  });
});
