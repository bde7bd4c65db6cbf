import { z } from 'zod';

import type { NotGivenReason } from './api';
import { parseQuantity } from './quantity';

export const MAX_NOTE_LENGTH = 1000;

export const LATE_GIVEN_PRESETS = [
  'Given on time, signed late',
  'Visit ran late',
  'Patient asleep',
];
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

/** What a form adds to a write. Without `actedAt`, the write happens now. */
export type SignedEntry = {
  actedAt?: number;
  reason?: NotGivenReason;
  note?: string;
  dose?: number;
};

export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`);

export const phoneDoseSchema = z
  .string()
  .refine((text) => parseQuantity(text) !== null, 'Enter the mg as a number, such as 1.5.');

export const effectSchema = z.object({ effect: noteSchema.min(1, 'Describe the effect.') });

const actedAtSchema = z.number().nullable();
const reasonSchema = z.custom<NotGivenReason | null>();

function checkReason(values: Omit<NotGivenValues, 'actedAt'>, context: z.RefinementCtx): void {
  if (values.reason === null) {
    context.addIssue({ code: 'custom', path: ['reason'], message: 'A reason is required.' });
  }
  if (values.reason === 'other' && values.note === '') {
    context.addIssue({ code: 'custom', path: ['note'], message: 'Describe the reason.' });
  }
}

export function createNotGivenSchema({ isLate }: { isLate: boolean }) {
  const note = isLate ? noteSchema.min(1, 'A late entry needs a note.') : noteSchema;
  return z.object({ actedAt: actedAtSchema, reason: reasonSchema, note }).superRefine(checkReason);
}

export function createGivenSchema({
  needsNote,
  needsDose,
}: Record<'needsNote' | 'needsDose', boolean>) {
  return z.object({
    actedAt: actedAtSchema,
    dose: needsDose ? phoneDoseSchema : z.string(),
    note: needsNote ? noteSchema.min(1, 'A note is required.') : noteSchema,
  });
}

export function createCorrectionSchema({ needsDose }: { needsDose: boolean }) {
  return z
    .object({
      status: z.enum(['given', 'not_given', 'due']).nullable(),
      actedAt: actedAtSchema,
      dose: z.string(),
      reason: reasonSchema,
      note: noteSchema,
      correctionReason: noteSchema.min(1, 'Say why you are correcting this entry.'),
    })
    .superRefine((values, context) => {
      if (values.status === null) {
        context.addIssue({ code: 'custom', path: ['status'], message: 'Choose what happened.' });
      }
      if (values.status === 'not_given') checkReason(values, context);
      if (values.status === 'given' && needsDose) {
        for (const { message } of phoneDoseSchema.safeParse(values.dose).error?.issues ?? []) {
          context.addIssue({ code: 'custom', path: ['dose'], message });
        }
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
