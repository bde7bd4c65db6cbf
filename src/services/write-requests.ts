import type { AxiosRequestConfig } from 'axios';

import type { WriteDraft } from '@/models/queued-write';

function getWriteUrl(draft: WriteDraft): string {
  switch (draft.kind) {
    case 'act':
      return `/administrations/${draft.administrationId}/act`;
    case 'correct':
      return `/administrations/${draft.administrationId}/correct`;
    case 'noteEffect':
      return `/administrations/${draft.administrationId}/effect`;
    case 'prepareAsNeeded':
      return '/as-needed-doses';
    case 'recordInr':
      return '/inr';
    case 'readAdvice':
      return `/advice/${draft.adviceId}/read`;
    case 'readAnnouncement':
      return `/announcements/${draft.announcementId}/read`;
    case 'acknowledge':
      return '/acknowledgements';
  }
}

export function buildWriteRequest(draft: WriteDraft): AxiosRequestConfig {
  return {
    method: 'POST',
    url: getWriteUrl(draft),
    data: 'body' in draft ? draft.body : undefined,
  };
}
