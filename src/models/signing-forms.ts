import { z } from 'zod';

import { createActedAtSchema, type ActedAtBounds } from './acted-at';
import type { NotGivenReason } from './api';
import { parseQuantity } from './quantity';
import type { Period } from './signing-options';
import { createTextSchema } from './text-schema';
import { formatInlineRecentTime, type ZonedNow } from './time';

export const MAX_NOTE_LENGTH = 1000;

const ON_TIME_PRESET = 'Given on time, signed late';

export const LATE_GIVEN_PRESETS = [ON_TIME_PRESET, 'Visit ran late', 'Patient asleep'];
export const LATE_NOT_GIVEN_PRESETS = ['Signed late', 'Visit did not take place'];
export const EFFECT_PRESETS = ['Helped', 'Helped a little', 'Did not help'];
export const CORRECTION_PRESETS = ['Tapped the wrong button', 'Wrong dose signed', 'Wrong time'];

/** `actedAt` is null while the user has not picked a time, which means now. */
export type GivenValues = { actedAt: number | null; dose: string; note: string };
export type NotGivenValues = {
  actedAt: number | null;
  reason: NotGivenReason | null;
  note: string;
};
export type CorrectionValues = GivenValues &
  NotGivenValues & { status: 'given' | 'not_given' | 'due' | null; correctionReason: string };

export type LateGivenBounds = ActedAtBounds & { dueAt: number; approvalPeriod?: Period };

/** What a form adds to a write. Without `actedAt`, the write happens now. */
export type SignedEntry = {
  actedAt?: number;
  reason?: NotGivenReason;
  note?: string;
  dose?: number;
};

export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const phoneDoseSchema = z
  .string()
  .refine((text) => parseQuantity(text) !== null, 'Enter the mg as a number, such as 1.5.');

const anyActedAtSchema = z.number().nullable();
const reasonSchema = z.custom<NotGivenReason | null>();

function checkField(
  name: string,
  schema: z.ZodType,
  value: unknown,
  context: z.RefinementCtx,
): void {
  for (const { message } of schema.safeParse(value).error?.issues ?? []) {
    context.addIssue({ code: 'custom', path: [name], message });
  }
}

function checkReason(values: Omit<NotGivenValues, 'actedAt'>, context: z.RefinementCtx): void {
  if (values.reason === null) {
    context.addIssue({ code: 'custom', path: ['reason'], message: 'A reason is required.' });
  }
  if (values.reason === 'other' && values.note === '') {
    context.addIssue({ code: 'custom', path: ['note'], message: 'Describe the reason.' });
  }
}

/** `lateEntry` is set for a missed dose. */
export function createNotGivenSchema(lateEntry: ActedAtBounds | undefined) {
  return z
    .object({
      actedAt: lateEntry ? createActedAtSchema(lateEntry) : anyActedAtSchema,
      reason: reasonSchema,
      note: lateEntry ? noteSchema.min(1, 'A late entry needs a note.') : noteSchema,
    })
    .superRefine(checkReason);
}

/** Until the user picks a time, a note that says "on time" means the due time. Null means now. */
export function getGivenTime(
  { actedAt, note }: Omit<GivenValues, 'dose'>,
  lateEntry: LateGivenBounds | undefined,
): number | null {
  if (actedAt !== null || !lateEntry || !note.startsWith(ON_TIME_PRESET)) return actedAt;
  return Math.max(lateEntry.dueAt, lateEntry.approvalPeriod?.start ?? 0);
}

function checkLateGivenTime(
  values: GivenValues,
  lateEntry: LateGivenBounds,
  context: z.RefinementCtx,
): void {
  const { approvalPeriod, clock } = lateEntry;
  const actedAt = getGivenTime(values, lateEntry) ?? clock.now;
  const minimum = approvalPeriod?.start ?? lateEntry.minimum;
  checkField('actedAt', createActedAtSchema({ minimum, clock }), actedAt, context);
  if (approvalPeriod && actedAt > approvalPeriod.end) {
    const end = formatInlineRecentTime(approvalPeriod.end, clock);
    const message = `The double check was valid until ${end}. For a later time, ask for a new one.`;
    context.addIssue({ code: 'custom', path: ['actedAt'], message });
  }
}

export function createGivenSchema(lateEntry: LateGivenBounds | undefined, needsDose: boolean) {
  return z
    .object({
      actedAt: anyActedAtSchema,
      dose: needsDose ? phoneDoseSchema : z.string(),
      note: noteSchema.min(1, 'A note is required.'),
    })
    .superRefine((values, context) => {
      if (lateEntry) checkLateGivenTime(values, lateEntry, context);
    });
}

/** A report has no earliest time, because the server stores every one. */
export function createReportSchema(clock: ZonedNow) {
  return z.object({ actedAt: createActedAtSchema({ minimum: 0, clock }), note: noteSchema });
}

export function createCorrectionSchema(bounds: ActedAtBounds, needsDose: boolean) {
  return z
    .object({
      status: z.enum(['given', 'not_given', 'due']).nullable(),
      actedAt: anyActedAtSchema,
      dose: z.string(),
      reason: reasonSchema,
      note: noteSchema,
      correctionReason: noteSchema.min(1, 'Say why you are correcting this entry.'),
    })
    .superRefine((values, context) => {
      if (values.status === null) {
        context.addIssue({ code: 'custom', path: ['status'], message: 'Choose what happened.' });
      }
      if (values.status !== 'due') {
        checkField('actedAt', createActedAtSchema(bounds), values.actedAt, context);
      }
      if (values.status === 'not_given') checkReason(values, context);
      if (values.status === 'given' && needsDose) {
        checkField('dose', phoneDoseSchema, values.dose, context);
      }
    });
}

export function toSignedEntry(values: Partial<GivenValues & NotGivenValues>): SignedEntry {
  return {
    actedAt: values.actedAt ?? undefined,
    reason: values.reason ?? undefined,
    note: values.note?.trim() || undefined,
    dose: parseQuantity(values.dose ?? '') ?? undefined,
  };
}
