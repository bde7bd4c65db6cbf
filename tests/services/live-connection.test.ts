import { openLiveConnection } from '@/services/live-connection';

import { createFakeSocket } from '../support/fake-phone';

const READY = { data: '{"type":"ready"}' };

function connect() {
  jest.useFakeTimers();
  const sockets: ReturnType<typeof createFakeSocket>[] = [];
  const getToken = jest.fn(() => 'token-1');
  const callbacks = { onPatientChange: jest.fn(), onUnknownChange: jest.fn() };
  function openSocket() {
    sockets.push(createFakeSocket());
    return sockets.at(-1)!;
  }
  return {
    sockets,
    getToken,
    ...callbacks,
    connection: openLiveConnection({ openSocket, getToken, ...callbacks }),
  };
}

test('sends the token on opening and once more after a renewal', () => {
  const { sockets, getToken, connection } = connect();
  sockets[0]!.onopen();
  connection.sendChangedToken();

  getToken.mockReturnValue('token-2');
  connection.sendChangedToken();

  expect(sockets[0]!.send.mock.calls).toEqual([['{"token":"token-1"}'], ['{"token":"token-2"}']]);
});

test('doubles the delay before each further reconnect', () => {
  const { sockets } = connect();
  sockets[0]!.onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);
  sockets[1]!.onclose({ code: 1006 });

  jest.advanceTimersByTime(1_999);
  const countBeforeDelay = sockets.length;
  jest.advanceTimersByTime(1);

  expect([countBeforeDelay, sockets.length]).toEqual([2, 3]);
});

test('authenticates again after reconnecting', () => {
  const { sockets } = connect();
  sockets[0]!.onopen();
  sockets[0]!.onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);

  sockets[1]!.onopen();

  expect(sockets[1]!.send).toHaveBeenCalledWith('{"token":"token-1"}');
});

test('reports a changed patient with the revision', () => {
  const { sockets, onPatientChange } = connect();
  sockets[0]!.onmessage(READY);

  sockets[0]!.onmessage({ data: '{"type":"patient_changed","patientId":"henk","revision":7}' });

  expect(onPatientChange.mock.calls).toEqual([[{ id: 'henk', revision: 7 }]]);
});

test('asks for a sync after each connect', () => {
  const { sockets, onUnknownChange } = connect();
  sockets[0]!.onmessage(READY);
  sockets[0]!.onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);

  sockets[1]!.onmessage(READY);

  expect(onUnknownChange).toHaveBeenCalledTimes(2);
});

test('does not ask for a sync when the server confirms a renewed token', () => {
  const { sockets, onUnknownChange } = connect();
  sockets[0]!.onmessage(READY);
  onUnknownChange.mockClear();

  sockets[0]!.onmessage(READY);

  expect(onUnknownChange).not.toHaveBeenCalled();
});

test.each(['{"type":"access_changed"}', '{"type":"patient_changed"}', 'not JSON'])(
  'asks for a sync after the message %s',
  (data) => {
    const { sockets, onUnknownChange } = connect();
    sockets[0]!.onmessage(READY);
    onUnknownChange.mockClear();

    sockets[0]!.onmessage({ data });

    expect(onUnknownChange).toHaveBeenCalledTimes(1);
  },
);

test('asks for a sync when the server ends the session', () => {
  const { sockets, onUnknownChange } = connect();

  sockets[0]!.onclose({ code: 4401 });

  expect(onUnknownChange).toHaveBeenCalledTimes(1);
});

test('does not reconnect once it is closed', () => {
  const { sockets, connection } = connect();
  sockets[0]!.onclose({ code: 1006 });

  connection.close();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
