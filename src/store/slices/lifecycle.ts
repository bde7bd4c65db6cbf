import { createAction } from '@reduxjs/toolkit';

import type { PatientSnapshot, Profile } from '@/models/api';
import type { IdleTimer } from '@/models/idle-timer';
import type { QueueEntry, SentWrite } from '@/models/write-queue';

export type Session = {
  /** Identifies this sign-in, so that a response to an earlier one can be discarded. */
  id: string;
  profile: Profile;
  selectedTeamId: string | null;
  isDutyOfferDismissed: boolean;
  idleTimer: IdleTimer;
  hasInputSinceRenewal: boolean;
  /** The phone's wall-clock time of the last attempt to renew the token. */
  renewalAttemptedAt: number;
};

export type CachedPatient = { snapshot: PatientSnapshot; sentWrites: SentWrite[] };

/** Everything that survives a restart and is wiped at sign-out. */
export type SessionData = {
  token: string;
  session: Session;
  clockOffsetMs: number;
  lastSyncedAt: number | null;
  patientsById: Record<string, CachedPatient>;
};

export type StoredQueue = { entries: QueueEntry[]; unreadableEntryIds: string[] };

export const sessionStarted = createAction<SessionData & { queue: StoredQueue }>('session/started');

/** Clears memory. It follows `sessionLocked` once pending storage tasks have finished. */
export const sessionWiped = createAction('session/wiped');
