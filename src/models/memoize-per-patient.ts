import type { PatientView } from './patient-view';
import { isSameMinute, type ZonedNow } from './time';

/**
 * Reuses the result for a patient until that patient or the minute changes, so that one signature
 * does not cause a pass over every dose of the team.
 */
export function memoizePerPatient<Clock extends ZonedNow, Result>(
  derive: (patient: PatientView, clock: Clock) => Result,
): (patient: PatientView, clock: Clock) => Result {
  const cache = new WeakMap<PatientView, { clock: Clock; result: Result }>();
  return (patient, clock) => {
    const cached = cache.get(patient);
    if (cached && isSameMinute(cached.clock, clock)) return cached.result;
    const result = derive(patient, clock);
    cache.set(patient, { clock, result });
    return result;
  };
}
