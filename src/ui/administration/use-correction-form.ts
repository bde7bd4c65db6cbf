import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';

import type { ActedAtBounds } from '@/models/acted-at';
import type { Administration } from '@/models/api';
import { createCorrectionSchema, type CorrectionValues } from '@/models/signing-forms';
import { toMilliseconds } from '@/models/time';

export type CorrectionForm = ReturnType<typeof useCorrectionForm>;

/** Submit with `handleSubmit({ onSave })`. */
export function useCorrectionForm(
  { actedAt, note }: Administration,
  bounds: ActedAtBounds,
  needsDose: boolean,
) {
  const [defaultValues] = useState<CorrectionValues>({
    status: null,
    actedAt: actedAt === null ? null : toMilliseconds(actedAt),
    dose: '',
    reason: null,
    note: note ?? '',
    correctionReason: '',
  });
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createCorrectionSchema(bounds, needsDose) },
    onSubmitMeta: {} as { onSave: (values: CorrectionValues) => Promise<void> },
    onSubmit: ({ value, meta }) => meta.onSave(value),
  });
}
