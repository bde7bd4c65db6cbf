import { z } from 'zod';

import { type AsNeededOrder, formatAllowedDose, getDoseRange } from './as-needed';
import { parseQuantity } from './quantity';
import { createTextSchema } from './text-schema';

const MAX_REASON_LENGTH = 200;

/** `quantity` is ignored for an order that allows one quantity only. */
export type AsNeededValues = { reason: string; quantity: string };
export type AsNeededEntry = { indication: string; dose: number };

function parseAllowedDose(order: AsNeededOrder, text: string): number | null {
  const range = getDoseRange(order);
  if (!range) return order.dose;
  const dose = parseQuantity(text);
  return dose !== null && dose >= range.min && dose <= range.max ? dose : null;
}

/** Validates AsNeededValues and converts them to an AsNeededEntry. */
export function createAsNeededSchema(order: AsNeededOrder) {
  return z
    .object({
      reason: createTextSchema(MAX_REASON_LENGTH).min(1, 'Say why this dose is needed.'),
      quantity: z
        .string()
        .transform((text) => parseAllowedDose(order, text))
        .pipe(z.number(`Enter a number. The order allows ${formatAllowedDose(order)}.`)),
    })
    .transform(({ reason, quantity }): AsNeededEntry => ({ indication: reason, dose: quantity }));
}
