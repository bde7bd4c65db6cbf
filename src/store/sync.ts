import type { Patient, PatientSnapshot, Profile } from '@/models/api';
import type { PatientChange } from '@/services/live-connection';

import { replayQueue } from './queue-replay';
import { sendRequest } from './request';
import { getServerTime, isCurrentSession, selectSession } from './selectors';
import { saveSession } from './session-persistence';
import { clockTicked } from './slices/clock';
import { downloadCompleted, syncFinished } from './slices/connection';
import { patientsEvicted, snapshotsReceived } from './slices/patients';
import { profileReceived } from './slices/session';
import type { AppThunk, SyncScope } from './state';

/** The API's limit for one request. */
const SNAPSHOT_BATCH_SIZE = 50;

function downloadProfile(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(profileReceived(await dispatch(sendRequest<Profile>({ url: '/me' }))));
  };
}

function listMissingIds(ids: string[], patients: { id: string }[]): string[] {
  const presentIds = new Set(patients.map(({ id }) => id));
  return ids.filter((id) => !presentIds.has(id));
}

function downloadOutdatedSnapshots(changes: PatientChange[]): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { patients } = getState();
    const newerChanges = changes.filter(
      ({ id, revision }) => revision > (patients[id]?.snapshot.revision ?? -1),
    );
    const outdatedIds = [...new Set(newerChanges.map(({ id }) => id))];
    for (let start = 0; start < outdatedIds.length; start += SNAPSHOT_BATCH_SIZE) {
      const ids = outdatedIds.slice(start, start + SNAPSHOT_BATCH_SIZE);
      const snapshots = await dispatch(
        sendRequest<PatientSnapshot[]>({ url: '/patient-snapshots', params: { id: ids } }),
      );
      dispatch(clockTicked(Date.now()));
      dispatch(snapshotsReceived(snapshots));
      // The API omits a patient who has left the user's teams.
      dispatch(patientsEvicted(listMissingIds(ids, snapshots)));
    }
  };
}

function downloadPatients(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const patients = await dispatch(sendRequest<Patient[]>({ url: '/patients' }));
    dispatch(patientsEvicted(listMissingIds(Object.keys(getState().patients), patients)));
    await dispatch(downloadOutdatedSnapshots(patients));
    dispatch(downloadCompleted(getServerTime(getState())));
  };
}

function listDownloads(scopes: SyncScope[]): AppThunk<Promise<void>>[] {
  return scopes.every((scope) => scope !== 'full')
    ? [downloadOutdatedSnapshots(scopes)]
    : [downloadPatients(), downloadProfile()];
}

/**
 * Sends the queue, then downloads what changed within `scope`. Every trigger calls this, and calls
 * that overlap share a run, so an upload and a download never race. It never rejects.
 */
export function synchronize(scope: SyncScope = 'full'): AppThunk<Promise<void>> {
  return (dispatch, getState, { coalesceSync }) =>
    coalesceSync(scope, async (scopes) => {
      const session = selectSession(getState());
      if (!session) return;
      // A failed run can have lost any change, and only a full one makes up for that.
      const downloads = listDownloads(getState().connection.hasSyncFailed ? ['full'] : scopes);

      const queueFailure = await dispatch(replayQueue());
      if (!isCurrentSession(getState(), session.id)) return;

      // Without a response to the write, a download would only wait for a second timeout.
      const results =
        queueFailure?.status === null
          ? []
          : await Promise.allSettled(downloads.map((download) => dispatch(download)));
      if (!isCurrentSession(getState(), session.id)) return;

      const hasDownloadFailed = results.some(({ status }) => status === 'rejected');
      dispatch(syncFinished({ hasFailed: queueFailure !== null || hasDownloadFailed }));
      await dispatch(saveSession());
    });
}
