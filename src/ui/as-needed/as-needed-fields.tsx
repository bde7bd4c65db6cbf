import { type AsNeededOrder, getDoseRange } from '@/models/as-needed';
import { capitalize, formatDose, formatUnit } from '@/models/dose-format';
import { parseQuantity } from '@/models/quantity';
import { NoteField } from '@/ui/administration/note-field';
import { Card } from '@/ui/primitives/card';
import { ChoiceChips } from '@/ui/primitives/choice-chips';
import { TextField } from '@/ui/primitives/text-field';

import type { AsNeededForm } from './use-as-needed-form';

export function AsNeededFields({ form, order }: { form: AsNeededForm; order: AsNeededOrder }) {
  const range = getDoseRange(order);
  return (
    <>
      {range && (
        <form.Field name="quantity">
          {({ state, handleChange }) => (
            <Card>
              <TextField
                label="Quantity"
                requirement="required"
                keyboardType="decimal-pad"
                suffix={formatUnit(parseQuantity(state.value) ?? range.max, order.unit)}
                value={state.value}
                error={state.meta.errors[0]?.message}
                onChangeText={handleChange}
              />
              <ChoiceChips
                label="Or tap to fill in"
                options={[range.min, range.max].map((dose) => ({
                  value: String(dose),
                  label: formatDose(dose, order.unit),
                }))}
                selectedValues={[state.value]}
                onToggle={handleChange}
              />
            </Card>
          )}
        </form.Field>
      )}
      <form.Field name="reason">
        {({ state, handleChange }) => (
          <Card>
            <NoteField
              label="Reason"
              placeholder="Why is this dose needed?"
              value={state.value}
              isRequired
              presets={order.indication ? [capitalize(order.indication)] : undefined}
              error={state.meta.errors[0]?.message}
              onChange={handleChange}
            />
          </Card>
        )}
      </form.Field>
    </>
  );
}
