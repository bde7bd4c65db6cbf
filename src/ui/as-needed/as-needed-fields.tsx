import { type AsNeededOrder, getDoseRange } from '@/models/as-needed';
import { capitalize, formatDose, formatUnit } from '@/models/dose-format';
import { parseQuantity } from '@/models/quantity';
import { NoteField } from '@/ui/administration/note-field';
import { Card } from '@/ui/primitives/card';
import { ChipGroup } from '@/ui/primitives/chip-group';
import { getFieldProps, getTextFieldProps } from '@/ui/primitives/field-props';
import { TextField } from '@/ui/primitives/text-field';

import type { AsNeededForm } from './use-as-needed-form';

export function AsNeededFields({ form, order }: { form: AsNeededForm; order: AsNeededOrder }) {
  const range = getDoseRange(order);
  return (
    <>
      {range && (
        <form.Field name="quantity">
          {(field) => (
            <Card>
              <TextField
                label="Quantity"
                requirement="required"
                keyboardType="decimal-pad"
                suffix={formatUnit(parseQuantity(field.state.value) ?? range.max, order.unit)}
                {...getTextFieldProps(field)}
                suggestions={
                  <ChipGroup
                    label="Tap to fill in"
                    options={[range.min, range.max].map((dose) => ({
                      value: String(dose),
                      label: formatDose(dose, order.unit),
                    }))}
                    selectedValues={[field.state.value]}
                    onToggle={field.handleChange}
                  />
                }
              />
            </Card>
          )}
        </form.Field>
      )}
      <form.Field name="reason">
        {(field) => (
          <Card>
            <NoteField
              label="Reason"
              placeholder="Why is this dose needed?"
              isRequired
              presets={order.indication ? [capitalize(order.indication)] : undefined}
              {...getFieldProps(field)}
            />
          </Card>
        )}
      </form.Field>
    </>
  );
}
