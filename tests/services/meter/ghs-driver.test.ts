import { CHARACTERISTICS } from '@/models/ghs/constants';
import { BluetoothError, type GattClient, type Observer } from '@/services/bluetooth';
import { ghsDriver } from '@/services/meter/ghs-driver';

import type { MeterSettings } from '../../../dev/meter/settings';
import { createSimulatedMeter } from '../../../dev/meter/simulated-meter';
import { NOW, TIME_ZONE } from '../../support/builders';
import { buildBody, buildStoredPacket, decodeHex } from '../../support/ghs-packets';

const OPTIONS = { getNow: () => NOW, timeZone: TIME_ZONE };
const { features, recordAccessControlPoint, storedObservations } = CHARACTERISTICS;

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

/** Resolves with the reading, or with the code of the error. */
async function readResult(client: GattClient) {
  const outcome = ghsDriver.readLatestResult(client, OPTIONS).catch((error) => error.code);
  await jest.runAllTimersAsync();
  return outcome;
}

function readSimulatedMeter(settings: Partial<MeterSettings>) {
  const { bluetooth, control } = createSimulatedMeter();
  control.updateSettings(settings);
  return readResult(bluetooth.createClient('simulated-meter'));
}

/** A meter with only the two characteristics for stored records, whose writes the test scripts. */
function createScriptedMeter() {
  const observers = new Map<string, Observer<Uint8Array>>();
  const client = {
    connect: jest.fn(async () => [recordAccessControlPoint.uuid, storedObservations.uuid]),
    read: jest.fn(),
    write: jest.fn(),
    subscribe({ uuid }: { uuid: string }, observer: Observer<Uint8Array>) {
      observers.set(uuid, observer);
      return () => void observers.delete(uuid);
    },
    disconnect: jest.fn(),
  };
  const respond = (hex: string) =>
    observers.get(recordAccessControlPoint.uuid)?.onValue(decodeHex(hex));
  const sendRecord = (packet = buildStoredPacket(1)) =>
    observers.get(storedObservations.uuid)?.onValue(packet);
  async function reportOneRecord() {
    sendRecord();
    respond('0800 01000000');
  }
  return { client, observers, respond, sendRecord, reportOneRecord };
}

describe('with the simulated meter', () => {
  test('reads the latest result with its time and identity', async () => {
    expect(await readSimulatedMeter({ value: '2.75' })).toEqual({
      kind: 'result',
      value: 2.75,
      decimalCount: 2,
      measuredAt: NOW,
      serialNumber: 'RW-4471',
      recordId: '2:853067100000',
      isManuallyEntered: false,
      hasLaterControlTest: false,
    });
  });

  test('requests earlier records when the last one is a control test', async () => {
    const reading = await readSimulatedMeter({ situation: 'resultBeforeControl' });

    expect(reading).toMatchObject({ value: 2.7, hasLaterControlTest: true });
  });

  test('reads a live observation from a meter without records', async () => {
    expect(await readSimulatedMeter({ situation: 'liveResult' })).toMatchObject({ value: 2.7 });
  });

  test.each([
    ['controlSolution', 'controlSolution'],
    ['invalid', 'invalid'],
    ['aboveRange', 'aboveRange'],
    ['meterFault', 'meterFault'],
    ['corruptData', 'malformed'],
    ['noRecords', 'noRecords'],
  ] as const)('reports situation %s as %s', async (situation, kind) => {
    expect(await readSimulatedMeter({ situation })).toEqual({ kind });
  });

  test.each([
    ['connectionLost', 'disconnected'],
    ['pairingRefused', 'notPaired'],
  ] as const)('rejects in situation %s with %s', async (situation, code) => {
    expect(await readSimulatedMeter({ situation })).toBe(code);
  });
});

describe('the record access procedure', () => {
  test('falls back to all records when "last record" is not supported', async () => {
    const { client, respond, reportOneRecord } = createScriptedMeter();
    client.write
      .mockImplementationOnce(async () => respond('06000704'))
      .mockImplementationOnce(reportOneRecord);

    await readResult(client);

    expect(client.write.mock.calls.map(([, bytes]) => [...bytes])).toEqual([
      [7, 6],
      [7, 1],
    ]);
  });

  test('waits for a record that the response has overtaken', async () => {
    const { client, respond, sendRecord } = createScriptedMeter();
    client.write.mockImplementation(async () => {
      sendRecord();
      respond('0800 02000000');
      setTimeout(() => sendRecord(buildStoredPacket(2, buildBody({ value: '1f0000ff' }))), 100);
    });

    expect(await readResult(client)).toMatchObject({ value: 3.1 });
  });

  test('times out instead of offering an older record when the last one never arrives', async () => {
    const { client, respond, sendRecord } = createScriptedMeter();
    client.write.mockImplementation(async () => {
      sendRecord();
      respond('0800 02000000');
    });

    expect(await readResult(client)).toBe('timeout');
  });

  test('ignores the response to another request', async () => {
    const { client, respond, reportOneRecord } = createScriptedMeter();
    client.write.mockImplementation(async () => {
      respond('0500 2c010000');
      await reportOneRecord();
    });

    expect(await readResult(client)).toMatchObject({ value: 2.5 });
  });

  test('fails when the meter is busy', async () => {
    const { client, respond } = createScriptedMeter();
    client.write.mockImplementation(async () => respond('0600070a'));

    expect(await readResult(client)).toBe('operationFailed');
  });

  test('repeats a write that preceded the subscription', async () => {
    const { client, reportOneRecord } = createScriptedMeter();
    client.write
      .mockRejectedValueOnce(new BluetoothError('operationFailed', 'ATT error 0xFD'))
      .mockImplementationOnce(reportOneRecord);

    expect(await readResult(client)).toMatchObject({ value: 2.5 });
  });

  test('needs no serial number and no clock', async () => {
    const { client, reportOneRecord } = createScriptedMeter();
    client.write.mockImplementation(reportOneRecord);

    expect(await readResult(client)).toMatchObject({
      serialNumber: null,
      measuredAt: Date.parse('2026-03-14T08:30:00Z'),
    });
  });

  test('unsubscribes and disconnects after a failure', async () => {
    const { client, observers } = createScriptedMeter();

    await readResult(client);

    expect(observers.size).toBe(0);
    expect(client.disconnect).toHaveBeenCalled();
  });

  test('is not started on a sensor whose features list no INR', async () => {
    const { client } = createScriptedMeter();
    client.connect.mockResolvedValue([features.uuid, storedObservations.uuid]);
    client.read.mockResolvedValue(decodeHex('00 01 08720200'));

    expect(await readResult(client)).toEqual({ kind: 'otherType' });
    expect(client.write).not.toHaveBeenCalled();
  });
});

test.each([
  ['coagulation', decodeHex('01 1210 00'), true],
  ['absent', null, true],
  ['truncated', decodeHex('02 07'), true],
  ['blood pressure', decodeHex('01 0710'), false],
])('service data that is %s decides whether a device is listed', (_, serviceData, isListed) => {
  const advertisement = { peripheralId: 'a', name: null, rssi: null, serviceData };

  expect(ghsDriver.canBeInrMeter(advertisement)).toBe(isListed);
});
