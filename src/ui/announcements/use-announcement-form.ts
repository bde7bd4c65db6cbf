import { revalidateLogic, useForm } from '@tanstack/react-form';

import { announcementSchema, type AnnouncementValues } from '@/models/announcements';

export type AnnouncementForm = ReturnType<typeof useAnnouncementForm>;

export function useAnnouncementForm(
  defaultValues: AnnouncementValues,
  onSubmit: (values: AnnouncementValues) => Promise<void>,
) {
  return useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: announcementSchema },
    onSubmit: ({ value }) => onSubmit(value),
  });
}
