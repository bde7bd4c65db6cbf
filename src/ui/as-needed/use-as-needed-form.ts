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

export type SaveAsNeededEntry = (entry: AsNeededEntry) => Promise<void>;

/** Submit with `handleSubmit({ onSave })`. */
export function useAsNeededForm(order: AsNeededOrder) {
  const schema = createAsNeededSchema(order);
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmitMeta: {} as { onSave: SaveAsNeededEntry },
    onSubmit: ({ value, meta }) => meta.onSave(schema.parse(value)),
  });
}
