import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import { router } from 'expo-router';
import { useState } from 'react';

import { findAnticoagulationService } from '@/models/anticoagulation';
import { formatInr } from '@/models/dose-format';
import { getInrConfirmations, type InrConfirmation } from '@/models/inr-confirmations';
import {
  buildInrRequest,
  createInrFormSchema,
  hasEnteredInput,
  type InrFormState,
  type InrFormValues,
} from '@/models/inr-entry';
import { parseInr } from '@/models/inr-value';
import type { MeterResult } from '@/models/meter-reading';
import type { PatientView } from '@/models/patient-view';
import { getPatientRoute } from '@/models/routes';
import { createId } from '@/services/ids';

import { useConfirmation } from './use-confirmation';
import { useCurrentUser } from './use-current-user';
import { useDiscardGuard } from './use-discard-guard';
import { useEnqueueWrites } from './use-enqueue-writes';
import { useGetNow } from './use-get-now';
import { useToast } from './use-toast';

/**
 * The form that sends one INR: `meterResult` if given, and a typed value otherwise. Key the calling
 * component by the patient's id, so that a draft never moves to another patient.
 */
export function useInrForm(patient: PatientView, meterResult?: MeterResult) {
  const { timeZone } = useCurrentUser();
  const getNow = useGetNow();
  const enqueueWrites = useEnqueueWrites();
  const showToast = useToast();
  const confirmation = useConfirmation<InrConfirmation>();
  // One id for the life of the form makes a repeated submission idempotent.
  const [id] = useState(createId);
  const [defaultValues] = useState<InrFormValues>(() => ({
    valueText: '',
    measuredAt: meterResult?.measuredAt ?? getNow(),
    remarks: [],
    note: '',
    isSharedWithPharmacy: false,
  }));

  const schema = createInrFormSchema({
    isFromMeter: meterResult !== undefined,
    servicePhone: findAnticoagulationService(patient)?.phone ?? null,
    getNow,
  });
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => sendMeasurement(value),
  });
  const values = useStore(form.store, (state) => state.values);
  const issues = useStore(form.store, (state) => state.errorMap.onDynamic);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const discardGuard = useDiscardGuard(hasEnteredInput(values));

  async function sendMeasurement(values: InrFormValues): Promise<void> {
    const value = meterResult?.value ?? parseInr(values.valueText);
    if (value === null) return;
    const entry = { patientName: patient.name, value, measuredAt: values.measuredAt, meterResult };
    for (const question of getInrConfirmations(entry, { now: getNow(), timeZone })) {
      if (!(await confirmation.askQuestion(question))) return;
    }

    const body = buildInrRequest({ id, patientId: patient.id, value, values, meterResult });
    if (!(await enqueueWrites([{ kind: 'recordInr', patientId: patient.id, body }]))) return;
    showToast(`INR ${formatInr(body.value)} saved for ${patient.name}`);
    discardGuard.allowLeaving();
    router.dismissTo(`${getPatientRoute(patient.id)}/inr`);
  }

  async function submit(): Promise<void> {
    // A refused time can have passed since, and submitting alone would keep its error.
    if (issues?.measuredAt) await form.validateField('measuredAt', 'submit');
    await form.handleSubmit();
  }

  const state: InrFormState = {
    values,
    errors: {
      valueText: issues?.valueText?.[0]?.message,
      measuredAt: issues?.measuredAt?.[0]?.message,
      note: issues?.note?.[0]?.message,
    },
    // TanStack's DeepValue does not resolve for a generic name; InrFormState types the pair.
    setValue: (name, value) => form.setFieldValue(name, value as never),
  };
  return {
    state,
    isSubmitting,
    submit,
    confirmationDialog: confirmation.dialog,
    discardDialog: discardGuard.dialog,
  };
}
