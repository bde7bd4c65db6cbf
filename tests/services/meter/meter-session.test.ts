import { ghsDriver } from '@/services/meter/ghs-driver';
import { startMeterSession } from '@/services/meter/meter-session';

import type { MeterSettings } from '../../../dev/meter/settings';
import { createSimulatedMeter } from '../../../dev/meter/simulated-meter';
import { NOW, TIME_ZONE } from '../../support/builders';

const METER = { id: 'simulated-meter', name: 'INR meter 4471', rssi: -52 };

beforeEach(() => jest.useFakeTimers({ now: NOW }));
afterEach(() => jest.useRealTimers());

async function startSession(settings: Partial<MeterSettings> = {}) {
  const { bluetooth, control } = createSimulatedMeter();
  control.updateSettings(settings);
  const onStateChange = jest.fn();
  const options = { bluetooth, driver: ghsDriver, getNow: () => NOW, timeZone: TIME_ZONE };
  const session = startMeterSession({ ...options, onStateChange });
  await jest.advanceTimersByTimeAsync(0);
  return { session, control, onStateChange, getState: () => onStateChange.mock.lastCall?.[0] };
}

test('a meter that advertises repeatedly is listed once', async () => {
  const { control, getState } = await startSession();

  control.updateSettings({ value: '3.0' });

  expect(getState().meters).toEqual([METER]);
});

test('the scan continues for just under 30 seconds', async () => {
  const { getState } = await startSession({ situation: 'noMeter' });

  await jest.advanceTimersByTimeAsync(29_999);

  expect(getState().kind).toBe('scanning');
});

test('the scan ends without a meter at 30 seconds', async () => {
  const { control, getState } = await startSession({ situation: 'noMeter' });

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getState()).toEqual({ kind: 'problem', problem: 'noMeter' });
  expect(control.getActivity().isScanning).toBe(false);
});

test('a found meter stays listed after the scan has ended', async () => {
  const { getState } = await startSession();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(getState()).toEqual({ kind: 'scanning', meters: [METER], isFinished: true });
});

test('switching Bluetooth on starts the scan', async () => {
  const { control, getState } = await startSession({ bluetoothState: 'off' });

  control.updateSettings({ bluetoothState: 'ready' });

  expect(getState().kind).toBe('scanning');
});

test('switching Bluetooth off ends the connection', async () => {
  const { session, control, getState } = await startSession({ situation: 'connecting' });
  session.selectMeter(METER);

  control.updateSettings({ bluetoothState: 'off' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getState()).toEqual({ kind: 'problem', problem: 'off' });
  expect(control.getActivity().isConnected).toBe(false);
});

test('switching Bluetooth off keeps a reading on screen', async () => {
  const { session, control, getState } = await startSession({ situation: 'aboveRange' });
  session.selectMeter(METER);
  await jest.advanceTimersByTimeAsync(0);

  control.updateSettings({ bluetoothState: 'off' });

  expect(getState()).toEqual({ kind: 'problem', problem: 'aboveRange' });
});

test('neither scan nor connection remains after a result', async () => {
  const { session, control } = await startSession();

  session.selectMeter(METER);
  await jest.advanceTimersByTimeAsync(0);

  expect(control.getActivity()).toMatchObject({ isScanning: false, isConnected: false });
});

test('a stopped session reports no result', async () => {
  const { session, getState } = await startSession();
  session.selectMeter(METER);

  session.stop();
  await jest.runAllTimersAsync();

  expect(getState().kind).toBe('connecting');
});
