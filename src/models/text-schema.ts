import { z } from 'zod';

/** Trimmed text. `maxLength` counts code points, as the server does. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}
