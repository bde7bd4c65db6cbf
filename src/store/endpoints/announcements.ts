import type { Announcement, Schemas } from '@/models/api';

import { api } from '../api';

export const {
  useCreateAnnouncementMutation,
  useUpdateAnnouncementMutation,
  useDeleteAnnouncementMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createAnnouncement: build.mutation<Announcement, Schemas['AnnouncementRequest']>({
      query: (data) => ({ method: 'POST', url: '/announcements', data }),
    }),
    updateAnnouncement: build.mutation<
      Announcement,
      Schemas['AnnouncementContent'] & { id: string }
    >({
      query: ({ id, ...data }) => ({ method: 'PUT', url: `/announcements/${id}`, data }),
    }),
    deleteAnnouncement: build.mutation<void, string>({
      query: (id) => ({ method: 'DELETE', url: `/announcements/${id}` }),
    }),
  }),
});
