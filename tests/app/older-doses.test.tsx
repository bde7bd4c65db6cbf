/** Doses that the snapshot no longer holds, and that are therefore fetched. */
import { screen } from '@testing-library/react-native';

import { DOSE_ROUTE } from '../support/administration-screen';
import { buildAdministration, buildSnapshot, toInstant } from '../support/builders';
import { renderApp } from '../support/render-app';
import { chooseOption, getButton, pressButton } from '../support/screen';

const MISSED_DOSE = buildAdministration({
  status: 'missed',
  dueAt: toInstant('12:00', '2027-01-08'),
});

async function signFromChartWithoutResponse() {
  const app = await renderApp({
    route: '/patient/patient-maria/chart',
    snapshots: [buildSnapshot({ administrations: [] })],
    prepare: ({ api }) => {
      api.setResponse('GET /patients/patient-maria/administrations', { body: [MISSED_DOSE] });
      api.setResponse('GET /administrations/administration-1', { body: MISSED_DOSE });
      api.setResponse('POST /administrations/administration-1/act', () => new Promise(() => {}));
    },
  });
  await pressButton(app, /Friday 8 January 12:00/);
  await pressButton(app, 'Given');
  await chooseOption(app, 'Visit ran late');
  await pressButton(app, 'Save');
  await app.advanceTime(1000);
  return app;
}

test('a waiting late entry shows in the chart', async () => {
  await signFromChartWithoutResponse();

  expect(getButton(/Friday 8 January 12:00.*Given, waiting to send/)).toBeOnTheScreen();
});

test('a dose with a waiting late entry cannot be signed again', async () => {
  const app = await signFromChartWithoutResponse();

  await app.navigate(DOSE_ROUTE);

  expect(await screen.findByText('12:05 · waiting to send')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Given' })).toBeNull();
});
