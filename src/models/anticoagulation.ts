import type { Advice, Order, Profile, Schemas } from './api';
import type {
  AdministrationView,
  Anticoagulation,
  MeasurementView,
  PatientView,
} from './patient-view';
import { getLocalDate, toMilliseconds, type LocalDate, type ZonedNow } from './time';

export type TargetRange = Schemas['TargetRange'];
export type RangePosition = 'below' | 'within' | 'above';

type PendingAdvice = {
  measurement: MeasurementView;
  expected: 'today' | 'tomorrow' | 'late';
};

export function isAnticoagulationPatient(patient: PatientView): boolean {
  return (
    patient.anticoagulant ||
    patient.anticoagulation.measurements.length > 0 ||
    patient.anticoagulation.currentAdvice !== null ||
    findAdviceOrder(patient) !== undefined
  );
}

export function findAnticoagulationService(
  patient: PatientView,
): Schemas['ProviderResponse'] | undefined {
  return patient.providers.find((provider) => provider.kind === 'anticoagulation');
}

/** The order that takes its doses from the advice. A patient has at most one. */
export function findAdviceOrder(patient: PatientView): Order | undefined {
  return patient.orders.find((order) => order.doseSource === 'advice');
}

/** The measurements that are not retracted, newest first. */
export function getValidMeasurements({ measurements }: Anticoagulation): MeasurementView[] {
  return measurements.filter((measurement) => measurement.retractedAt === null);
}

export function findLatestMeasurement(
  anticoagulation: Anticoagulation,
): MeasurementView | undefined {
  return getValidMeasurements(anticoagulation)[0];
}

/** The latest measurement, sent or not, if the current advice does not account for it. */
export function findNewerMeasurement(
  anticoagulation: Anticoagulation,
): MeasurementView | undefined {
  const advice = anticoagulation.currentAdvice;
  const latest = findLatestMeasurement(anticoagulation);
  if (!advice || !latest || latest.id === advice.measurementId) return undefined;
  const isNewer = toMilliseconds(latest.measuredAt) >= toMilliseconds(advice.inrMeasuredAt);
  return isNewer ? latest : undefined;
}

export function findFailedMeasurement(
  anticoagulation: Anticoagulation,
): MeasurementView | undefined {
  return getValidMeasurements(anticoagulation).find(({ sendStatus }) => sendStatus === 'failed');
}

export function getPendingAdvice(
  anticoagulation: Anticoagulation,
  { now, timeZone }: ZonedNow,
): PendingAdvice | null {
  const measurement = getValidMeasurements(anticoagulation).find(
    ({ adviceExpectedOn }) => adviceExpectedOn !== null,
  );
  if (!measurement?.adviceExpectedOn) return null;
  const today = getLocalDate(now, timeZone);
  if (measurement.adviceExpectedOn < today) return { measurement, expected: 'late' };
  return { measurement, expected: measurement.adviceExpectedOn === today ? 'today' : 'tomorrow' };
}

/** The date on which the service expects the next measurement; null once that has been taken. */
export function getNextMeasurementDate(anticoagulation: Anticoagulation): LocalDate | null {
  if (findNewerMeasurement(anticoagulation)) return null;
  return anticoagulation.currentAdvice?.nextMeasurementDate ?? null;
}

export function isMeasurementOverdue(
  anticoagulation: Anticoagulation,
  { now, timeZone }: ZonedNow,
): boolean {
  const date = getNextMeasurementDate(anticoagulation);
  return date !== null && date < getLocalDate(now, timeZone);
}

/** The advised mg on `date`, or null if `advice` does not cover that date. */
export function getAdvisedDose(advice: Advice | null, date: LocalDate): number | null {
  return advice?.days.find((day) => day.date === date)?.doseMg ?? null;
}

export function getRangePosition(value: number, range: TargetRange): RangePosition {
  if (value < range.min) return 'below';
  return value > range.max ? 'above' : 'within';
}

/** The service's target range. There is no default. */
export function getTargetRange({ currentAdvice }: Anticoagulation): TargetRange | null {
  return currentAdvice?.targetRange ?? null;
}

export function canRetractMeasurement(measurement: MeasurementView, user: Profile): boolean {
  return (
    measurement.retractedAt === null && (user.isCoordinator || measurement.enteredBy === user.id)
  );
}

/** Today's advised dose, if it was given already. */
export function findGivenAdvisedDose(
  patient: PatientView,
  today: LocalDate,
): AdministrationView | undefined {
  return patient.administrations.find(
    ({ doseSource, scheduledDate, status }) =>
      doseSource === 'advice' && scheduledDate === today && status === 'given',
  );
}
