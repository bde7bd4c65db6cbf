import { z } from 'zod';

import type { LiveSocket } from './services';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('patient_changed'), patientId: z.string(), revision: z.number() }),
]);

export type PatientChange = { id: string; revision: number };
export type LiveConnection = { sendChangedToken(): void; close(): void };

type LiveConnectionOptions = {
  openSocket(): LiveSocket;
  getToken(): string | null;
  onPatientChange(change: PatientChange): void;
  /** Called when anything may have changed: on connecting, on any other message, on session end. */
  onUnknownChange(): void;
};

function parseMessage(text: string): z.infer<typeof messageSchema> | null {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Keeps an authenticated socket open, reconnecting with exponential backoff. */
export function openLiveConnection(options: LiveConnectionOptions): LiveConnection {
  let sentToken: string | null = null;
  let socket: LiveSocket;
  let isOpen = false;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function sendChangedToken(): void {
    const token = options.getToken();
    if (!isOpen || !token || token === sentToken) return;
    sentToken = token;
    socket.send(JSON.stringify({ token }));
  }

  function connect(): void {
    let isFirstMessage = true;
    socket = options.openSocket();
    socket.onopen = () => {
      isOpen = true;
      sentToken = null;
      sendChangedToken();
    };
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      const message = parseMessage(String(data));
      // A later "ready" only confirms a renewed token: the socket has missed nothing.
      if (isFirstMessage || message === null) {
        options.onUnknownChange();
      } else if (message.type === 'patient_changed') {
        options.onPatientChange({ id: message.patientId, revision: message.revision });
      }
      isFirstMessage = false;
    };
    socket.onclose = ({ code }) => {
      isOpen = false;
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      if (code === SESSION_ENDED_CLOSE_CODE) options.onUnknownChange();
    };
  }

  connect();
  return {
    sendChangedToken,
    close() {
      clearTimeout(reconnectTimer);
      isOpen = false;
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
