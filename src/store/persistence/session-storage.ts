import { createEncryptedStorage, type StorageServices } from '@/services/encrypted-storage';

import type { CachedPatient, SessionData } from '../slices/lifecycle';

const TOKEN_KEY = 'session.token';
const SUMMARY_ENTRY = 'summary';
const PATIENT_PREFIX = 'patient/';

type Summary = Omit<SessionData, 'token' | 'patientsById'>;

export type SessionStorage = {
  load(): Promise<SessionData | null>;
  /** Writes the summary, and the token and patients that changed since the last load or save. */
  save(data: SessionData): Promise<void>;
  wipe(): Promise<void>;
};

/** The token and the cache. Each patient is an entry, since Android limits an entry to about 2 MB. */
export function createSessionStorage(services: StorageServices): SessionStorage {
  const storage = createEncryptedStorage(services, 'session');
  const savedPatients = new Map<string, CachedPatient>();
  let savedToken: string | null = null;

  async function loadPatients(): Promise<void> {
    const names = (await storage.listNames()).filter((name) => name.startsWith(PATIENT_PREFIX));
    const patients = await Promise.all(names.map((name) => storage.read<CachedPatient>(name)));
    for (const patient of patients) {
      if (patient) savedPatients.set(patient.snapshot.id, patient);
    }
  }

  async function savePatients(patientsById: SessionData['patientsById']): Promise<void> {
    for (const patientId of [...savedPatients.keys()]) {
      if (patientId in patientsById) continue;
      await storage.remove(PATIENT_PREFIX + patientId);
      savedPatients.delete(patientId);
    }
    for (const [patientId, patient] of Object.entries(patientsById)) {
      if (savedPatients.get(patientId) === patient) continue;
      await storage.write(PATIENT_PREFIX + patientId, patient);
      savedPatients.set(patientId, patient);
    }
  }

  return {
    async load() {
      savedToken = await services.secureStorage.getItem(TOKEN_KEY);
      if (!savedToken) return null;
      const summary = await storage.read<Summary>(SUMMARY_ENTRY);
      if (!summary) return null;
      await loadPatients();
      return { ...summary, token: savedToken, patientsById: Object.fromEntries(savedPatients) };
    },

    async save({ token, patientsById, ...summary }) {
      if (token !== savedToken) await services.secureStorage.setItem(TOKEN_KEY, token);
      savedToken = token;
      // The summary comes last, so that lastSyncedAt never claims more than is on disk.
      await savePatients(patientsById);
      await storage.write(SUMMARY_ENTRY, summary);
    },

    async wipe() {
      savedToken = null;
      savedPatients.clear();
      try {
        await services.secureStorage.removeItem(TOKEN_KEY);
      } finally {
        await storage.destroy();
      }
    },
  };
}
