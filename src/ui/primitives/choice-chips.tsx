import { ChipGroup, type ChipGroupProps } from './chip-group';
import { FieldFrame, type FieldProps } from './field-frame';

/** A `ChipGroup` as a form field of its own. */
export function ChoiceChips<Value extends string | number>({
  requirement,
  hint,
  error,
  ...group
}: FieldProps & ChipGroupProps<Value>) {
  return (
    <FieldFrame label={group.label} requirement={requirement} hint={hint} error={error}>
      <ChipGroup {...group} />
    </FieldFrame>
  );
}
