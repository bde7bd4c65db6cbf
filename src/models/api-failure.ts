import { z } from 'zod';

import type { Administration } from './api';

/** A failed request. `status` is null when no response from the API arrived. */
export type ApiFailure = {
  status: number | null;
  code: string;
  errors: { field: string; message: string }[];
  current?: Administration;
};

const UNEXPECTED_RESPONSE = 'unexpected_response';
const RETRYABLE_STATUSES = [401, 408, 429];

const errorBodySchema = z.object({
  code: z.string(),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).nullish(),
  current: z.custom<Administration>().nullish(),
});

const failureSchema = errorBodySchema.extend({ status: z.number().nullable() });

export function createApiFailure(code: string, status: number | null = null): ApiFailure {
  return { status, code, errors: [] };
}

export function parseErrorResponse(status: number, body: unknown): ApiFailure {
  const { data } = errorBodySchema.safeParse(body);
  if (!data) return createApiFailure(UNEXPECTED_RESPONSE, status);
  return { status, code: data.code, errors: data.errors ?? [], current: data.current ?? undefined };
}

/** Narrows a caught value. Anything but an ApiFailure gets the code `unexpected_response`. */
export function toApiFailure(error: unknown): ApiFailure {
  return failureSchema.safeParse(error).success
    ? (error as ApiFailure)
    : createApiFailure(UNEXPECTED_RESPONSE);
}

/** True if the API itself rejected the request, so that repeating it cannot succeed. */
export function isRefusal({ status, code }: ApiFailure): boolean {
  if (status === null || code === UNEXPECTED_RESPONSE) return false;
  return status >= 400 && status < 500 && !RETRYABLE_STATUSES.includes(status);
}
