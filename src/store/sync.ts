import type { Patient, PatientSnapshot, Profile } from '@/models/api';

import { replayQueue } from './queue-replay';
import { sendRequest } from './request';
import { getServerTime, selectSession } from './selectors';
import { saveSession } from './session-persistence';
import { clockTicked } from './slices/clock';
import { downloadCompleted, syncFinished } from './slices/connection';
import { patientsListed, snapshotsReceived } from './slices/patients';
import { profileReceived } from './slices/session';
import type { AppThunk } from './state';

/** The API's limit for one request. */
const SNAPSHOT_BATCH_SIZE = 50;

function downloadProfile(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(profileReceived(await dispatch(sendRequest<Profile>({ url: '/me' }))));
  };
}

function downloadPatients(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const patients = await dispatch(sendRequest<Patient[]>({ url: '/patients' }));
    dispatch(patientsListed(patients.map(({ id }) => id)));

    const outdatedIds = patients
      .filter(({ id, revision }) => revision > (getState().patients[id]?.snapshot.revision ?? -1))
      .map(({ id }) => id);
    for (let start = 0; start < outdatedIds.length; start += SNAPSHOT_BATCH_SIZE) {
      const params = { id: outdatedIds.slice(start, start + SNAPSHOT_BATCH_SIZE) };
      const snapshots = await dispatch(
        sendRequest<PatientSnapshot[]>({ url: '/patient-snapshots', params }),
      );
      dispatch(clockTicked(Date.now()));
      dispatch(snapshotsReceived(snapshots));
    }
    dispatch(downloadCompleted(getServerTime(getState())));
  };
}

/**
 * Sends the queue, then downloads what changed. Every trigger calls this, and calls that overlap
 * share a run, so an upload and a download never race. It never rejects.
 */
export function synchronize(): AppThunk<Promise<void>> {
  return (dispatch, getState, { coalesceSync }) =>
    coalesceSync(async () => {
      const session = selectSession(getState());
      if (!session) return;
      const isSameSession = () => selectSession(getState())?.id === session.id;

      const queueFailure = await dispatch(replayQueue());
      if (!isSameSession()) return;

      // Without a response to the write, a download would only wait for a second timeout.
      const downloads =
        queueFailure?.status === null
          ? []
          : await Promise.allSettled([dispatch(downloadPatients()), dispatch(downloadProfile())]);
      if (!isSameSession()) return;

      const hasDownloadFailed = downloads.some(({ status }) => status === 'rejected');
      dispatch(syncFinished({ hasFailed: queueFailure !== null || hasDownloadFailed }));
      await dispatch(saveSession());
    });
}
