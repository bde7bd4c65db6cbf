import { revalidateLogic, useForm } from '@tanstack/react-form';
import { useState } from 'react';

import type { Administration } from '@/models/api';
import { createCorrectionSchema, type CorrectionValues } from '@/models/signing-forms';
import { toMilliseconds } from '@/models/time';

export type CorrectionForm = ReturnType<typeof useCorrectionForm>;

export function useCorrectionForm(
  { actedAt, note }: Administration,
  needsDose: boolean,
  onSubmit: (values: CorrectionValues) => Promise<void>,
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
    validators: { onDynamic: createCorrectionSchema({ needsDose }) },
    onSubmit: ({ value }) => onSubmit(value),
  });
}
