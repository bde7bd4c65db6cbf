import { screen } from '@testing-library/react-native';

import { buildProfile, buildSnapshot } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const profile = buildProfile({ isCoordinator: true });
const candidate = {
  careNumber: '118340',
  name: 'Maria Visser',
  birthDate: '1941-03-14',
  linkedTeamId: null,
  linkedTeamName: null,
};

async function lookUpPatient(careNumber, response = { body: candidate }) {
  const app = await renderApp({ route: '/link-patient', profile, snapshots: [] });
  app.api.setResponse('POST /patients/lookup', response);
  await app.user.paste(screen.getByLabelText('Care number'), careNumber);
  await app.user.press(screen.getByRole('button', { name: 'Find patient' }));
  await app.advanceTime(100);
  return app;
}

function queryLinkButton() {
  return screen.queryByRole('button', { name: 'Link to Riverside' });
}

describe('linking', () => {
  test('shows the name and birth date before anything is linked', async () => {
    const app = await lookUpPatient('118340');

    expect(screen.getByText('Maria Visser')).toBeOnTheScreen();
    expect(screen.getByText('14 Mar 1941')).toBeOnTheScreen();
    expect(app.api.getRequests('POST /patients/link')).toEqual([]);
  });

  test('ignores spaces in the care number', async () => {
    const app = await lookUpPatient(' 118 340 ');

    expect(app.api.getRequests('POST /patients/lookup')[0].body).toEqual({ careNumber: '118340' });
  });

  test('links the confirmed patient to the selected team', async () => {
    const app = await lookUpPatient('118340');
    app.api.setResponse('POST /patients/link', { body: buildSnapshot() });

    await app.user.press(queryLinkButton());

    expect(await screen.findByText('Maria Visser is linked')).toBeOnTheScreen();
    expect(app.api.getRequests('POST /patients/link').map(({ body }) => body)).toEqual([
      { careNumber: '118340', teamId: 'team-riverside' },
    ]);
  });

  test('asks for a care number when the field is blank', async () => {
    await lookUpPatient('  ');

    expect(screen.getByText('Enter the care number.')).toBeOnTheScreen();
  });

  test('explains an unknown care number and keeps it', async () => {
    await lookUpPatient('999', buildErrorResponse(404, 'not_found'));

    expect(screen.getByText(/^No patient has this care number/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Care number')).toHaveDisplayValue('999');
  });

  test('withdraws the found patient when the number is edited', async () => {
    const app = await lookUpPatient('118340');

    await app.user.type(screen.getByLabelText('Care number'), '1');

    expect(queryLinkButton()).toBeNull();
  });

  test('does not offer another team’s patient', async () => {
    const body = { ...candidate, linkedTeamId: 'team-hillside', linkedTeamName: 'Hillside' };
    await lookUpPatient('118340', { body });

    expect(screen.getByText('Linked to Hillside')).toBeOnTheScreen();
    expect(queryLinkButton()).toBeNull();
  });

  test('keeps the found patient when linking fails', async () => {
    const app = await lookUpPatient('118340');
    app.api.setResponse('POST /patients/link', 'timeout');

    await app.user.press(queryLinkButton());

    expect(await screen.findByText(/^This is taking too long/)).toBeOnTheScreen();
    expect(screen.getByText('Maria Visser')).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    const app = await renderApp({ route: '/link-patient', profile });

    await app.goOffline();

    expect(screen.getByRole('button', { name: 'Find patient' })).toBeDisabled();
  });

  test('sends a nurse back to the patient list', async () => {
    const app = await renderApp({ route: '/link-patient' });

    expect(app.getPathname()).toBe('/patients');
  });
});

describe('unlinking', () => {
  const route = '/patient/patient-maria';

  async function confirmUnlinking(response) {
    const app = await renderApp({ route, profile });
    app.api.setResponse('POST /patients/patient-maria/unlink', response);
    await app.user.press(screen.getByRole('button', { name: 'Unlink patient' }));
    await app.user.press(screen.getByRole('button', { name: 'Unlink' }));
    await app.advanceTime(1000);
    return app;
  }

  test('returns to the patient list after confirmation', async () => {
    const app = await confirmUnlinking({ status: 204 });

    expect(app.getPathname()).toBe('/patients');
  });

  test('says so when it fails', async () => {
    await confirmUnlinking('timeout');

    expect(screen.getByText('Still linked')).toBeOnTheScreen();
  });

  test('is not offered to a nurse', async () => {
    await renderApp({ route });

    expect(screen.queryByRole('button', { name: 'Unlink patient' })).toBeNull();
  });
});
