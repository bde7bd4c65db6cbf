import type { Schemas } from '@/models/api';
import { PhoneDoseField } from '@/ui/administration/phone-dose-field';
import { getFieldProps } from '@/ui/primitives/field-props';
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
          {(field) => <PhoneDoseField {...getFieldProps(field)} />}
        </form.Field>
      )}
      <form.Field name="checkerId">
        {(field) => (
          <RadioList
            label="Colleague on duty"
            requirement="required"
            options={checkers.map(({ id, name }) => ({ value: id, label: name }))}
            {...getFieldProps(field)}
          />
        )}
      </form.Field>
    </>
  );
}
