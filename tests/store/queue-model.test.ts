/** Drives the real store through random actions and failures, against a model of the server. */
import * as fc from 'fast-check';

import type { WriteDraft } from '@/models/queued-write';
import { MINUTE_MS, toIsoInstant } from '@/models/time';
import { signIn, signOut } from '@/store/authentication';
import { checkSession, recordInput } from '@/store/idle-timeout';
import { selectPatient } from '@/store/patient-selectors';
import { enqueueWrites } from '@/store/queue-actions';
import { selectRefusedEntries, selectSession, selectWaitingEntries } from '@/store/selectors';
import { synchronize } from '@/store/sync';

import { NOW } from '../support/builders';
import { createModelServer, DOSE_IDS } from '../support/model-server';
import { createSimulatedPhone, NETWORK_MODES } from '../support/simulated-phone';
import { settle } from '../support/store';

const USER_IDS = ['user-sam', 'user-noor'];

type Write = { id: string; authorId: string; visibleServerVersion: number; isConfirmed: boolean };
type Simulation = ReturnType<typeof createSimulation>;
type Command = { name: string; run(simulation: Simulation): unknown };

function createSimulation() {
  jest.useFakeTimers({ now: NOW });
  const server = createModelServer();
  return { server, phone: createSimulatedPhone(server.respond), writes: [] as Write[] };
}

function getVisibleDose({ phone }: Simulation, doseId: string) {
  const state = phone.store.getState();
  if (!selectSession(state)) return undefined;
  return selectPatient(state, 'patient-maria')?.administrations.find(({ id }) => id === doseId);
}

/** Does what the screen allows on the dose as it is shown: sign an open one, correct a signed one. */
function recordOnPhone(
  simulation: Simulation,
  doseId: string,
  action: 'given' | 'not_given' | 'postpone',
) {
  const { phone, writes } = simulation;
  const dose = getVisibleDose(simulation, doseId);
  if (!dose) return;
  const authorId = selectSession(phone.store.getState())!.profile.id;
  const id = `write-${writes.length}`;
  const target = { patientId: 'patient-maria', administrationId: doseId };
  const body = { id, version: dose.version, actedAt: toIsoInstant(Date.now()) };
  const isOpen = dose.status === 'due' || dose.status === 'postponed';
  const draft: WriteDraft = isOpen
    ? { kind: 'act', ...target, body: { ...body, action } }
    : { kind: 'correct', ...target, body: { ...body, status: 'due', correctionReason: 'Mistake' } };

  const { snapshot } = phone.store.getState().patients['patient-maria']!;
  const visibleServerVersion = snapshot.administrations.find((row) => row.id === doseId)!.version;
  const write = { id, authorId, visibleServerVersion, isConfirmed: false };
  writes.push(write);
  void phone.store
    .dispatch(enqueueWrites([draft]))
    .then((isStored) => (write.isConfirmed = isStored));
}

function recordOnOtherPhone({ server }: Simulation, doseId: string) {
  const { version } = server.doses.get(doseId)!;
  const id = `other-${server.events.size}`;
  server.receiveWrite('user-other', doseId, {
    id,
    version,
    action: 'not_given',
    actedAt: toIsoInstant(NOW),
  });
}

async function switchUser({ phone }: Simulation, userId: string) {
  phone.deliverDelayedResponses();
  await settle();
  if (selectSession(phone.store.getState())) void phone.store.dispatch(signOut());
  phone.services.identityProvider.authenticate.mockResolvedValue({ idToken: userId, nonce: '' });
  const { store } = phone;
  store.dispatch(signIn()).then(
    () => store.dispatch(synchronize()),
    () => undefined,
  );
  await settle();
}

function createCommand<Argument>(
  name: string,
  weight: number,
  argument: fc.Arbitrary<Argument>,
  run: (simulation: Simulation, argument: Argument) => unknown,
) {
  const arbitrary = argument.map<Command>((value) => ({
    name: `${name}(${JSON.stringify(value)})`,
    run: (simulation) => run(simulation, value),
  }));
  return { weight, arbitrary };
}

const noArgument = fc.constant(null);
const anyDoseId = fc.constantFrom(...DOSE_IDS);
const anyAction = fc.constantFrom('given', 'not_given', 'postpone');

