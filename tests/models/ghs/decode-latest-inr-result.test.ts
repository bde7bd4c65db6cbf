import * as fc from 'fast-check';

import { decodeLatestInrResult } from '@/models/ghs/decode-latest-inr-result';

import {
  TIMESTAMP,
  TYPES,
  buildBody,
  buildStoredPacket,
  decodeHex,
} from '../../support/ghs-packets';

const INR_MEMBER = '01 0f00 0100 04720200 802c 190000ff';
const PT_MEMBER = '01 0f00 0100 08720200 8008 2a0100ff';

function decodeLive(...packets: string[]) {
  return decodeLatestInrResult(packets.map(decodeHex), 'live');
}

function decodeBody(overrides: Parameters<typeof buildBody>[0]) {
  return decodeLive(`03 ${buildBody(overrides)}`);
}

function buildMeterStatus(bits: string) {
  return `06 1900 0300 75728000 ${TIMESTAMP} 02 ff0f 0000 ${bits}`;
}

describe('a patient result', () => {
  test('decodes to its value and timestamp', () => {
    expect(decodeLive('030118000300047202002208d9473100000100802c190000ff')).toEqual({
      kind: 'result',
      value: 2.5,
      decimalCount: 1,
      recordNumber: null,
      isManuallyEntered: false,
      hasLaterControlTest: false,
      timestamp: {
        kind: 'utc',
        rawValue: 826792200,
        resolutionMicroseconds: 1000000,
        syncSource: 1,
        offsetMinutes: null,
        isCurrentTimeline: true,
      },
    });
  });

  test('accepts a Length that excludes the header', () => {
    expect(decodeLive('030115000300047202002208d9473100000100802c190000ff')).toMatchObject({
      value: 2.5,
    });
  });

  test.each(['802c', 'd019', '0002'])('accepts unit %s', (unit) => {
    expect(decodeBody({ unit })).toMatchObject({ kind: 'result', value: 2.5 });
  });

  test('keeps two decimals without a floating-point error', () => {
    expect(decodeBody({ value: 'e60000fe' })).toMatchObject({ value: 2.3, decimalCount: 2 });
  });

  test.each([
    ['080000ff', 0.8],
    ['500000ff', 8],
  ])('accepts the limit %s', (value, expectedValue) => {
    expect(decodeBody({ value })).toMatchObject({ kind: 'result', value: expectedValue });
  });

  test('may lack a timestamp', () => {
    expect(decodeLive('03010f00010004720200802c1a0000ff')).toMatchObject({
      value: 2.6,
      timestamp: null,
    });
  });

  test('is marked when it was typed into the meter', () => {
    expect(decodeBody({ status: '4000' })).toMatchObject({ isManuallyEntered: true });
  });

  test.each(['0040', '0080'])('is kept with threshold status %s', (status) => {
    expect(decodeBody({ status })).toMatchObject({ kind: 'result' });
  });

  test('is found after every optional field', () => {
    const optionalFields =
      '05000000 0000 01000000 01 0100000000 0100000000 0100000000 01 00000000 0200 00 aabb';
    const packet = `03 01 3c00 ff03 04720200 ${TIMESTAMP} ${optionalFields} 802c 190000ff`;

    expect(decodeLive(packet)).toMatchObject({ kind: 'result', value: 2.5 });
  });
});

describe('an unusable result', () => {
  test.each(['0100', '0200', '0400', '0800', '1000', '2000', '8000'])(
    'status %s is invalid',
    (status) => {
      expect(decodeBody({ status })).toEqual({ kind: 'invalid' });
    },
  );

  test.each(['ffff7f00', '00008000', '01008000'])('special value %s is invalid', (value) => {
    expect(decodeBody({ value })).toEqual({ kind: 'invalid' });
  });

  test('an INR in seconds is invalid', () => {
    expect(decodeBody({ unit: '8008' })).toEqual({ kind: 'invalid' });
  });

  test.each([
    ['+INF', 'feff7f00', 'aboveRange'],
    ['8.04, before rounding,', '240300fe', 'aboveRange'],
    ['0.79, before rounding,', '4f0000fe', 'belowRange'],
    ['-INF', '02008000', 'belowRange'],
  ])('%s is out of range', (_, value, kind) => {
    expect(decodeBody({ value })).toEqual({ kind });
  });

  test('a control solution is recognized by its type', () => {
    expect(decodeBody({ type: TYPES.control })).toEqual({ kind: 'controlSolution' });
  });

  test('a control solution is recognized by its supplemental code', () => {
    const packet = '03011d004300047202002208d94731000001000114720200802c1d0000ff';

    expect(decodeLive(packet)).toEqual({ kind: 'controlSolution' });
  });

  test('a prothrombin time is another type', () => {
    expect(decodeBody({ type: TYPES.prothrombinTime })).toEqual({ kind: 'otherType' });
  });

  test.each([
    ['discrete', '02 0900 0000 01000000'],
    ['string', '03 0900 0000 0200 4142'],
    ['sample array', '04 1d00 0000 0002 01000000 00000000 01000000 01 02 02000000 01000200'],
    ['discrete event', '05 0a00 0000 01 01000000'],
    ['TLV', '08 0e00 0000 01 01000000 0100 00 ff'],
  ])('a %s observation is another type', (_, body) => {
    expect(decodeLive(`03 ${body}`)).toEqual({ kind: 'otherType' });
  });

  test('no packets mean no records', () => {
    expect(decodeLive()).toEqual({ kind: 'noRecords' });
  });
});

