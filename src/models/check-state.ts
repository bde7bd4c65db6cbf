import type { Administration, DoubleCheck } from './api';
import { findApproval, getCheckStatus } from './double-check';

/** Where the double check of a high-risk dose stands for one user. */
export type CheckState =
  | { kind: 'needed' }
  | { kind: 'pending'; check: DoubleCheck; isOwn: boolean }
  | {
      kind:
        'approved' | 'approvedForColleague' | 'approvalLapsed' | 'rejected' | 'expired' | 'voided';
      check: DoubleCheck;
    };

export function getCheckState(
  administration: Administration,
  userId: string,
  now: number,
): CheckState {
  const approval = findApproval(administration, userId, now);
  if (approval) return { kind: 'approved', check: approval };

  const check = administration.doubleChecks.at(-1);
  if (!check || check.id === administration.doubleCheckId) return { kind: 'needed' };
  const status = getCheckStatus(check, now);
  switch (status) {
    case 'withdrawn':
      return { kind: 'needed' };
    case 'pending':
      return { kind: 'pending', check, isOwn: check.requestedBy === userId };
    case 'approved': {
      const isValid = findApproval(administration, check.requestedBy, now) !== undefined;
      return { kind: isValid ? 'approvedForColleague' : 'approvalLapsed', check };
    }
    default:
      return { kind: status, check };
  }
}
