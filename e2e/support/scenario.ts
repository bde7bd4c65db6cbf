import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Schemas } from '@/models/api';

import { createApiClient } from './api-client';
import { createConsoleActions } from './console-actions';
import type { PreparedScenario, ScenarioName, ScenarioSpec } from './scenario-types';

type Administration = Schemas['AdministrationResponse'];

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

const DEFAULT_LOCAL_HOUR = 12;

/**
 * Creates an organisation with its own users and patients. Its time zone is the one in which the
 * hour is now `localHour`, so that a test behaves the same at any time of day.
 */
export async function createScenario(
  source: ScenarioName | ScenarioSpec,
  { localHour = DEFAULT_LOCAL_HOUR } = {},
) {
  const prepared = await createApiClient().post<PreparedScenario>('/dev/scenarios', {
    source,
    localHour,
  });
  const { users, patients } = prepared;
  const api = {
    coordinator: createApiClient(users.coordinator.token),
    nurse: createApiClient(users.nurse.token),
    checker: createApiClient(users.checker.token),
    pharmacy: createApiClient(prepared.pharmacyKey),
  };

  function getFirstPatient() {
    if (!patients[0]) throw new Error('the scenario has no patients');
    return patients[0];
  }

  /** Returns the server's current record of today's first administration of `drug`. */
  async function getAdministration(drug?: string) {
    const path = `/patients/${getFirstPatient().id}/administrations`;
    const rows = await api.checker.get<Administration[]>(path);
    const administration = rows.find((row) => drug === undefined || row.drug === drug);
    expect(administration, `an administration of ${drug ?? 'any drug'} today`).toBeDefined();
    return administration!;
  }

  /** Asks the checker for a double check, as the nurse. */
  function requestCheck(administration: Administration) {
    return api.nurse.post<Schemas['DoubleCheckResponse']>('/double-checks', {
      id: randomUUID(),
      administrationId: administration.id,
      checkerId: users.checker.id,
    });
  }

  return {
    ...prepared,
    get patient() {
      return getFirstPatient();
    },
    api,
    console: createConsoleActions(prepared),
    getAdministration,
    requestCheck,
  };
}
