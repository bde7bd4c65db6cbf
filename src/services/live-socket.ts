import type { LiveSocket } from './services';

export function createSocketOpener(baseUrl: string): () => LiveSocket {
  const socketUrl = `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`;
  return () => new WebSocket(socketUrl);
}
