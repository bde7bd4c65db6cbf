import { AxiosError, type AxiosAdapter } from 'axios';

import type { PatientSnapshot, Profile } from '@/models/api';
import { createHttpClient } from '@/services/http-client';

export type RecordedRequest = {
  method: string;
  url: string;
  params: any;
  body: any;
  token?: string;
};

/** A response, or the absence of one. */
export type FakeResponse =
  { status?: number; body?: unknown } | 'wifiLoginPage' | 'networkError' | 'timeout';
export type Responder = (request: RecordedRequest) => FakeResponse | Promise<FakeResponse>;
export type FakeApi = ReturnType<typeof createFakeApi>;

const QUEUED_WRITE_URL = /\/(act|correct|effect|as-needed-doses|inr|read|acknowledgements)$/;

export function buildErrorResponse(status: number, code: string, details: object = {}) {
  return { status, body: { code, message: code, ...details } };
}

/** Serves `profile` and `snapshots`, accepts queued writes without applying them, and records all. */
export function createFakeApi(initial: { profile: Profile; snapshots: PatientSnapshot[] }) {
  const responders = new Map<string, Responder>();
  const requests: RecordedRequest[] = [];
  let tokenCount = 0;
  let fallback: Responder = respondByDefault;

  const api = {
    ...initial,
    http: createHttpClient('https://api.roundwell.test'),
    isReachable: true,
    /** Server time minus phone time. */
    clockOffsetMs: 0,

    /** Sets the response of a route such as "POST /patients/link". Undefined restores the default. */
    setResponse(route: string, response: FakeResponse | Responder | undefined) {
      if (response === undefined) responders.delete(route);
      else responders.set(route, typeof response === 'function' ? response : () => response);
    },

    /** Replaces the default responses of all routes. */
    setFallback(responder: Responder) {
      fallback = responder;
    },

    /** The requests that reached the server, for one route or for all. */
    getRequests(route?: string) {
      return requests.filter((request) => !route || getRoute(request) === route);
    },

    /** Adds or replaces a patient, with the next revision. */
    setSnapshot(snapshot: PatientSnapshot) {
      const previous = api.snapshots.find(({ id }) => id === snapshot.id);
      const revision = Math.max(snapshot.revision, (previous?.revision ?? 0) + 1);
      api.snapshots = [
        ...api.snapshots.filter((other) => other !== previous),
        { ...snapshot, revision },
      ];
    },
  };

  function respondByDefault(request: RecordedRequest): FakeResponse {
    switch (getRoute(request)) {
      case 'GET /auth/configuration':
        return { body: { issuer: 'https://identity.roundwell.test', clientId: 'roundwell' } };
      case 'POST /auth/sign-in':
      case 'POST /auth/renew':
        tokenCount += 1;
        return { body: { token: `token-${tokenCount}` } };
      case 'POST /auth/sign-out':
      case 'PUT /me/push-token':
        return { status: 204 };
      case 'PATCH /me':
        api.profile = { ...api.profile, ...request.body };
        return { body: api.profile };
      case 'GET /me':
        return { body: api.profile };
      case 'GET /patients':
        return { body: api.snapshots };
      case 'GET /patient-snapshots':
        return { body: api.snapshots.filter(({ id }) => request.params.id.includes(id)) };
    }
    if (request.method !== 'POST' || !QUEUED_WRITE_URL.test(request.url)) {
      return buildErrorResponse(404, 'not_found');
    }
    const patientRevision = Math.max(0, ...api.snapshots.map(({ revision }) => revision)) + 1;
    return { body: { patientRevision, eventVersion: (request.body?.version ?? 0) + 1 } };
  }

  const adapter: AxiosAdapter = async (config) => {
    if (!api.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const request = {
      method: config.method!.toUpperCase(),
      url: config.url!,
      params: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    requests.push(request);

    const response = await (responders.get(getRoute(request)) ?? fallback)(request);
    if (response === 'networkError') throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    if (response === 'timeout') throw new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
    if (response === 'wifiLoginPage') {
      return { status: 200, statusText: '', data: '<html>Log in</html>', headers: {}, config };
    }
    const { status = 200, body } = response;
    const isBinary = config.responseType === 'arraybuffer' || config.responseType === 'blob';
    const headers = { 'x-server-time': new Date(Date.now() + api.clockOffsetMs).toISOString() };
    return {
      status,
      statusText: '',
      data: isBinary ? body : (JSON.stringify(body) ?? ''),
      headers,
      config,
    };
  };
  api.http.defaults.adapter = adapter;

  return api;
}

function getRoute({ method, url }: RecordedRequest) {
  return `${method} ${url}`;
}
