import { z } from 'zod';

import type { Absence } from './api';
import { noteSchema } from './signing-forms';
import { DAY_MS, toIsoInstant, toMilliseconds } from './time';

const MAX_BACKDATING_DAYS = 14;
const RETURN_ERROR = 'The return must be after the start.';

/** A null `startsAt` means now, and a null `endsAt` that the return is not known. */
export type AbsenceValues = {
  kind: Absence['kind'] | null;
  startsAt: number | null;
  endsAt: number | null;
  note: string;
};

export type AbsenceEntry = Omit<Absence, 'id'>;

export function getEarliestAbsenceStart(now: number): number {
  return now - MAX_BACKDATING_DAYS * DAY_MS;
}

/** Validates AbsenceValues and converts them to an AbsenceEntry. */
export function createAbsenceSchema(getNow: () => number) {
  return z
    .object({
      kind: z
        .enum(['hospital', 'leave'])
        .nullable()
        .pipe(z.enum(['hospital', 'leave'], 'Choose where the patient is.')),
      startsAt: z
        .number()
        .nullable()
        .transform((startsAt) => startsAt ?? getNow())
        .refine(
          (startsAt) => startsAt >= getEarliestAbsenceStart(getNow()),
          `The start can be at most ${MAX_BACKDATING_DAYS} days ago.`,
        ),
      endsAt: z.number().nullable(),
      note: noteSchema,
    })
    .refine(({ startsAt, endsAt }) => endsAt === null || endsAt > startsAt, {
      path: ['endsAt'],
      error: RETURN_ERROR,
    })
    .transform(({ kind, startsAt, endsAt, note }): AbsenceEntry => ({
      kind,
      startsAt: toIsoInstant(startsAt),
      endsAt: endsAt === null ? null : toIsoInstant(endsAt),
      note: note || null,
    }));
}

/** The server withdraws an absence that ends at or before its start, which a return must not do. */
export function getReturnError({ startsAt }: Absence, endsAt: number): string | undefined {
  return endsAt > toMilliseconds(startsAt) ? undefined : RETURN_ERROR;
}
