import { buildAdministration, buildSnapshot } from './builders';
import { renderApp } from './render-app';

export const DOSE_ROUTE = '/patient/patient-maria/administration/administration-1';
const ACT = 'POST /administrations/administration-1/act';

/** Opens Administration detail from Patient overview, as a nurse would. */
export async function openAdministration({
  dose = buildAdministration(),
  patient = {},
  ...options
} = {}) {
  const snapshots = [buildSnapshot({ administrations: [dose], ...patient })];
  const app = await renderApp({ route: '/patient/patient-maria', snapshots, ...options });
  await app.navigate(DOSE_ROUTE);
  return app;
}

export async function getRequestBodies(app, route = ACT) {
  await app.advanceTime(0);
  return app.api.getRequests(route).map(({ body }) => body);
}
