import { revalidateLogic, useForm } from '@tanstack/react-form';

import { createCheckRequestSchema, type CheckRequestValues } from '@/models/check-forms';

export type CheckRequestForm = ReturnType<typeof useCheckRequestForm>;

const defaultValues: CheckRequestValues = { checkerId: '', dose: '' };

export function useCheckRequestForm(
  needsDose: boolean,
  onSubmit: (values: CheckRequestValues) => Promise<void>,
) {
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createCheckRequestSchema({ needsDose }) },
    onSubmit: ({ value }) => onSubmit(value),
  });
}
