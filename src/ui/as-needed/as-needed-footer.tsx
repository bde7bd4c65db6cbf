import { useStore } from '@tanstack/react-form';

import { Button } from '@/ui/primitives/button';
import { InvalidFormNotice } from '@/ui/primitives/invalid-form-notice';

import type { AsNeededForm, SaveAsNeededEntry } from './use-as-needed-form';

type Props = { form: AsNeededForm; isHighRisk: boolean; onSave: SaveAsNeededEntry };

export function AsNeededFooter({ form, isHighRisk, onSave }: Props) {
  const isValid = useStore(form.store, (state) => state.isValid);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <>
      {!isValid && <InvalidFormNotice outcome="Not saved" />}
      <Button
        label={isHighRisk ? 'Continue to double check' : 'Given'}
        icon={isHighRisk ? 'checks' : 'check'}
        isLoading={isSubmitting}
        onPress={() => form.handleSubmit({ onSave })}
      />
    </>
  );
}
