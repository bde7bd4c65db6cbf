import { NOT_GIVEN_REASON_LABELS, STATUS_LABELS, isSignedStatus } from './administration-status';
import type { AdministrationEvent } from './api';
import type { BadgeIcon, Tone } from './badge';
import { formatDose } from './dose-format';
import {
  formatDateAndTime,
  formatInlineRecentTime,
  formatMinutes,
  MINUTE_MS,
  toMilliseconds,
  type ZonedNow,
} from './time';

// An event that reached the server later than this also shows when it was recorded.
const RECORDING_DELAY_MS = 5 * MINUTE_MS;

export type HistoryEntry = {
  id: string;
  title: string;
  icon: BadgeIcon;
  tone: Tone;
  origin: string;
  details: string[];
};

export type HistoryState =
  | { kind: 'ready'; entries: HistoryEntry[] }
  | { kind: 'loading' | 'offline' }
  | { kind: 'failed'; retry: () => void };

function describeKind(event: AdministrationEvent): Pick<HistoryEntry, 'title' | 'icon' | 'tone'> {
  switch (event.kind) {
    case 'given':
      return { title: 'Given', icon: 'given', tone: 'success' };
    case 'not_given':
      return { title: 'Not given', icon: 'notGiven', tone: 'warning' };
    case 'postponed': {
      const title = `Postponed by ${formatMinutes(event.postponeMinutes ?? 0)}`;
      return { title, icon: 'postponed', tone: 'info' };
    }
    case 'corrected': {
      const status = isSignedStatus(event.status)
        ? STATUS_LABELS[event.status].toLowerCase()
        : 'unsigned';
      return { title: `Corrected to ${status}`, icon: 'changed', tone: 'accent' };
    }
    case 'reported':
      return { title: 'Reported as given', icon: 'alert', tone: 'danger' };
    case 'prepared':
      return { title: 'Prepared', icon: 'due', tone: 'neutral' };
    case 'effect_noted':
      return { title: 'Effect noted', icon: 'instructions', tone: 'neutral' };
  }
}

export function describeEvent(
  event: AdministrationEvent,
  unit: string,
  clock: ZonedNow,
): HistoryEntry {
  const delayMs = toMilliseconds(event.recordedAt) - toMilliseconds(event.actedAt);
  const details = [
    event.kind === 'given' && event.dose !== null && formatDose(event.dose, unit),
    event.reason && NOT_GIVEN_REASON_LABELS[event.reason],
    event.note,
    event.correctionReason && `Why: ${event.correctionReason}`,
    event.checkerName && `Checked by ${event.checkerName}`,
    delayMs > RECORDING_DELAY_MS && `Recorded ${formatInlineRecentTime(event.recordedAt, clock)}`,
  ];
  return {
    id: event.id,
    ...describeKind(event),
    origin: `${formatDateAndTime(event.actedAt, clock)} · ${event.userName}`,
    details: details.filter((detail) => typeof detail === 'string'),
  };
}
