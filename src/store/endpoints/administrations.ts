import type { Administration, AdministrationEvent } from '@/models/api';

import { api } from '../api';

/** `revision` is the patient's. It is not sent; a new value causes a refetch. */
type AdministrationQuery = { administrationId: string; revision: number };

export const { useGetAdministrationQuery, useListEventsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getAdministration: build.query<Administration, AdministrationQuery>({
      query: ({ administrationId }) => ({
        url: `/administrations/${encodeURIComponent(administrationId)}`,
      }),
    }),
    listEvents: build.query<AdministrationEvent[], AdministrationQuery>({
      query: ({ administrationId }) => ({ url: `/administrations/${administrationId}/events` }),
    }),
  }),
});
