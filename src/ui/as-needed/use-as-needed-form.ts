import { revalidateLogic, useForm } from '@tanstack/react-form';

import type { AsNeededOrder } from '@/models/as-needed';
import {
  type AsNeededEntry,
  type AsNeededValues,
  createAsNeededSchema,
} from '@/models/as-needed-form';

export type AsNeededForm = ReturnType<typeof useAsNeededForm>;

// The quantity has no default, so that nobody signs for one that they did not choose.
const defaultValues: AsNeededValues = { reason: '', quantity: '' };

export function useAsNeededForm(
  order: AsNeededOrder,
  onSubmit: (entry: AsNeededEntry) => Promise<void>,
) {
  const schema = createAsNeededSchema(order);
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSubmit(schema.parse(value)),
  });
}
