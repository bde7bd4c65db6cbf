import { skipToken } from '@reduxjs/toolkit/query';

import type { RecordState } from '@/models/administration-record';
import { getErrorCodeText, getErrorText } from '@/models/error-text';
import { useGetAdministrationQuery } from '@/store/endpoints/administrations';

import { useFetchedDoses } from './use-fetched-doses';
import { usePatient } from './use-patient';
import { useSync } from './use-sync';

/** Reads the dose from the patient's snapshot, and an older one from the server. */
export function useAdministrationRecord(patientId: string, administrationId: string): RecordState {
  const patient = usePatient(patientId);
  const { isLoaded } = useSync();
  const isRequestedDose = ({ id }: { id: string }) => id === administrationId;
  const cachedDose = patient?.administrations.find(isRequestedDose);
  const query = useGetAdministrationQuery(
    patient && !cachedDose ? { administrationId, revision: patient.revision } : skipToken,
  );
  const fetchedDose = useFetchedDoses(patient, query.data && [query.data])?.find(isRequestedDose);

  if (!patient) return { kind: isLoaded ? 'patientUnavailable' : 'loading' };
  if (cachedDose) return { kind: 'ready', patient, administration: cachedDose };

  const retry = () => void query.refetch();
  if (query.isError) return { kind: 'failed', message: getErrorText(query.error), retry };
  if (!fetchedDose) return { kind: 'loading' };
  if (fetchedDose.patientId !== patientId) {
    return { kind: 'failed', message: getErrorCodeText('not_found'), retry };
  }
  return { kind: 'ready', patient, administration: fetchedDose };
}
