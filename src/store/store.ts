import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { createCoalescer, createMutex } from '@/services/concurrency';
import type { Services } from '@/services/services';

import { api } from './api';
import { createQueueStorage } from './persistence/queue-storage';
import { createSessionStorage } from './persistence/session-storage';
import { sessionWiped } from './slices/lifecycle';
import { sliceReducers, type ThunkContext } from './state';

export function createAppStore(services: Services) {
  const context: ThunkContext = {
    services,
    sessionStorage: createSessionStorage(services),
    queueStorage: createQueueStorage(services),
    withStorageLock: createMutex(),
    coalesceSync: createCoalescer(),
  };

  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: sessionWiped,
    effect: (_action, { dispatch }) => void dispatch(api.util.resetApiState()),
  });

  return configureStore({
    reducer: { ...sliceReducers, [api.reducerPath]: api.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both checks walk every snapshot on every action, and photos and PDFs are binary.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listener.middleware, api.middleware),
    devTools: false,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
