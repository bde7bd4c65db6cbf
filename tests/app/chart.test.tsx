import { screen } from '@testing-library/react-native';

import { buildGivenAdministration, buildSnapshot, toInstant } from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { getButton, pressButton } from '../support/screen';

const LIST = 'GET /patients/patient-maria/administrations';
const EXPORT = 'GET /patients/patient-maria/administration-chart';
const PDF_BYTES = new Uint8Array([37, 80, 68, 70]);

const FRIDAY_DOSE = buildGivenAdministration({
  id: 'friday-dose',
  dueAt: toInstant('12:00', '2027-01-08'),
});

function openChart({ response = { body: [FRIDAY_DOSE] }, snapshot = buildSnapshot() } = {}) {
  return renderApp({
    route: '/patient/patient-maria/chart',
    snapshots: [snapshot],
    prepare: ({ api }) => {
      api.setResponse(LIST, response);
      api.setResponse(EXPORT, { body: PDF_BYTES.buffer });
    },
  });
}

describe('the week grid', () => {
  test('opens on the seven days that end today', async () => {
    const app = await openChart();

    expect(screen.getByRole('heading', { name: '6–12 January' })).toBeOnTheScreen();
    expect(app.api.getRequests(LIST)[0].params).toEqual({ from: '2027-01-06', to: '2027-01-12' });
    expect(getButton('Next week')).toBeDisabled();
  });

  test('opens the record of a cell', async () => {
    const app = await openChart();

    await pressButton(app, /Friday 8 January 12:00/);

    expect(app.getPathname()).toBe('/patient/patient-maria/administration/friday-dose');
  });

  test('shows a skeleton, not an empty week, while another week loads', async () => {
    const app = await openChart();
    app.api.setResponse(LIST, () => new Promise(() => {}));

    await pressButton(app, 'Previous week');

    expect(screen.getByRole('heading', { name: '30 Dec – 5 Jan' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading the chart')).toBeOnTheScreen();
  });

  test('says when a week has no doses', async () => {
    await openChart({ response: { body: [] }, snapshot: buildSnapshot({ administrations: [] }) });

    expect(await screen.findByText('No doses in this week')).toBeOnTheScreen();
  });

  test('is marked incomplete if only the phone’s doses are available', async () => {
    await openChart({ response: buildErrorResponse(500, 'internal') });

    expect(await screen.findByText('This week is incomplete')).toBeOnTheScreen();
    expect(getButton(/Tuesday 12 January 12:00/)).toBeOnTheScreen();
  });

  test('loads after a retry', async () => {
    const app = await openChart({ response: buildErrorResponse(500, 'internal') });
    app.api.setResponse(LIST, { body: [FRIDAY_DOSE] });

    await pressButton(app, 'Try again');

    expect(await screen.findByRole('button', { name: /Friday 8 January/ })).toBeOnTheScreen();
  });

  test('says that an earlier week needs a connection', async () => {
    const app = await openChart();
    await app.goOffline();

    await pressButton(app, 'Previous week');

    expect(screen.getByText('The full chart needs a connection.')).toBeOnTheScreen();
  });
});

describe('the PDF', () => {
  test('of the chosen month goes to the share sheet', async () => {
    const app = await openChart();
    await pressButton(app, 'Export month as PDF');
    await pressButton(app, 'Previous month');

    await pressButton(app, 'Share PDF');
    await app.advanceTime(0);

    expect(app.api.getRequests(EXPORT)).toMatchObject([{ params: { month: '2026-12' } }]);
    expect(app.services.fileSharing.sharePdf).toHaveBeenCalledWith({
      name: 'administration-chart-118340-2026-12.pdf',
      bytes: PDF_BYTES,
    });
  });

  test('is not shared when the server answers with an error', async () => {
    const app = await openChart();
    app.api.setResponse(EXPORT, buildErrorResponse(500, 'internal'));
    await pressButton(app, 'Export month as PDF');

    await pressButton(app, 'Share PDF');

    expect(await screen.findByText('The PDF was not shared')).toBeOnTheScreen();
    expect(app.services.fileSharing.sharePdf).not.toHaveBeenCalled();
  });

  test('needs a connection', async () => {
    const app = await openChart();

    await app.goOffline();

    expect(getButton('Export needs a connection')).toBeDisabled();
  });
});
