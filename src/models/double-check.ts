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

/** The approval with which `userId` may sign this dose as given at `actedAt`. */
export function findApproval(
  administration: Administration,
  userId: string,
  actedAt: number,
): DoubleCheck | undefined {
  return administration.doubleChecks.findLast(
    (check) =>
      check.requestedBy === userId &&
      check.id !== administration.doubleCheckId &&
      isApprovalValid(check, actedAt),
  );
}
