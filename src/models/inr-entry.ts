import { z } from 'zod';

import type { Schemas } from './api';
import { formatInr } from './dose-format';
import type { InrRemark } from './inr-format';
import { MAX_INR, MIN_INR, isHighInr, isValidInr, parseInr, roundInr } from './inr-value';
import type { MeterResult } from './meter-reading';
import { createTextSchema } from './text-schema';
import { toIsoInstant } from './time';

export const MAX_INR_NOTE_LENGTH = 1000;

/** `valueText` stays empty when the value comes from a meter. */
export type InrFormValues = {
  valueText: string;
  measuredAt: number;
  remarks: InrRemark[];
  note: string;
  isSharedWithPharmacy: boolean;
};

export type InrFormState = {
  values: InrFormValues;
  errors: Partial<Record<keyof InrFormValues, string>>;
  setValue<Name extends keyof InrFormValues>(name: Name, value: InrFormValues[Name]): void;
};

export function hasEnteredInput({ valueText, remarks, note }: InrFormValues): boolean {
  return valueText.trim() !== '' || remarks.length > 0 || note.trim() !== '';
}

export function getOutOfRangeAdvice(servicePhone: string | null): string {
  const number = servicePhone ? `: ${servicePhone.replaceAll(' ', '\u00a0')}` : '';
  return `If the meter shows this, call the anticoagulation service now${number}.`;
}

/** Also true for "9.55" and for a meter's ">8.0", which matter more than their format. */
export function isOutOfRangeText(text: string): boolean {
  const trimmedText = text.trim();
  if (/^[<>]/.test(trimmedText)) return true;
  const value = Number(trimmedText.replace(',', '.'));
  return /^\d/.test(trimmedText) && !Number.isNaN(value) && !isValidInr(value);
}

function getValueError(text: string, servicePhone: string | null): string | null {
  if (text.trim() === '') return 'Enter the INR.';
  if (isOutOfRangeText(text)) {
    const range = `${formatInr(MIN_INR)} and ${formatInr(MAX_INR)}`;
    return `The INR must be between ${range}. ${getOutOfRangeAdvice(servicePhone)}`;
  }
  const value = parseInr(text);
  const isValid = value !== null && isValidInr(value);
  return isValid ? null : 'Enter the INR with one decimal, such as 2.7 or 0.9.';
}

type SchemaOptions = { isFromMeter: boolean; servicePhone: string | null; getNow(): number };

export function createInrFormSchema({ isFromMeter, servicePhone, getNow }: SchemaOptions) {
  return z.object({
    valueText: z.string().superRefine((text, context) => {
      const message = isFromMeter ? null : getValueError(text, servicePhone);
      if (message) context.addIssue({ code: 'custom', message });
    }),
    measuredAt: z
      .number()
      .refine((instant) => instant <= getNow(), 'The time cannot be in the future.'),
    remarks: z.array(z.enum(['bleeding', 'missed_doses', 'new_medicine'])),
    note: createTextSchema(MAX_INR_NOTE_LENGTH),
    isSharedWithPharmacy: z.boolean(),
  });
}

type RequestFields = {
  id: string;
  patientId: string;
  /** Not rounded. The user has confirmed it if it is high. */
  value: number;
  values: InrFormValues;
  meterResult: MeterResult | undefined;
};

export function buildInrRequest(fields: RequestFields): Schemas['InrRequest'] {
  const { id, patientId, value, values, meterResult } = fields;
  return {
    id,
    patientId,
    value: roundInr(value),
    measuredAt: toIsoInstant(values.measuredAt),
    source: meterResult && !meterResult.isManuallyEntered ? 'meter' : 'manual',
    meterSerial: meterResult?.serialNumber ?? null,
    meterRecordId: meterResult?.recordId ?? null,
    isHighValueConfirmed: isHighInr(value),
    remarks: values.remarks,
    note: values.note.trim() || null,
    isSharedWithPharmacy: values.isSharedWithPharmacy,
  };
}
