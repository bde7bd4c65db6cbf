import type { BulkStorage } from '@/services/services';
import { restoreSession } from '@/store/authentication';
import { createAppStore } from '@/store/store';

import { buildErrorResponse, type FakeResponse, type Responder } from './fake-api';
import { createFakePhone } from './fake-phone';

export const NETWORK_MODES = [
  'working',
  'losesRequests',
  'losesResponses',
  'delaysResponses',
  'serverError',
] as const;

/** A phone whose network and disk can fail, and whose process can die between storage calls. */
export function createSimulatedPhone(respond: Responder) {
  const { api, services } = createFakePhone();
  const delayedResponses: (() => void)[] = [];
  const neverSettles = new Promise<never>(() => {});
  let appProcess = { remainingStorageWrites: Infinity };

  const phone = {
    services,
    store: launchProcess(),
    networkMode: 'working' as (typeof NETWORK_MODES)[number],
    isDiskFull: false,
    hasCrashed: () => appProcess.remainingStorageWrites < 0,
    crashAfter: (storageWriteCount: number) =>
      void (appProcess.remainingStorageWrites = storageWriteCount),
    deliverDelayedResponses: () => delayedResponses.splice(0).forEach((deliver) => deliver()),
    restart() {
      appProcess.remainingStorageWrites = -1;
      appProcess = { remainingStorageWrites: Infinity };
      phone.store = launchProcess();
    },
  };

  api.setFallback(async (request): Promise<FakeResponse> => {
    const { networkMode } = phone;
    if (networkMode === 'losesRequests') return 'networkError';
    if (networkMode === 'serverError') return buildErrorResponse(503, 'unavailable');
    const response = await respond(request);
    if (networkMode === 'delaysResponses')
      await new Promise<void>((resolve) => delayedResponses.push(resolve));
    return networkMode === 'losesResponses' ? 'timeout' : response;
  });

  /** The services of a dead process never answer, so it has no further effect. */
  function launchProcess() {
    const owner = appProcess;
    const isDead = () => owner.remainingStorageWrites < 0;

    function changeStorage(change: () => Promise<void>) {
      owner.remainingStorageWrites -= 1;
      return isDead() ? neverSettles : change();
    }

    function guardStorage(storage: BulkStorage): BulkStorage {
      return {
        ...storage,
        setItem: (key, value) =>
          changeStorage(() =>
            phone.isDiskFull
              ? Promise.reject(new Error('disk is full'))
              : storage.setItem(key, value),
          ),
        removeItem: (key) => changeStorage(() => storage.removeItem(key)),
      };
    }

    const store = createAppStore({
      ...services,
      http: {
        request: (config) => (isDead() ? neverSettles : api.http.request(config)),
      } as typeof api.http,
      bulkStorage: guardStorage(services.bulkStorage),
      secureStorage: guardStorage(services.secureStorage),
    });
    void store.dispatch(restoreSession());
    return store;
  }

  return phone;
}
