import type { Schemas } from './api';

/** A write as a screen creates it. It holds ids and entered values, and never a name. */
export type WriteDraft = { patientId: string } & (
  | { kind: 'act'; administrationId: string; body: Schemas['ActRequest'] }
  | { kind: 'correct'; administrationId: string; body: Schemas['CorrectionRequest'] }
  | { kind: 'noteEffect'; administrationId: string; body: Schemas['EffectRequest'] }
  | { kind: 'prepareAsNeeded'; body: Schemas['AsNeededDoseRequest'] }
  | { kind: 'recordInr'; body: Schemas['InrRequest'] }
  | { kind: 'readAdvice'; adviceId: string }
  | { kind: 'readAnnouncement'; announcementId: string; body: Schemas['AnnouncementReadRequest'] }
  | { kind: 'acknowledge'; body: Schemas['AcknowledgementRequest'] }
);

/** A write that the snapshot does not contain yet. `queuedAt` is an ISO instant in server time. */
export type PendingWrite = { draft: WriteDraft; queuedAt: string; isSent: boolean };
