import { z } from 'zod';

const MAX_TEXT_LENGTH = 200;

function createTextSchema(missingText: string) {
  return z
    .string()
    .trim()
    .min(1, missingText)
    .max(MAX_TEXT_LENGTH, `Use at most ${MAX_TEXT_LENGTH} characters.`);
}

export const INVALID_EMAIL_TEXT = 'Enter an address like name@organisation.org.';

export const accountRequestSchema = z.object({
  name: createTextSchema('Enter your name.'),
  email: createTextSchema('Enter your work email.').regex(
    /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
    INVALID_EMAIL_TEXT,
  ),
  organisation: createTextSchema('Enter your organisation.'),
  team: createTextSchema('Enter your team.'),
});

export type AccountRequestValues = z.infer<typeof accountRequestSchema>;
export type AccountRequestField = keyof AccountRequestValues;
