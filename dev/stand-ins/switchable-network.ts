import { AxiosError } from 'axios';

import { createHttpClient } from '@/services/http-client';
import { createSocketOpener } from '@/services/live-socket';
import type { LiveSocket, Services } from '@/services/services';

import { API_URL } from '../api-url';
import type { Observable } from './observable';

type NetworkServices = Pick<Services, 'http' | 'openLiveSocket' | 'network'>;

/** The real HTTP client and socket, which fail while `isOffline` is true. */
export function createSwitchableNetwork(isOffline: Observable<boolean>): NetworkServices {
  const http = createHttpClient(API_URL);
  http.interceptors.request.use((config) => {
    if (isOffline.get()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });

  const openSocket = createSocketOpener(API_URL);
  let socket: LiveSocket | undefined;
  function closeSocketIfOffline() {
    if (isOffline.get()) socket?.close();
  }
  isOffline.subscribe(closeSocketIfOffline);

  return {
    http,
    openLiveSocket() {
      socket = openSocket();
      closeSocketIfOffline();
      return socket;
    },
    network: {
      subscribe(listener) {
        listener(!isOffline.get());
        return isOffline.subscribe((value) => listener(!value));
      },
    },
  };
}
