import type { Patient, Schemas } from '@/models/api';

import { api } from '../api';

export const { useLookUpPatientMutation, useLinkPatientMutation, useUnlinkPatientMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      lookUpPatient: build.mutation<
        Schemas['PatientLookupResponse'],
        Schemas['PatientLookupRequest']
      >({
        query: (data) => ({ method: 'POST', url: '/patients/lookup', data }),
      }),
      linkPatient: build.mutation<Patient, Schemas['LinkRequest']>({
        query: (data) => ({ method: 'POST', url: '/patients/link', data }),
      }),
      unlinkPatient: build.mutation<void, string>({
        query: (patientId) => ({ method: 'POST', url: `/patients/${patientId}/unlink` }),
      }),
    }),
  });
