import { getCurrentStatus, isSignedStatus } from './administration-status';
import type { Administration, DoubleCheck } from './api';
import { isApprovalValid, listUnusedApprovals } from './double-check';
import { getPostponeRange, isSignable, type MinuteRange } from './signing';
import { toMilliseconds } from './time';

export type Period = { start: number; end: number };

/** What one user can record for one dose at a given time. */
export type SigningOptions = {
  isSignable: boolean;
  isLate: boolean;
  needsCheck: boolean;
  canGive: boolean;
  /** True if the approval has lapsed, and still covers a dose that was given while it was valid. */
  canSignUnderLapsedApproval: boolean;
  isApproved: boolean;
  /** True if the user may have given something that "Given" can't record, such as an earlier dose. */
  canReport: boolean;
  /** When the user's latest approval is valid. A late entry must be dated within it. */
  approvalPeriod: Period | undefined;
  /** On a day without advice: the mg that the checker approved, if there is a check. */
  checkedDose: number | undefined;
  /** True if "Given" must ask for the mg that the service named by phone. */
  needsDose: boolean;
  /** True if "Given" takes a note, and therefore a form. */
  needsNote: boolean;
  postponeRange: MinuteRange | null;
};

function getApprovalPeriod({ decidedAt, approvalExpiresAt }: DoubleCheck): Period | undefined {
  if (decidedAt === null || approvalExpiresAt === null) return undefined;
  return { start: toMilliseconds(decidedAt), end: toMilliseconds(approvalExpiresAt) };
}

export function getSigningOptions(
  administration: Administration,
  userId: string,
  now: number,
): SigningOptions {
  const { dose, highRisk, actedBy, isAsNeeded, isChanged } = administration;
  const status = getCurrentStatus(administration, now);
  const approval = listUnusedApprovals(administration, userId).at(-1);
  const isApproved = approval !== undefined && isApprovalValid(approval, now);
  const isSignableNow = isSignable(administration, now);
  const isLate = status === 'missed';
  const canGive = isSignableNow && dose !== 0 && (!highRisk || isApproved);
  const needsCheck = isSignableNow && highRisk && dose !== 0;
  const isSignedByColleague = isSignedStatus(status) && actedBy !== userId && !isAsNeeded;
  const checkedDose = dose === null ? (approval?.dose ?? undefined) : undefined;
  return {
    isSignable: isSignableNow,
    isLate,
    needsCheck,
    canGive,
    canSignUnderLapsedApproval: needsCheck && approval !== undefined && !isApproved,
    isApproved,
    canReport: canGive ? isChanged : isSignableNow || status === 'cancelled' || isSignedByColleague,
    approvalPeriod: approval && getApprovalPeriod(approval),
    checkedDose,
    needsDose: dose === null && checkedDose === undefined,
    needsNote: isLate || dose === null,
    postponeRange: getPostponeRange([administration], now),
  };
}
