import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';

import { toApiFailure, type ApiFailure } from '@/models/api-failure';

import { sendRequest } from './request';
import type { RootState, ThunkContext } from './state';
import { synchronize } from './sync';

/** A mutation settles after the next sync, so that the snapshots already show its outcome. */
const sendQuery: BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure> = async (
  config,
  baseQueryApi,
) => {
  const dispatch = baseQueryApi.dispatch as ThunkDispatch<RootState, ThunkContext, UnknownAction>;
  const result = await dispatch(sendRequest(config)).then(
    (data) => ({ data, error: undefined }),
    (error: unknown) => ({ error: toApiFailure(error) }),
  );
  if (baseQueryApi.type === 'mutation') {
    const sync = dispatch(synchronize());
    if (result.error?.status !== null) await sync;
  }
  return result;
};

/** The online-only calls. Each feature injects its own in `endpoints/`. */
export const api = createApi({
  baseQuery: sendQuery,
  refetchOnMountOrArgChange: true,
  tagTypes: ['Checkers'],
  endpoints: () => ({}),
});
