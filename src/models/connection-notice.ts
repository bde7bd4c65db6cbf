import { formatCount } from './dose-format';

export type ConnectionSummary = {
  isOnline: boolean;
  hasSyncFailed: boolean;
  waitingCount: number;
  /** The time of the last complete download, formatted; null before the first one. */
  lastUpdated: string | null;
};

export function hasConnectionNotice(status: ConnectionSummary & { refusedCount: number }): boolean {
  return !status.isOnline || status.hasSyncFailed || status.refusedCount > 0;
}

/** "1 record is waiting. Last updated 11:42." */
export function describeSyncProgress({ waitingCount, lastUpdated }: ConnectionSummary): string {
  const updateText = lastUpdated ? `Last updated ${lastUpdated}.` : 'Not updated yet.';
  if (waitingCount === 0) return updateText;
  return `${formatCount(waitingCount, 'record is', 'records are')} waiting. ${updateText}`;
}

/** The reminder of records that need their author to sign in. It shows on the lock screen. */
export function describeStoredRecords(recordCount: number): { title: string; body: string } {
  return {
    title: `${formatCount(recordCount, 'record has', 'records have')} not been sent`,
    body: `Whoever recorded ${recordCount === 1 ? 'it' : 'them'} needs to sign in on this phone.`,
  };
}
