import { screen } from '@testing-library/react-native';

import { DoseRow } from '@/ui/dose/dose-row';
import { ListRow } from '@/ui/primitives/list-row';
import { ScreenFrame } from '@/ui/primitives/screen-frame';
import { RoundPatientHeader } from '@/ui/round/round-patient-header';

import { toEpoch } from '../support/builders';
import { renderApp } from '../support/render-app';
import { buildTeam, buildTeamPatient } from '../support/team-builders';

function mockWithSpy(path, componentName) {
  const actual = jest.requireActual(path);
  return { ...actual, [componentName]: jest.fn(actual[componentName]) };
}

jest.mock('@/ui/dose/dose-row', () => mockWithSpy('@/ui/dose/dose-row', 'DoseRow'));
jest.mock('@/ui/primitives/list-row', () => mockWithSpy('@/ui/primitives/list-row', 'ListRow'));
jest.mock('@/ui/primitives/screen-frame', () =>
  mockWithSpy('@/ui/primitives/screen-frame', 'ScreenFrame'),
);
jest.mock('@/ui/round/round-patient-header', () =>
  mockWithSpy('@/ui/round/round-patient-header', 'RoundPatientHeader'),
);

const DOSE_ID = 'order-0-0-2027-01-12-12';
const OVERVIEW_ROUTE = '/patient/patient-0';

/** Opens `route` for a team of three, and forgets the renders and writes of the start. */
async function renderTeam(route) {
  const app = await renderApp({ route, snapshots: buildTeam(3), now: toEpoch('12:05:02') });
  [DoseRow, ListRow, ScreenFrame, RoundPatientHeader, app.services.bulkStorage.setItem].forEach(
    (spy) => jest.mocked(spy).mockClear(),
  );
  return app;
}

function listRenders(component, getName) {
  return [...new Set(jest.mocked(component).mock.calls.map(([props]) => getName(props)))];
}

function listRenderedDoseIds() {
  return listRenders(DoseRow, ({ medication }) => medication.id);
}

async function pressGiven(app) {
  await app.user.press(screen.getByRole('button', { name: /^Given: Medicine 1.*Ada Aalders/ }));
  await app.advanceTime(100);
}

test.each(['/round', OVERVIEW_ROUTE])('Given on %s renders only that dose’s row', async (route) => {
  const app = await renderTeam(route);

  await pressGiven(app);

  expect(listRenderedDoseIds()).toEqual([DOSE_ID]);
});

test('Given on the Round tab renders only that patient’s card', async () => {
  const app = await renderTeam('/round');

  await pressGiven(app);

  expect(listRenders(RoundPatientHeader, ({ patient }) => patient.name)).toEqual(['Ada Aalders']);
});

test('Given shows on its row while the server has not answered', async () => {
  const app = await renderTeam('/round');
  app.api.setFallback(() => new Promise(() => {}));

  await pressGiven(app);

  expect(screen.getByText('12:05 · waiting to send')).toBeOnTheScreen();
});

test('Given stores only that patient again', async () => {
  const app = await renderTeam('/round');

  await pressGiven(app);

  const keys = app.services.bulkStorage.setItem.mock.calls.map(([key]) => key);
  expect(keys.filter((key) => key.includes('/patient/'))).toEqual(['session/patient/patient-0']);
});

test('a new snapshot renders only the dose that differs', async () => {
  const app = await renderTeam(OVERVIEW_ROUTE);
  const [patient] = app.api.snapshots;
  const administrations = patient.administrations.map((dose) =>
    dose.id === DOSE_ID ? { ...dose, dose: 2 } : dose,
  );

  app.api.setSnapshot({ ...patient, administrations });
  await app.sync();

  expect(listRenderedDoseIds()).toEqual([DOSE_ID]);
});

test('a change to one patient renders only that row of the patient list', async () => {
  const app = await renderTeam('/patients');

  app.api.setSnapshot(app.api.snapshots[1]);
  await app.sync();

  expect(listRenders(ListRow, ({ title }) => title)).toEqual(['Bram Aalders']);
});

test('a list of 300 patients starts with ten rows', async () => {
  jest.mocked(ListRow).mockClear();

  await renderApp({ route: '/patients', snapshots: buildTeam(300) });

  expect(listRenders(ListRow, ({ title }) => title)).toHaveLength(10);
});

test.each([
  ['today', 8],
  ['medication', 5],
])('the %s tab of a patient with 30 orders starts with %i of them', async (tab, rowCount) => {
  jest.mocked(DoseRow).mockClear();

  await renderApp({ route: `${OVERVIEW_ROUTE}?tab=${tab}`, snapshots: [buildTeamPatient(0, 30)] });

  expect(listRenderedDoseIds()).toHaveLength(rowCount);
});

test.each(['/patients', '/round', OVERVIEW_ROUTE])(
  'ticks and a poll within one minute do not render %s',
  async (route) => {
    const app = await renderTeam(route);

    await app.advanceTime(55_000);

    expect(ScreenFrame).not.toHaveBeenCalled();
  },
);

test('a dose on an idle Round tab shows as missed at the first tick after its deadline', async () => {
  const app = await renderApp({ route: '/round', now: toEpoch('12:59:55') });
  await app.advanceTime(5_000);

  await app.advanceTime(5_000);

  expect(screen.getByRole('button', { name: /^Earlier rounds.*1 missed/ })).toBeOnTheScreen();
});

test('an absence that began within the current minute shows once it is downloaded', async () => {
  const app = await renderTeam('/patients');
  await app.advanceTime(20_000);
  const startsAt = new Date().toISOString();

  app.api.setSnapshot({
    ...app.api.snapshots[0],
    absences: [{ id: 'absence-1', kind: 'hospital', startsAt, endsAt: null }],
  });
  await app.sync();

  expect(screen.getByText('In hospital')).toBeOnTheScreen();
});
