import { findAnticoagulationService } from './anticoagulation';
import type { Profile } from './api';
import type { AttentionItem } from './attention';
import { createCall, findCoordinatorPhone, type PhoneCall } from './phone-call';
import { getDoseRoute, getPatientRoute } from './routes';

export type AttentionAction = PhoneCall | { label: string; route: string };

/** The screen that shows the item's record. */
export function getAttentionRoute(item: AttentionItem): string {
  const patientRoute = getPatientRoute(item.patient.id);
  if ('administration' in item) return getDoseRoute(item.patient.id, item.administration.id);
  return item.kind === 'feed_refused' ? `${patientRoute}?tab=medication` : `${patientRoute}/inr`;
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
      return { label: 'Measure', route: `${getPatientRoute(patient.id)}/inr/measure` };
    case 'feed_refused':
      return createCall('Call pharmacy', item.refusal.pharmacyPhone);
    case 'inr_send_failed':
    case 'advice_late':
    case 'advice_differs':
      return createCall('Call service', findAnticoagulationService(patient)?.phone);
    case 'report':
    case 'limit_exceeded':
      return user.isCoordinator
        ? undefined
        : createCall('Call coordinator', findCoordinatorPhone(user, patient));
  }
}
