import { getCurrentStatus, isSignedStatus } from './administration-status';
import type { Administration } from './api';
import { findApproval } from './double-check';
import { getPostponeRange, isSignable, type MinuteRange } from './signing';
import { toMilliseconds } from './time';

/** What one user can record for one dose at a given time. */
export type SigningOptions = {
  isSignable: boolean;
  isLate: boolean;
  needsCheck: boolean;
  canGive: boolean;
  /** True if the user may have given something that "Given" can't record, such as an earlier dose. */
  canReport: boolean;
  /** When the double check was approved. A late entry can't be dated earlier. */
  approvedAt: number | undefined;
  /** On a day without advice: the mg that the checker approved, if there is a check. */
  checkedDose: number | undefined;
  /** True if "Given" must ask for the mg that the service named by phone. */
  needsDose: boolean;
  /** True if "Given" takes a note, and therefore a form. */
  needsNote: boolean;
  postponeRange: MinuteRange | null;
};

export function getSigningOptions(
  administration: Administration,
  userId: string,
  now: number,
): SigningOptions {
  const { dose, highRisk, actedBy, isAsNeeded, isChanged } = administration;
  const status = getCurrentStatus(administration, now);
  const approval = findApproval(administration, userId, now);
  const isSignableNow = isSignable(administration, now);
  const isLate = status === 'missed';
  const canGive = isSignableNow && dose !== 0 && (!highRisk || approval !== undefined);
  const isSignedByColleague = isSignedStatus(status) && actedBy !== userId && !isAsNeeded;
  const checkedDose = dose === null ? (approval?.dose ?? undefined) : undefined;
  return {
    isSignable: isSignableNow,
    isLate,
    needsCheck: isSignableNow && highRisk && dose !== 0,
    canGive,
    canReport: canGive ? isChanged : isSignableNow || status === 'cancelled' || isSignedByColleague,
    approvedAt: approval?.decidedAt ? toMilliseconds(approval.decidedAt) : undefined,
    checkedDose,
    needsDose: dose === null && checkedDose === undefined,
    needsNote: isLate || dose === null,
    postponeRange: getPostponeRange([administration], now),
  };
}
