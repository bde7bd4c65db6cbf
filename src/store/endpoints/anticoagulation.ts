import type { Advice, InrMeasurement } from '@/models/api';

import { api } from '../api';

/** `revision` is not sent: it makes the query run again when the patient changes. */
type HistoryArguments = { patientId: string; revision: number };

export const {
  useListMeasurementsQuery,
  useListAdviceQuery,
  useResendMeasurementMutation,
  useRetractMeasurementMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listMeasurements: build.query<InrMeasurement[], HistoryArguments>({
      query: ({ patientId }) => ({ url: '/inr', params: { patientId } }),
    }),
    listAdvice: build.query<Advice[], HistoryArguments>({
      query: ({ patientId }) => ({ url: '/advice', params: { patientId } }),
    }),
    resendMeasurement: build.mutation<InrMeasurement, string>({
      query: (id) => ({ method: 'POST', url: `/inr/${id}/resend` }),
    }),
    retractMeasurement: build.mutation<InrMeasurement, string>({
      query: (id) => ({ method: 'POST', url: `/inr/${id}/retract` }),
    }),
  }),
});
