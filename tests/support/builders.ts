import type {
  Administration,
  Advice,
  Announcement,
  DoubleCheck,
  InrMeasurement,
  Order,
  PatientSnapshot,
  Profile,
  Report,
} from '@/models/api';
import { HOUR_MS, getLocalDate, getStartOfDate, toIsoInstant } from '@/models/time';

export const TIME_ZONE = 'Europe/Amsterdam';

/** The ISO instant of a winter wall-clock time in Amsterdam, by default on 12 January 2027. */
export function toInstant(time: string, date = '2027-01-12') {
  return toIsoInstant(`${date}T${time.padEnd(8, ':00')}+01:00`);
}

/** `toInstant` in epoch milliseconds. */
export function toEpoch(time: string, date?: string) {
  return Date.parse(toInstant(time, date));
}

export const NOW = toEpoch('12:05');

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: 'user-sam',
    name: 'Sam de Wit',
    isCoordinator: false,
    onDuty: true,
    onDutyUntil: toInstant('19:00'),
    organisationName: 'Riverside Care',
    timeZone: TIME_ZONE,
    teams: [{ id: 'team-riverside', name: 'Riverside', coordinatorPhone: '+31 20 555 0100' }],
    ...overrides,
  };
}

const METFORMIN = {
  drug: 'Metformin',
  strength: '500 mg',
  form: 'tablet',
  dose: 1,
  unit: 'tablet',
  route: 'oral',
  instructions: null,
  highRisk: false,
  doseSource: 'order',
  tabletMg: null,
  isAsNeeded: false,
} as const;

/** Overrides that make an order or an administration high-risk. */
export const INSULIN = {
  drug: 'Insulin aspart',
  strength: '100 units/mL',
  form: 'injection',
  dose: 8,
  unit: 'units',
  route: 'subcutaneous',
  highRisk: true,
} as const;

export function buildOrder(overrides: Partial<Order> = {}): Order {
  return {
    ...METFORMIN,
    id: 'order-1',
    pharmacyRef: 'RX-1',
    pharmacyName: 'Canal Pharmacy',
    status: 'active',
    schedule: ['12:00'],
    weekdays: null,
    intervalDays: null,
    startDate: '2026-12-01',
    startTime: null,
    endDate: null,
    endTime: null,
    indication: null,
    maxDose: null,
    minIntervalMinutes: null,
    maxAdministrationsPer24Hours: null,
    ...overrides,
  };
}

/** A dose due at 12:00. The deadlines follow an overridden `dueAt`, as on the server. */
export function buildAdministration(overrides: Partial<Administration> = {}): Administration {
  const dueAt = Date.parse(overrides.dueAt ?? toInstant('12:00'));
  const scheduledDate = getLocalDate(dueAt, TIME_ZONE);
  return {
    ...METFORMIN,
    id: 'administration-1',
    orderId: 'order-1',
    patientId: 'patient-maria',
    scheduledDate,
    scheduledTime: `${toIsoInstant(dueAt + HOUR_MS).slice(11, 16)}:00`,
    dueAt: toIsoInstant(dueAt),
    missedAfter: toIsoInstant(dueAt + HOUR_MS),
    earlyBefore: toIsoInstant(dueAt - HOUR_MS),
    signableFrom: toIsoInstant(Math.min(getStartOfDate(scheduledDate, TIME_ZONE), dueAt - HOUR_MS)),
    postponeUntil: toIsoInstant(dueAt + HOUR_MS),
    status: 'due',
    version: 1,
    isChanged: false,
    isOutdated: false,
    isScheduledBeforeLink: false,
    cancellationCause: null,
    actedAt: null,
    recordedAt: null,
    actedBy: null,
    actedByName: null,
    reason: null,
    note: null,
    doubleCheckId: null,
    isCorrected: false,
    indication: null,
    effect: null,
    exceedsLimit: false,
    laterAdvisedDose: null,
    doubleChecks: [],
    reports: [],
    ...overrides,
  };
}

/** A dose that Sam gave at its due time. */
export function buildGivenAdministration(overrides: Partial<Administration> = {}): Administration {
  const actedAt = overrides.actedAt ?? overrides.dueAt ?? toInstant('12:00');
  return buildAdministration({
    status: 'given',
    version: 2,
    actedAt,
    recordedAt: actedAt,
    actedBy: 'user-sam',
    actedByName: 'Sam de Wit',
    postponeUntil: null,
    ...overrides,
  });
}

