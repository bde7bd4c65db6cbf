import { z } from 'zod';

import { phoneDoseSchema } from './signing-forms';

export const REJECTION_PRESETS = ['Wrong dose', 'Wrong medicine', 'Photo is unclear'];

export type CheckRequestValues = { checkerId: string; dose: string };

export function createCheckRequestSchema({ needsDose }: { needsDose: boolean }) {
  return z.object({
    checkerId: z.string().min(1, 'Choose a colleague.'),
    dose: needsDose ? phoneDoseSchema : z.string(),
  });
}
