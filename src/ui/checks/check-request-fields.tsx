import type { Schemas } from '@/models/api';
import { PhoneDoseField } from '@/ui/administration/phone-dose-field';
import { RadioList } from '@/ui/primitives/radio-list';

import type { CheckRequestForm } from './use-check-request-form';

type Props = {
  form: CheckRequestForm;
  checkers: Schemas['CheckerResponse'][];
  needsDose: boolean;
};

export function CheckRequestFields({ form, checkers, needsDose }: Props) {
  return (
    <>
      {needsDose && (
        <form.Field name="dose">
          {({ state, handleChange }) => (
            <PhoneDoseField
              value={state.value}
              error={state.meta.errors[0]?.message}
              onChange={handleChange}
            />
          )}
        </form.Field>
      )}
      <form.Field name="checkerId">
        {({ state, handleChange }) => (
          <RadioList
            label="Colleague on duty"
            requirement="required"
            options={checkers.map(({ id, name }) => ({ value: id, label: name }))}
            value={state.value}
            error={state.meta.errors[0]?.message}
            onChange={handleChange}
          />
        )}
      </form.Field>
    </>
  );
}
