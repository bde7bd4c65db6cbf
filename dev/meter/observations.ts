import { OBSERVATION_TYPES } from '@/models/ghs/constants';

import {
  MEDFLOAT_POSITIVE_INFINITY,
  encodeMedfloat,
  encodeObservation,
  encodeUnsigned,
} from './encoding';
import type { MeterSettings } from './settings';

const MINUTE_MS = 60_000;
const INR_UNIT = 11392;
const STATUS_INVALID = 0x0001;

type NumericOverrides = { type?: number; measuredAt?: number | null; status?: number };

/** The observation bodies in the meter's memory, oldest first, after a test at `testedAt`. */
export function buildObservations(settings: MeterSettings, testedAt: number): number[][] {
  const buildNumeric = (medfloat: number[], overrides: NumericOverrides = {}) =>
    encodeObservation({
      classType: 1,
      type: OBSERVATION_TYPES.inr,
      measuredAt: testedAt,
      status: 0,
      value: [...encodeUnsigned(INR_UNIT, 2), ...medfloat],
      ...overrides,
    });
  const value = encodeMedfloat(settings.value);
  const control = buildNumeric(encodeMedfloat('2.9'), { type: OBSERVATION_TYPES.controlSolution });
  // A valid earlier result, which the app must never offer in place of an unusable latest one.
  const earlier = buildNumeric(encodeMedfloat('2.2'), { measuredAt: testedAt - 300 * MINUTE_MS });

  switch (settings.situation) {
    case 'oldResult':
      return [earlier, buildNumeric(value, { measuredAt: testedAt - 120 * MINUTE_MS })];
    case 'missingTime':
      return [earlier, buildNumeric(value, { measuredAt: null })];
    case 'resultBeforeControl':
      return [earlier, buildNumeric(value, { measuredAt: testedAt - 5 * MINUTE_MS }), control];
    case 'controlSolution':
      return [control];
    case 'invalid':
      return [earlier, buildNumeric(value, { status: STATUS_INVALID })];
    case 'aboveRange':
      return [earlier, buildNumeric(MEDFLOAT_POSITIVE_INFINITY)];
    case 'meterFault':
      return [earlier, buildFaultStatus(testedAt)];
    case 'corruptData':
      return [earlier, buildNumeric(value).slice(0, -2)];
    case 'noRecords':
      return [];
    default:
      return [earlier, buildNumeric(value)];
  }
}

function buildFaultStatus(testedAt: number): number[] {
  const fieldSize = 2;
  const supportedMask = [0xff, 0x0f];
  const stateMask = [0x00, 0x00];
  const bits = [0x04, 0x00];
  return encodeObservation({
    classType: 6,
    type: OBSERVATION_TYPES.meterStatus,
    measuredAt: testedAt,
    status: 0,
    value: [fieldSize, ...supportedMask, ...stateMask, ...bits],
  });
}
