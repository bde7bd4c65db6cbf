/** `critical` is the solid variant of `danger`, reserved for missed doses. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'critical' | 'info';

export type BadgeIcon =
  | 'absence'
  | 'alert'
  | 'announcement'
  | 'approved'
  | 'cancelled'
  | 'changed'
  | 'check'
  | 'due'
  | 'given'
  | 'highRisk'
  | 'info'
  | 'inr'
  | 'instructions'
  | 'missed'
  | 'notGiven'
  | 'pending'
  | 'postponed'
  | 'unsent'
  | 'warning';

/** A status as word, color and icon, so that it never depends on color alone. */
export type Badge = { label: string; tone: Tone; icon?: BadgeIcon };

export const highRiskBadge: Badge = { label: 'High risk', tone: 'danger', icon: 'highRisk' };
