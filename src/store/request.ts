import { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';

import { createApiFailure, parseErrorResponse } from '@/models/api-failure';

import { selectSession } from './selectors';
import { endSession } from './session-persistence';
import { serverTimeReceived } from './slices/clock';
import { connectivityChanged } from './slices/connection';
import type { AppThunk } from './state';

/**
 * Sends a request as the signed-in user and resolves to the response body. Rejects with an
 * ApiFailure, also when the session ended meanwhile. Every response updates the connection state
 * and the clock offset.
 */
export function sendRequest<Body>(config: AxiosRequestConfig): AppThunk<Promise<Body>> {
  return async (dispatch, getState, { services }) => {
    const { token } = getState().session;
    const sessionId = selectSession(getState())?.id;
    const sentAt = Date.now();

    const response = await services.http
      .request<Body>({
        ...config,
        headers: { ...(token && { Authorization: `Bearer ${token}` }), ...config.headers },
        validateStatus: null,
      })
      .catch((error: unknown) => new Error('Request got no response', { cause: error }));
    if (selectSession(getState())?.id !== sessionId) throw createApiFailure('unauthenticated');

    if (response instanceof Error) {
      dispatch(connectivityChanged(false));
      const isTimeout =
        isAxiosError(response.cause) && response.cause.code === AxiosError.ETIMEDOUT;
      throw createApiFailure(isTimeout ? 'timeout' : 'no_connection');
    }

    // Every response of the API has this header. One without it is a Wi-Fi login page or a proxy's.
    const serverTime = Date.parse(String(response.headers['x-server-time']));
    const isFromApi = !Number.isNaN(serverTime);
    dispatch(connectivityChanged(isFromApi));
    if (!isFromApi) throw createApiFailure('no_connection');

    dispatch(serverTimeReceived({ serverTime, sentAt, receivedAt: Date.now() }));
    if (response.status < 300) return response.data;

    // A 401 for a token that has been renewed since says nothing about the session.
    if (response.status === 401 && token && token === getState().session.token) {
      void dispatch(endSession('tokenRejected'));
    }
    throw parseErrorResponse(response.status, response.data);
  };
}
