import type { ComponentProps, PropsWithChildren } from 'react';

import type { InrFormState } from '@/models/inr-entry';
import type { PatientView } from '@/models/patient-view';
import { PatientHeader } from '@/ui/patient/patient-header';
import { Button } from '@/ui/primitives/button';
import { ConfirmationDialog } from '@/ui/primitives/confirmation-dialog';
import { DiscardDialog } from '@/ui/primitives/discard-dialog';
import { Column } from '@/ui/primitives/flex';
import { InvalidFormNotice } from '@/ui/primitives/invalid-form-notice';
import { StackScreen } from '@/ui/primitives/stack-screen';

import { InrContextFields } from './inr-context-fields';

type Props = PropsWithChildren<{
  title: string;
  submitLabel: string;
  patient: PatientView;
  form: {
    state: InrFormState;
    isSubmitting: boolean;
    submit: () => Promise<void>;
    confirmationDialog: ComponentProps<typeof ConfirmationDialog> | undefined;
    discardDialog: ComponentProps<typeof DiscardDialog>;
  };
  onBack: () => void;
}>;

/** The screen that sends an INR. `children` show or take the value and its time. */
export function InrFormScreen({ title, submitLabel, patient, form, onBack, children }: Props) {
  const { name, birthDate, providers } = patient;
  const hasErrors = Object.values(form.state.errors).some(Boolean);
  return (
    <StackScreen
      title={title}
      onBack={onBack}
      header={<PatientHeader patient={{ name, birthDate }} />}
      footer={
        <>
          {hasErrors && <InvalidFormNotice outcome="Not sent" />}
          <Button
            label={submitLabel}
            icon="send"
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <Column gap="lg">
        {children}
        <InrContextFields form={form.state} providers={providers} />
        {form.confirmationDialog && (
          <ConfirmationDialog {...form.confirmationDialog} icon="warning" tone="warning" />
        )}
        <DiscardDialog {...form.discardDialog} />
      </Column>
    </StackScreen>
  );
}
