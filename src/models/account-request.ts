import { z } from 'zod';

import { createTextSchema } from './text-schema';

const MAX_TEXT_LENGTH = 200;

const textSchema = createTextSchema(MAX_TEXT_LENGTH);

export const INVALID_EMAIL_TEXT = 'Enter an address like name@organisation.org.';

export const accountRequestSchema = z.object({
  name: textSchema.min(1, 'Enter your name.'),
  email: textSchema
    .min(1, 'Enter your work email.')
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_TEXT),
  organisation: textSchema.min(1, 'Enter your organisation.'),
  team: textSchema.min(1, 'Enter your team.'),
});

export type AccountRequestValues = z.infer<typeof accountRequestSchema>;
export type AccountRequestField = keyof AccountRequestValues;
