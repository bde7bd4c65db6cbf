import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';

import { type AsNeededOrder, findPreparedDose, summarizeAsNeededOrder } from '@/models/as-needed';
import type { AsNeededEntry } from '@/models/as-needed-form';
import { getAsNeededWarnings } from '@/models/as-needed-warnings';
import { formatDose } from '@/models/dose-format';
import type { PatientView } from '@/models/patient-view';
import type { WriteDraft } from '@/models/queued-write';
import { type ConfirmationFlags, mergeConfirmationFlags } from '@/models/signing-warnings';
import { toIsoInstant } from '@/models/time';
import { createId } from '@/services/ids';

import { useConfirmation } from './use-confirmation';
import { useEnqueueWrites } from './use-enqueue-writes';
import { useGetNow } from './use-get-now';
import { useToast } from './use-toast';
import { useZonedNow } from './use-zoned-now';

/** Records one dose of `order`. A high-risk dose is only prepared, because it needs a check. */
export function useAsNeededDose(patient: PatientView, order: AsNeededOrder) {
  const clock = useZonedNow();
  const getNow = useGetNow();
  const enqueueWrites = useEnqueueWrites();
  const showToast = useToast();
  const confirmation = useConfirmation<{ title: string; message: string }>();
  const [administrationId] = useState(createId);
  const [shownOrder] = useState(order);
  // The screen can still be tapped while it slides away.
  const isSaved = useRef(false);

  // Once saved, this screen's dose must not raise a warning about itself.
  const patientBeforeDose = {
    ...patient,
    administrations: patient.administrations.filter(({ id }) => id !== administrationId),
  };

  function getWarnings(now: number) {
    return getAsNeededWarnings(patientBeforeDose, { order, shownOrder }, { ...clock, now });
  }

  function createPreparation(entry: AsNeededEntry, preparedAt: string): WriteDraft {
    // The pharmacy can change the order while this write waits, so it names what the nurse saw.
    const { id: orderId, strength, unit } = order;
    const body = { ...entry, id: administrationId, orderId, strength, unit, preparedAt };
    return { kind: 'prepareAsNeeded', patientId: patient.id, body };
  }

  function createSignature(flags: ConfirmationFlags, actedAt: string): WriteDraft {
    const body = { ...flags, id: createId(), version: 1, action: 'given', actedAt } as const;
    return { kind: 'act', patientId: patient.id, administrationId, body };
  }

  async function signDose(entry: AsNeededEntry): Promise<boolean> {
    const subject = `${order.drug} ${formatDose(entry.dose, order.unit)} for ${patient.name}`;
    const warnings = getWarnings(getNow());
    for (const { title, message } of warnings) {
      const question = { title, message: `${subject}. ${message}` };
      if (!(await confirmation.askQuestion(question))) return false;
    }

    const actedAt = toIsoInstant(getNow());
    const flags = mergeConfirmationFlags(warnings);
    const drafts = [createPreparation(entry, actedAt), createSignature(flags, actedAt)];
    if (!(await enqueueWrites(drafts))) return false;
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    showToast(`${order.drug} signed as given`);
    return true;
  }

  async function saveDose(entry: AsNeededEntry): Promise<boolean> {
    if (isSaved.current) return false;
    isSaved.current = order.highRisk
      ? await enqueueWrites([createPreparation(entry, toIsoInstant(getNow()))])
      : await signDose(entry);
    return isSaved.current;
  }

  return {
    administrationId,
    summary: summarizeAsNeededOrder(patientBeforeDose, order, clock),
    warnings: getWarnings(clock.now),
    preparedDose: findPreparedDose(patientBeforeDose, order, clock.now),
    confirmationDialog: confirmation.dialog,
    saveDose,
  };
}
