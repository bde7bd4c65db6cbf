import { isOutOfRangeText, type InrFormState } from '@/models/inr-entry';
import { isValidInr, parseInr } from '@/models/inr-value';
import { Button, type ButtonAction } from '@/ui/primitives/button';
import { Column } from '@/ui/primitives/flex';
import { TextField } from '@/ui/primitives/text-field';

import { ValueWarning } from './value-warning';

type Props = { form: InrFormState; callAction?: ButtonAction };

export function InrValueField({ form: { values, errors, setValue }, callAction }: Props) {
  const value = parseInr(values.valueText);
  const isOutOfRange = errors.valueText !== undefined && isOutOfRangeText(values.valueText);
  return (
    <Column>
      <TextField
        label="INR value"
        requirement="required"
        hint="As the meter shows it, with one decimal."
        value={values.valueText}
        onChangeText={(text) => setValue('valueText', text)}
        error={errors.valueText}
        inputMode="decimal"
        autoComplete="off"
        autoFocus
        isLarge
      />
      {isOutOfRange && callAction && <Button {...callAction} variant="tonal" size="medium" />}
      {value !== null && isValidInr(value) && <ValueWarning value={value} />}
    </Column>
  );
}
