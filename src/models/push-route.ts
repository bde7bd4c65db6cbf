import { z } from 'zod';

import { getDoseRoute, getPatientRoute } from './routes';

const pushDataSchema = z.object({
  kind: z.enum([
    'check_requested',
    'check_decided',
    'advice_received',
    'announcement_posted',
    'attention_needed',
  ]),
  patientId: z.guid(),
  administrationId: z.guid().nullish(),
});

/** The route that a tapped notification opens, or null if its data is not the server's. */
export function getPushRoute(data: unknown): string | null {
  const push = pushDataSchema.safeParse(data).data;
  if (!push) return null;
  const patientRoute = getPatientRoute(push.patientId);
  switch (push.kind) {
    case 'check_requested':
      return '/checks';
    case 'check_decided':
      return push.administrationId
        ? getDoseRoute(push.patientId, push.administrationId)
        : patientRoute;
    case 'advice_received':
      return `${patientRoute}/advice`;
    case 'announcement_posted':
      return `${patientRoute}?tab=announcements`;
    case 'attention_needed':
      return '/attention';
  }
}
