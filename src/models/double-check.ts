import type { Administration, DoubleCheck, Schemas } from './api';
import { MINUTE_MS, toMilliseconds } from './time';

/** The status at `now`. A snapshot's own status is as old as the snapshot. */
export function getCheckStatus(check: DoubleCheck, now: number): Schemas['CheckStatus'] {
  const isOverdue = now >= toMilliseconds(check.expiresAt);
  return check.status === 'pending' && isOverdue ? 'expired' : check.status;
}

export function getRemainingMinutes(check: DoubleCheck, now: number): number {
  return Math.max(0, Math.ceil((toMilliseconds(check.expiresAt) - now) / MINUTE_MS));
}

export function isApprovalValid({ status, approvalExpiresAt }: DoubleCheck, at: number): boolean {
  return (
    status === 'approved' && approvalExpiresAt !== null && at <= toMilliseconds(approvalExpiresAt)
  );
}

/** The approvals of `userId` that no entry has used, lapsed ones included. Oldest first. */
export function listUnusedApprovals(administration: Administration, userId: string): DoubleCheck[] {
  return administration.doubleChecks.filter(
    ({ id, status, requestedBy }) =>
      status === 'approved' && requestedBy === userId && id !== administration.doubleCheckId,
  );
}

/** The approval with which `userId` may sign this dose as given at `actedAt`. */
export function findApproval(
  administration: Administration,
  userId: string,
  actedAt: number,
): DoubleCheck | undefined {
  return listUnusedApprovals(administration, userId).findLast((check) =>
    isApprovalValid(check, actedAt),
  );
}
