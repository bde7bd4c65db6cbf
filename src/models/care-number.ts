import { z } from 'zod';

const MAXIMUM_CARE_NUMBER_LENGTH = 64;

/** The server's stored form: no white space, upper case. */
export function normalizeCareNumber(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

export const careNumberFormSchema = z.object({
  careNumber: z
    .string()
    .transform(normalizeCareNumber)
    .pipe(
      z
        .string()
        .min(1, 'Enter the care number.')
        .max(
          MAXIMUM_CARE_NUMBER_LENGTH,
          `A care number has at most ${MAXIMUM_CARE_NUMBER_LENGTH} characters.`,
        ),
    ),
});