/** A pending check that Sam asked of Noor at 12:03. */
export function buildDoubleCheck(overrides: Partial<DoubleCheck> = {}): DoubleCheck {
  return {
    id: 'check-1',
    administrationId: 'administration-1',
    requestedBy: 'user-sam',
    requestedByName: 'Sam de Wit',
    checkerId: 'user-noor',
    checkerName: 'Noor Haddad',
    status: 'pending',
    dose: 8,
    photoId: null,
    note: null,
    createdAt: toInstant('12:03'),
    expiresAt: toInstant('12:33'),
    decidedAt: null,
    approvalExpiresAt: null,
    ...overrides,
  };
}

export function buildApprovedCheck(overrides: Partial<DoubleCheck> = {}): DoubleCheck {
  return buildDoubleCheck({
    status: 'approved',
    decidedAt: toInstant('12:04'),
    approvalExpiresAt: toInstant('13:04'),
    ...overrides,
  });
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    kind: 'without_check',
    actedAt: toInstant('12:01'),
    userId: 'user-noor',
    userName: 'Noor Haddad',
    note: null,
    ...overrides,
  };
}

export function buildAnnouncement(overrides: Partial<Announcement> = {}): Announcement {
  return {
    id: 'announcement-1',
    patientId: 'patient-maria',
    authorId: 'user-eva',
    authorName: 'Eva Jansen',
    title: 'Swallowing problems',
    body: 'Give tablets one at a time with thickened water.',
    priority: 'normal',
    shared: false,
    version: 1,
    createdAt: toInstant('09:00'),
    updatedAt: toInstant('09:00'),
    isRead: false,
    readCount: 1,
    teammateCount: 3,
    shares: [],
    ...overrides,
  };
}

export function buildMeasurement(overrides: Partial<InrMeasurement> = {}): InrMeasurement {
  return {
    id: 'measurement-1',
    patientId: 'patient-maria',
    value: 2.7,
    measuredAt: toInstant('09:40'),
    source: 'manual',
    meterSerial: null,
    meterRecordId: null,
    enteredBy: 'user-sam',
    enteredByName: 'Sam de Wit',
    remarks: [],
    note: null,
    isSharedWithPharmacy: false,
    sendStatus: 'sent',
    sentAt: toInstant('09:41'),
    adviceExpectedOn: null,
    retractedAt: null,
    ...overrides,
  };
}

export function buildAdvice(overrides: Partial<Advice> = {}): Advice {
  return {
    id: 'advice-1',
    patientId: 'patient-maria',
    measurementId: 'measurement-1',
    inrValue: 2.7,
    inrMeasuredAt: toInstant('09:40'),
    isMeasurementRetracted: false,
    issuedAt: toInstant('11:20'),
    isCurrent: true,
    days: [
      { date: '2027-01-12', doseMg: 1.5 },
      { date: '2027-01-13', doseMg: 3 },
      { date: '2027-01-14', doseMg: 0 },
    ],
    nextMeasurementDate: '2027-01-26',
    targetRange: { min: 2, max: 3 },
    readBy: null,
    readByName: null,
    readAt: null,
    isNew: true,
    ...overrides,
  };
}

export function buildSnapshot(overrides: Partial<PatientSnapshot> = {}): PatientSnapshot {
  return {
    id: 'patient-maria',
    revision: 1,
    teamId: 'team-riverside',
    careNumber: '118340',
    name: 'Maria Visser',
    birthDate: '1941-03-14',
    anticoagulant: false,
    allergies: [],
    providers: [
      { id: 'pharmacy-1', kind: 'pharmacy', name: 'Canal Pharmacy', phone: '+31 20 555 0111' },
      { id: 'service-1', kind: 'anticoagulation', name: 'INR Service', phone: '+31 20 555 0122' },
    ],
    orders: [buildOrder()],
    administrations: [buildAdministration()],
    lastGiven: [],
    announcements: [],
    anticoagulation: { measurements: [], currentAdvice: null, timeInRangePercent: null },
    absences: [],
    feedRefusals: [],
    acknowledgements: [],
    ...overrides,
  };
}
