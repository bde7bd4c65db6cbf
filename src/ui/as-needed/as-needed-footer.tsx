import { useStore } from '@tanstack/react-form';

import { AppText } from '@/ui/primitives/app-text';
import { Button } from '@/ui/primitives/button';

import type { AsNeededForm, SaveAsNeededEntry } from './use-as-needed-form';

type Props = { form: AsNeededForm; isHighRisk: boolean; onSave: SaveAsNeededEntry };

export function AsNeededFooter({ form, isHighRisk, onSave }: Props) {
  const isValid = useStore(form.store, (state) => state.isValid);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <>
      {/* The invalid field can be outside the visible area. */}
      {!isValid && (
        <AppText variant="captionStrong" color="danger" align="center">
          Not saved. Check the marked field.
        </AppText>
      )}
      <Button
        label={isHighRisk ? 'Continue to double check' : 'Given'}
        icon={isHighRisk ? 'checks' : 'check'}
        isLoading={isSubmitting}
        onPress={() => form.handleSubmit({ onSave })}
      />
    </>
  );
}
