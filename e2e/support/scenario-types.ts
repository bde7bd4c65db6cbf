/** The bodies of the dev server's scenario routes; see dev/server/roundwell_dev/scenarios. */

export type ScenarioName =
  | 'empty-team'
  | 'linking-a-patient'
  | 'registering-an-administration'
  | 'reason-required'
  | 'double-check-approval'
  | 'self-check-blocked'
  | 'check-expiry'
  | 'manual-inr-entry'
  | 'out-of-range-inr'
  | 'advice-arrival'
  | 'offline-queue'
  | 'bluetooth-denied'
  | 'full-team';

/** A feed order. Every field has a default: one tablet of metformin 500 mg, due now. */
export type OrderSpec = {
  /** Replaces `schedule` with these offsets from now. */
  dueInMinutes?: number[];
  [feedField: string]: unknown;
};

export type AnnouncementSpec = {
  title: string;
  body: string;
  priority?: 'normal' | 'important';
  shared?: boolean;
};

export type PatientSpec = {
  name?: string;
  birthDate?: string;
  allergies?: string[] | null;
  anticoagulant?: boolean;
  isLinked?: boolean;
  orders?: OrderSpec[];
  announcements?: AnnouncementSpec[];
  /** Oldest first, two weeks apart, the last one three days ago. Each has received advice. */
  inrHistory?: number[];
  /** The daily doses of that advice, repeated, with the first on today's date. */
  adviceDosesMg?: number[];
  /** A value that was measured just now and awaits advice. */
  pendingInr?: number;
};

export type ScenarioSpec = {
  patients: PatientSpec[];
  /** The number of days before today with signed doses. If set, today's past doses are signed. */
  historyDays?: number;
};

export type ScenarioUser = { id: string; name: string; subject: string; token: string };

export type ScenarioPatient = { id: string; name: string; careNumber: string };

export type PreparedScenario = {
  organisationId: string;
  organisationName: string;
  pharmacyKey: string;
  users: Record<'coordinator' | 'nurse' | 'checker' | 'emptyTeamUser', ScenarioUser>;
  patients: ScenarioPatient[];
};

export type ReceivedMessage = { providerName: string; body: Record<string, unknown> };

export type ReceivedMail = { recipient: string; subject: string; body: string };
