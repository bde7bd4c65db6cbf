import { ByteReader } from '@/models/ghs/byte-reader';
import { decodeMeterClock, readTimestamp, resolveMeasuredAt } from '@/models/ghs/timestamp';

import { TIME_ZONE } from '../../support/builders';
import { TIMESTAMP, decodeHex } from '../../support/ghs-packets';

function resolveTime(timestamp: string, { clock = '', readAt = '2026-08-01T12:00:00Z' } = {}) {
  const instant = resolveMeasuredAt(readTimestamp(new ByteReader(decodeHex(timestamp))), {
    clock: clock ? decodeMeterClock(decodeHex(clock)) : null,
    readAt: Date.parse(readAt),
    timeZone: TIME_ZONE,
  });
  return instant === null ? null : new Date(instant).toISOString();
}

test('a synchronized UTC timestamp is the instant', () => {
  expect(resolveTime(TIMESTAMP)).toBe('2026-03-14T08:30:00.000Z');
});

test('an offset does not move a UTC timestamp', () => {
  expect(resolveTime('32 e46cd7310000 06 08')).toBe('2026-07-01T06:15:00.000Z');
});

test('an offset is subtracted from a local timestamp', () => {
  expect(resolveTime('30 602648310000 04 16')).toBe('2026-03-14T08:30:00.000Z');
});

test("a local timestamp without an offset is in the organisation's zone", () => {
  expect(resolveTime('20 18e747310000 04 00')).toBe('2026-03-14T08:30:00.000Z');
});

test('a millisecond timestamp keeps all 48 bits', () => {
  expect(resolveTime('2a 40c7a780c000 01 00')).toBe('2026-03-14T08:30:00.000Z');
});

test("a tick counter is resolved by its age on the meter's clock", () => {
  const clock = '25 70460d000000 07 00 00 00';

  expect(resolveTime('25 002f0d000000 07 00', { clock })).toBe('2026-08-01T11:50:00.000Z');
});

test("a meter's wrong clock does not affect the instant", () => {
  const clockOneMinuteLater = '22 44d947310000 01 00 00 00';

  expect(resolveTime(TIMESTAMP, { clock: clockOneMinuteLater })).toBe('2026-08-01T11:59:00.000Z');
});

test('a tick counter without a clock is unresolvable', () => {
  expect(resolveTime('25 002f0d000000 07 00')).toBeNull();
});

test('an unsynchronized timestamp from before a clock reset is unresolvable', () => {
  expect(resolveTime('00 d00200000000 07 00', { clock: '20 e80300000000 07 00 00 00' })).toBeNull();
});

test('a timestamp within two minutes ahead becomes the time of reading', () => {
  expect(resolveTime(TIMESTAMP, { readAt: '2026-03-14T08:28:00Z' })).toBe(
    '2026-03-14T08:28:00.000Z',
  );
});

test('a timestamp further ahead is unresolvable', () => {
  expect(resolveTime(TIMESTAMP, { readAt: '2026-03-14T08:27:59Z' })).toBeNull();
});