describe('bundles and compounds', () => {
  test('the INR member inherits the timestamp of its bundle', () => {
    const decoded = decodeLive(`03 ff 2d00 0200 ${TIMESTAMP} 02 ${PT_MEMBER} ${INR_MEMBER}`);

    expect(decoded).toMatchObject({ value: 2.5, timestamp: { rawValue: 826792200 } });
  });

  test('a member inherits the invalid status of its bundle', () => {
    expect(decodeLive(`03 ff 1700 0800 0100 01 ${INR_MEMBER}`)).toEqual({ kind: 'invalid' });
  });

  test('a member of a control bundle is a control solution', () => {
    const packet = `03 ff 1900 0100 ${TYPES.control} 01 ${INR_MEMBER}`;

    expect(decodeLive(packet)).toEqual({ kind: 'controlSolution' });
  });

  test('two INR members are invalid', () => {
    expect(decodeLive(`03 ff 2400 0000 02 ${INR_MEMBER} ${INR_MEMBER}`)).toEqual({
      kind: 'invalid',
    });
  });

  test('a component of a compound is found', () => {
    expect(decodeLive('03 07 1100 0000 01 04720200 01 802c 190000ff')).toMatchObject({
      value: 2.5,
    });
  });
});

describe('stored records', () => {
  const decodeStored = (...packets: Uint8Array[]) => decodeLatestInrResult(packets, 'stored');

  test('the highest record number is the latest, whatever the order of arrival', () => {
    const newer = buildStoredPacket(8, buildBody({ value: '1f0000ff' }));

    expect(decodeStored(newer, buildStoredPacket(7))).toMatchObject({
      value: 3.1,
      recordNumber: 8,
    });
  });

  test('a later control test is skipped and reported', () => {
    const control = buildStoredPacket(43, buildBody({ type: TYPES.control, value: '1d0000ff' }));

    expect(decodeStored(buildStoredPacket(42), control)).toMatchObject({
      value: 2.5,
      hasLaterControlTest: true,
    });
  });

  test('an older result never replaces an invalid latest one', () => {
    const invalid = buildStoredPacket(2, buildBody({ status: '0100' }));

    expect(decodeStored(buildStoredPacket(1), invalid)).toEqual({ kind: 'invalid' });
  });

  test('an older result never replaces an unreadable latest one', () => {
    expect(decodeStored(buildStoredPacket(1), buildStoredPacket(2, '01 1a00'))).toEqual({
      kind: 'malformed',
    });
  });

  test('a later status record with a set bit is a meter fault', () => {
    const status = buildStoredPacket(2, buildMeterStatus('2000'));

    expect(decodeStored(buildStoredPacket(1), status)).toEqual({ kind: 'meterFault' });
  });

  test('a later status record without a set bit is ignored', () => {
    const status = buildStoredPacket(2, buildMeterStatus('0000'));

    expect(decodeStored(buildStoredPacket(1), status)).toMatchObject({ value: 2.5 });
  });
});

describe('segments', () => {
  const FIRST_PAYLOAD = '0118000300047202002208d947310000010080';

  test('are joined', () => {
    expect(decodeLive(`01 ${FIRST_PAYLOAD}`, '06 2c190000ff')).toMatchObject({ value: 2.5 });
  });

  test('are joined when the counter wraps from 63 to 0', () => {
    expect(decodeLive(`fd ${FIRST_PAYLOAD}`, '02 2c190000ff')).toMatchObject({ value: 2.5 });
  });

  test.each([
    ['a gap in the counter', [`01 ${FIRST_PAYLOAD}`, '0a 2c190000ff']],
    ['a missing last segment', [`01 ${FIRST_PAYLOAD}`]],
    ['a missing first segment', ['06 2c190000ff']],
    ['a first segment inside a message', [`01 ${FIRST_PAYLOAD}`, `07 ${buildBody()}`]],
    ['an empty packet', ['']],
    ['a truncated value', ['030118000300047202002208d9473100000100802c1900']],
    ['a wrong Length', ['030128000300047202002208d9473100000100802c190000ff']],
    ['trailing bytes', [`03 ${buildBody()} 00`]],
    ['an unknown class', ['03 09 0500 0000']],
    ['a nested bundle', [`03 ff 1b00 0000 01 ff 1500 0000 01 ${INR_MEMBER}`]],
  ])('%s is malformed', (_, packets) => {
    expect(decodeLive(...packets)).toEqual({ kind: 'malformed' });
  });
});

describe('arbitrary bytes', () => {
  const OPTIONS = { seed: 20270112, numRuns: 2000 };
  const characteristic = fc.constantFrom('live' as const, 'stored' as const);

  test('never make the decoder throw', () => {
    const packet = fc.oneof(
      fc.uint8Array({ maxLength: 64 }),
      fc.uint8Array({ maxLength: 64 }).map((payload) => Uint8Array.of(0x03, ...payload)),
    );

    fc.assert(
      fc.property(fc.array(packet, { maxLength: 4 }), characteristic, (packets, name) => {
        expect(() => decodeLatestInrResult(packets, name)).not.toThrow();
      }),
      OPTIONS,
    );
  });

  test('in a valid packet never give a result outside 0.8 to 8.0', () => {
    const validPacket = decodeHex(`03 ff 2d00 0200 ${TIMESTAMP} 02 ${PT_MEMBER} ${INR_MEMBER}`);
    const mutation = fc.tuple(fc.nat(validPacket.length - 1), fc.nat(255));

    fc.assert(
      fc.property(fc.array(mutation, { minLength: 1, maxLength: 3 }), (mutations) => {
        const packet = validPacket.slice();
        mutations.forEach(([index, byte]) => (packet[index] = byte));
        const decoded = decodeLatestInrResult([packet], 'live');
        return decoded.kind !== 'result' || (decoded.value >= 0.8 && decoded.value <= 8);
      }),
      OPTIONS,
    );
  });
});