const anyCommand = fc.oneof(
  createCommand('record', 12, fc.tuple(anyDoseId, anyAction), (simulation, [doseId, action]) =>
    recordOnPhone(simulation, doseId, action),
  ),
  createCommand('recordOnOtherPhone', 1, anyDoseId, recordOnOtherPhone),
  createCommand(
    'setNetwork',
    4,
    fc.constantFrom(...NETWORK_MODES),
    ({ phone }, mode) => (phone.networkMode = mode),
  ),
  createCommand('reconnect', 3, noArgument, ({ phone }) => {
    phone.networkMode = 'working';
    phone.deliverDelayedResponses();
    void phone.store.dispatch(synchronize());
  }),
  createCommand('setDiskFull', 1, fc.boolean(), ({ phone }, isFull) => (phone.isDiskFull = isFull)),
  createCommand('crashAfter', 2, fc.nat(6), ({ phone }, writeCount) =>
    phone.crashAfter(writeCount),
  ),
  createCommand('restart', 2, noArgument, ({ phone }) => phone.restart()),
  createCommand('switchUser', 3, fc.constantFrom(...USER_IDS), switchUser),
  createCommand('expireTokens', 1, noArgument, ({ server }) => server.expireTokens()),
  createCommand('touch', 1, noArgument, ({ phone }) => void phone.store.dispatch(recordInput())),
  createCommand('idle', 1, fc.constantFrom(1, 16), async ({ phone }, minutes) => {
    await settle(minutes * MINUTE_MS);
    void phone.store.dispatch(checkSession());
  }),
);

/** Runs the commands, then removes every fault and lets each user sign in and sync. */
async function runSimulation(commands: Command[]) {
  const simulation = createSimulation();
  const { phone } = simulation;
  await switchUser(simulation, 'user-sam');
  for (const command of commands) {
    await command.run(simulation);
    await settle(1);
    if (phone.hasCrashed()) phone.restart();
    await settle(1);
  }

  Object.assign(phone, { networkMode: 'working', isDiskFull: false });
  phone.restart();
  const waitingIds: string[] = [];
  const refusedIds: string[] = [];
  const getWriteId = ({ draft }: { draft: WriteDraft }) =>
    (draft as { body: { id: string } }).body.id;
  for (const userId of USER_IDS) {
    await switchUser(simulation, userId);
    waitingIds.push(...selectWaitingEntries(phone.store.getState()).map(getWriteId));
    refusedIds.push(...selectRefusedEntries(phone.store.getState()).map(getWriteId));
  }
  return { ...simulation, waitingIds, refusedIds };
}

function assertForAnyCommands(
  assertion: (result: Awaited<ReturnType<typeof runSimulation>>) => void,
) {
  const anyCommands = fc.array(anyCommand, { maxLength: 40, size: 'max' });
  return fc.assert(
    fc.asyncProperty(anyCommands, async (commands) => assertion(await runSimulation(commands))),
    { seed: 20270112, numRuns: 60 },
  );
}

test('every confirmed write reaches the server, and none is left waiting', () =>
  assertForAnyCommands(({ writes, server, waitingIds }) => {
    expect(writes.filter(({ id, isConfirmed }) => isConfirmed && !server.events.has(id))).toEqual(
      [],
    );
    expect(waitingIds).toEqual([]);
  }));

test('the server receives each user’s writes under that user, in order, and under no second id', () =>
  assertForAnyCommands(({ writes, server }) => {
    for (const userId of USER_IDS) {
      const received = [...server.events.values()].filter((event) => event.userId === userId);
      const recorded = writes.filter(
        ({ id, authorId }) => authorId === userId && server.events.has(id),
      );
      expect(received.map(({ id }) => id)).toEqual(recorded.map(({ id }) => id));
    }
  }));

test('the author is told of every write that the server did not apply, and of no other', () =>
  assertForAnyCommands(({ server, refusedIds }) => {
    const notApplied = [...server.events.values()].filter(({ outcome }) => outcome !== 'applied');
    expect(refusedIds.sort()).toEqual(notApplied.map(({ id }) => id).sort());
  }));

test('writes on a dose that only one user touched never conflict', () =>
  assertForAnyCommands(({ server }) => {
    const events = [...server.events.values()];
    const selfConflicts = events.filter(
      ({ outcome, doseId, userId }) =>
        outcome !== 'applied' &&
        events.every((other) => other.doseId !== doseId || other.userId === userId),
    );
    expect(selfConflicts).toEqual([]);
  }));

test('a write is never applied over a colleague’s record that its author had not seen', () =>
  assertForAnyCommands(({ writes, server }) => {
    const blindWrites = writes.filter(({ id, authorId, visibleServerVersion }) => {
      const event = server.events.get(id);
      const previous = server.events.get(event?.previousWriteId ?? '');
      return (
        event?.outcome === 'applied' &&
        previous &&
        previous.userId !== authorId &&
        event.version > visibleServerVersion
      );
    });
    expect(blindWrites).toEqual([]);
  }));
