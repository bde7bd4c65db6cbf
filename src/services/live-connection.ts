import type { LiveSocket } from './services';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;

export type LiveConnection = { sendChangedToken(): void; close(): void };

type LiveConnectionOptions = {
  openSocket(): LiveSocket;
  getToken(): string | null;
  /** Called whenever the server may have news: on connecting, on an event, and on session end. */
  onChange(): void;
};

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
    socket = options.openSocket();
    socket.onopen = () => {
      isOpen = true;
      sentToken = null;
      sendChangedToken();
    };
    socket.onmessage = () => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
      options.onChange();
    };
    socket.onclose = ({ code }) => {
      isOpen = false;
      reconnectTimer = setTimeout(connect, reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      if (code === SESSION_ENDED_CLOSE_CODE) options.onChange();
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
