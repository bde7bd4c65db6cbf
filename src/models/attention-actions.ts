import { z } from 'zod';

import { findAnticoagulationService } from './anticoagulation';
import type { Profile } from './api';
import type { AttentionItem } from './attention';
import { noteSchema } from './signing-forms';

export type AttentionAction = { label: string } & ({ phone: string } | { route: string });

export const acknowledgementSchema = z.object({
  note: noteSchema.min(1, 'Say what was done, so that the next shift knows.'),
});

/** The screen that shows the item's record. */
export function getAttentionRoute(item: AttentionItem): string {
  const patientRoute = `/patient/${item.patient.id}`;
  if ('administration' in item) return `${patientRoute}/administration/${item.administration.id}`;
  return item.kind === 'feed_refused' ? `${patientRoute}?tab=medication` : `${patientRoute}/inr`;
}

function createCall(label: string, phone: string | null | undefined): AttentionAction | undefined {
  return phone ? { label, phone } : undefined;
}

/** The usual next step; undefined if that is a call and the number is not known. */
export function getAttentionAction(
  item: AttentionItem,
  user: Profile,
): AttentionAction | undefined {
  const { patient } = item;
  switch (item.kind) {
    case 'missed_dose':
      return { label: 'Late entry', route: getAttentionRoute(item) };
    case 'measurement_overdue':
      return { label: 'Measure', route: `/patient/${patient.id}/inr/measure` };
    case 'feed_refused':
      return createCall('Call pharmacy', item.refusal.pharmacyPhone);
    case 'inr_send_failed':
    case 'advice_late':
    case 'advice_differs':
      return createCall('Call service', findAnticoagulationService(patient)?.phone);
    case 'report':
    case 'limit_exceeded': {
      const team = user.teams.find(({ id }) => id === patient.teamId);
      return user.isCoordinator
        ? undefined
        : createCall('Call coordinator', team?.coordinatorPhone);
    }
  }
}
