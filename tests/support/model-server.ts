import type { Administration, Schemas } from '@/models/api';

import { buildAdministration, buildProfile, buildSnapshot } from './builders';
import { buildErrorResponse, type FakeResponse, type RecordedRequest } from './fake-api';

export const DOSE_IDS = ['dose-0', 'dose-1', 'dose-2'];

type WriteBody = Schemas['ActRequest'] | Schemas['CorrectionRequest'];

export type ServerEvent = {
  id: string;
  userId: string;
  doseId: string;
  outcome: 'applied' | 'refused';
  /** The version that the request carried, and the id of the write that had produced it. */
  version: number;
  previousWriteId: string | null;
};

const STATUS_BY_ACTION = { given: 'given', not_given: 'not_given', postpone: 'postponed' } as const;

/** The API's contract for one patient: tokens, versions and idempotent ids. */
export function createModelServer() {
  const doses = new Map(DOSE_IDS.map((id) => [id, buildAdministration({ id })]));
  const lastWriteIds = new Map<string, string>();
  const userIdsByToken = new Map<string, string>();
  const events = new Map<string, ServerEvent>();
  let revision = 1;
  let tokenCount = 0;

  function issueToken(userId: string): FakeResponse {
    const token = `token-${(tokenCount += 1)}`;
    userIdsByToken.set(token, userId);
    return { body: { token } };
  }

  function applyWrite(userId: string, dose: Administration, body: WriteBody): ServerEvent {
    const status = 'status' in body ? body.status : STATUS_BY_ACTION[body.action as 'given'];
    const previousWriteId = lastWriteIds.get(dose.id) ?? null;
    const event = { id: body.id, userId, doseId: dose.id, version: body.version, previousWriteId };
    revision += 1;
    if (body.version !== dose.version) return { ...event, outcome: 'refused' };
    const changes = { status, version: dose.version + 1, actedBy: userId, actedAt: body.actedAt };
    doses.set(dose.id, { ...dose, ...changes, isCorrected: 'status' in body });
    lastWriteIds.set(dose.id, body.id);
    return { ...event, outcome: 'applied' };
  }

  function receiveWrite(userId: string, doseId: string, body: WriteBody): FakeResponse {
    const event = events.get(body.id) ?? applyWrite(userId, doses.get(doseId)!, body);
    events.set(body.id, event);
    return event.outcome === 'applied'
      ? { body: { patientRevision: revision, eventVersion: event.version + 1 } }
      : buildErrorResponse(409, 'version_conflict', { current: doses.get(doseId) });
  }

  function respond({ url, body, token }: RecordedRequest): FakeResponse {
    if (url === '/auth/configuration') return { body: {} };
    if (url === '/auth/sign-in') return issueToken(body.idToken);
    const userId = userIdsByToken.get(token ?? '');
    if (!userId) return buildErrorResponse(401, 'unauthenticated');

    const doseId = /^\/administrations\/([^/]+)\//.exec(url)?.[1];
    if (doseId) return receiveWrite(userId, doseId, body);
    if (url === '/auth/renew') return issueToken(userId);
    if (url === '/auth/sign-out') return { status: 204 };
    if (url === '/me') return { body: buildProfile({ id: userId }) };
    return { body: [buildSnapshot({ revision, administrations: [...doses.values()] })] };
  }

  return { doses, events, respond, receiveWrite, expireTokens: () => userIdsByToken.clear() };
}
