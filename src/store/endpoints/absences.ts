import type { Absence, Schemas } from '@/models/api';

import { api } from '../api';

export const { useCreateAbsenceMutation, useEndAbsenceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    createAbsence: build.mutation<Absence, Schemas['AbsenceRequest'] & { patientId: string }>({
      query: ({ patientId, ...data }) => ({
        method: 'POST',
        url: `/patients/${patientId}/absences`,
        data,
      }),
    }),
    endAbsence: build.mutation<Absence, Schemas['AbsenceEndRequest'] & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: `/absences/${id}/end`, data }),
    }),
  }),
});
