import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { announcementSchema, type AnnouncementValues } from '@/models/announcements';
import { getErrorText } from '@/models/error-text';
import type { PatientView } from '@/models/patient-view';
import { createId } from '@/services/ids';
import {
  useCreateAnnouncementMutation,
  useDeleteAnnouncementMutation,
  useUpdateAnnouncementMutation,
} from '@/store/endpoints/announcements';

import { useCurrentUser } from './use-current-user';
import { useToast } from './use-toast';

const EMPTY_VALUES: AnnouncementValues = { title: '', body: '', priority: 'normal', shared: false };

export function useAnnouncementEditor(patient: PatientView) {
  const { announcementId } = useLocalSearchParams<{ announcementId?: string }>();
  const user = useCurrentUser();
  const showToast = useToast();
  const [create] = useCreateAnnouncementMutation();
  const [update] = useUpdateAnnouncementMutation();
  const [remove, removal] = useDeleteAnnouncementMutation();
  const [errorText, setErrorText] = useState<string>();
  const [id] = useState(() => announcementId ?? createId());
  const stored = patient.announcements.find((announcement) => announcement.id === id);
  const [original] = useState(stored);
  const [initialValues] = useState(() =>
    stored ? announcementSchema.parse(stored) : EMPTY_VALUES,
  );

  function reportOutcome({ error }: { error?: unknown }, successText: string): boolean {
    setErrorText(error ? getErrorText(error) : undefined);
    if (!error) showToast(successText);
    return !error;
  }

  async function saveAnnouncement(values: AnnouncementValues): Promise<boolean> {
    // A new announcement is stored already if only the response to an earlier attempt was lost.
    const request = stored
      ? update({ ...values, id })
      : create({ ...values, id, patientId: patient.id });
    return reportOutcome(await request, 'Announcement saved');
  }

  return {
    isNew: announcementId === undefined,
    isAllowed: announcementId === undefined ? user.isCoordinator : original?.authorId === user.id,
    initialValues,
    errorText,
    isDeleting: removal.isLoading,
    saveAnnouncement,
    deleteAnnouncement: async () => reportOutcome(await remove(id), 'Announcement deleted'),
  };
}
