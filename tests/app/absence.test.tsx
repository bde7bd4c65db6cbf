import { fireEvent, screen } from '@testing-library/react-native';

import { getRequestBodies } from '../support/administration-screen';
import { buildSnapshot, toEpoch, toInstant } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { chooseOption, getButton, pressButton } from '../support/screen';

const CREATE = 'POST /patients/patient-maria/absences';
const END = 'POST /absences/absence-1/end';

const HOSPITAL_STAY = {
  id: 'absence-1',
  kind: 'hospital',
  startsAt: toInstant('09:00'),
  endsAt: null,
  note: 'Ward 4B',
};
const PLANNED_LEAVE = {
  ...HOSPITAL_STAY,
  kind: 'leave',
  startsAt: toInstant('09:00', '2027-01-15'),
};

function openAbsence(absences = []) {
  return renderApp({
    route: '/patient/patient-maria/absence',
    snapshots: [buildSnapshot({ absences })],
    prepare: ({ api }) => {
      api.setResponse(CREATE, ({ body }) => {
        api.setSnapshot(buildSnapshot({ absences: [body] }));
        return { body };
      });
      api.setResponse(END, () => {
        api.setSnapshot(buildSnapshot());
        return { body: {} };
      });
    },
  });
}

async function startHospitalStay() {
  const app = await openAbsence();
  await pressButton(app, 'Add absence');
  await chooseOption(app, 'In hospital');
  return app;
}

function pickTime(label, time) {
  return fireEvent(screen.getByLabelText(label), 'valueChange', time);
}

describe('a new absence', () => {
  test('starts now and has no end by default', async () => {
    const app = await startHospitalStay();

    await pressButton(app, 'Save');

    expect(await getRequestBodies(app, CREATE)).toMatchObject([
      { kind: 'hospital', startsAt: expect.stringContaining('2027-01-12T11:05'), endsAt: null },
    ]);
  });

  test('is listed with its period and note once saved', async () => {
    const app = await startHospitalStay();
    await pickTime('Away from', toEpoch('08:00'));
    await chooseOption(app, 'Choose a date');
    await pickTime('Expected back', toEpoch('16:00', '2027-01-20'));
    await app.user.paste(screen.getByLabelText('Note'), ' Ward 4B ');

    await pressButton(app, 'Save');
    await app.advanceTime(500);

    expect(screen.getByText('Today 08:00')).toBeOnTheScreen();
    expect(screen.getByText('20 Jan 16:00')).toBeOnTheScreen();
    expect(screen.getByText('Ward 4B')).toBeOnTheScreen();
  });

  test('needs a kind', async () => {
    const app = await openAbsence();
    await pressButton(app, 'Add absence');

    await pressButton(app, 'Save');

    expect(await screen.findByText('Choose where the patient is.')).toBeOnTheScreen();
  });

  test('cannot end before it starts', async () => {
    const app = await startHospitalStay();
    await chooseOption(app, 'Choose a date');
    await pickTime('Expected back', toEpoch('08:00'));

    await pressButton(app, 'Save');

    expect(await screen.findByText('The return must be after the start.')).toBeOnTheScreen();
  });

  test('cannot start more than 14 days ago', async () => {
    const app = await startHospitalStay();
    await pickTime('Away from', toEpoch('12:00', '2026-12-29'));

    await pressButton(app, 'Save');

    expect(await screen.findByText('The start can be at most 14 days ago.')).toBeOnTheScreen();
  });

  test('keeps its input when the server refuses it', async () => {
    const app = await startHospitalStay();
    app.api.setResponse(CREATE, buildErrorResponse(409, 'absence_overlaps'));

    await pressButton(app, 'Save');

    expect(await screen.findByText('This overlaps with another absence.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'In hospital' })).toBeChecked();
  });
});

describe('a return', () => {
  test('ends the absence at the chosen time', async () => {
    const app = await openAbsence([HOSPITAL_STAY]);
    await pressButton(app, 'Record return');
    await pickTime('Back at', toEpoch('11:30'));

    await pressButton(app, 'Save');

    expect(await getRequestBodies(app, END)).toEqual([{ endsAt: '2027-01-12T10:30:00.000Z' }]);
  });

  test('before the start is not sent', async () => {
    const app = await openAbsence([HOSPITAL_STAY]);
    await pressButton(app, 'Record return');
    await pickTime('Back at', toEpoch('08:00'));

    await pressButton(app, 'Save');

    expect(screen.getByText('The return must be after the start.')).toBeOnTheScreen();
    expect(await getRequestBodies(app, END)).toEqual([]);
  });

  test('is not offered for a planned absence', async () => {
    await openAbsence([PLANNED_LEAVE]);

    expect(screen.getByText('Planned')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Record return' })).toBeNull();
  });
});

test('withdrawing ends an absence at its start', async () => {
  const app = await openAbsence([PLANNED_LEAVE]);
  await pressButton(app, /^Withdraw: On leave/);

  await pressButton(app, 'Yes, withdraw it');

  expect(await getRequestBodies(app, END)).toEqual([{ endsAt: '2027-01-15T08:00:00.000Z' }]);
});

test('an absence that has ended is not listed', async () => {
  await openAbsence([{ ...HOSPITAL_STAY, endsAt: toInstant('12:00') }]);

  expect(screen.getByText('No absence planned')).toBeOnTheScreen();
});

test('offline, the screen says that changes need a connection', async () => {
  const app = await openAbsence([HOSPITAL_STAY]);

  await app.goOffline();

  expect(screen.getByText('Adding or changing an absence needs a connection.')).toBeOnTheScreen();
  expect(getButton('Add absence')).toBeDisabled();
  expect(getButton('Record return')).toBeDisabled();
});
