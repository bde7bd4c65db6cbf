import type { Administration } from '@/models/api';
import type { LocalDate } from '@/models/time';

import { api } from '../api';

/** `revision` is the patient's. It is not sent; a new value causes a refetch. */
type PeriodQuery = { patientId: string; from: LocalDate; to: LocalDate; revision: number };

/** `from` identifies the period, because a query keeps its previous data while it loads. */
type PeriodResult = { from: LocalDate; administrations: Administration[] };

export const { useListAdministrationsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listAdministrations: build.query<PeriodResult, PeriodQuery>({
      query: ({ patientId, from, to }) => ({
        url: `/patients/${patientId}/administrations`,
        params: { from, to },
      }),
      transformResponse: (administrations: Administration[], _meta, { from }) => ({
        from,
        administrations,
      }),
    }),
  }),
});
