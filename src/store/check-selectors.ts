import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { compareByAge, listInboxChecks } from '@/models/check-inbox';

import { selectAllPatients } from './patient-selectors';
import { selectProfile } from './selectors';

// Memoized on the patient's identity, so that only a changed patient's doses are searched again.
const listMemoizedInboxChecks = weakMapMemoize(listInboxChecks);

/** The checks that are addressed to the user, oldest first. */
export const selectInboxChecks = createSelector(
  [selectAllPatients, selectProfile],
  (patients, user) =>
    patients.flatMap((patient) => listMemoizedInboxChecks(patient, user.id)).sort(compareByAge),
);
