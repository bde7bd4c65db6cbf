function expandUuid(shortUuid: string): string {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

export const GHS_SERVICE_UUID = expandUuid('1840');

export const CHARACTERISTICS = {
  liveObservations: { serviceUuid: GHS_SERVICE_UUID, uuid: expandUuid('2b8b') },
  storedObservations: { serviceUuid: GHS_SERVICE_UUID, uuid: expandUuid('2bdd') },
  recordAccessControlPoint: { serviceUuid: GHS_SERVICE_UUID, uuid: expandUuid('2a52') },
  controlPoint: { serviceUuid: GHS_SERVICE_UUID, uuid: expandUuid('2bf4') },
  features: { serviceUuid: GHS_SERVICE_UUID, uuid: expandUuid('2bf3') },
  clock: { serviceUuid: expandUuid('183f'), uuid: expandUuid('2bf2') },
  serialNumber: { serviceUuid: expandUuid('180a'), uuid: expandUuid('2a25') },
} as const;

/** Observation types from the ISO/IEEE 11073 nomenclature (MDC). */
export const OBSERVATION_TYPES = {
  inr: 160260,
  controlSolution: 160276,
  meterStatus: 8417909,
} as const;

/** Implementations disagree on the code of MDC_DIM_INR; the last one is MDC_DIM_DIMLESS. */
export const INR_UNITS: readonly number[] = [11392, 6608, 512];

export const COAGULATION_SPECIALIZATION = 4114;

/** 2000-01-01T00:00:00Z. */
export const GHS_EPOCH_MS = 946_684_800_000;
