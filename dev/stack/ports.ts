import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Stack } from './configuration';
import { exitWithMessage } from './exit';

const READY_POLL_INTERVAL_MS = 250;

export async function checkPortsAreFree({ host, ports }: Stack): Promise<void> {
  for (const port of Object.values(ports)) {
    await new Promise((resolve) => {
      const server = createServer().listen(port, host, () => server.close(resolve));
      server.on('error', ({ code }: NodeJS.ErrnoException) =>
        exitWithMessage(
          code === 'EADDRINUSE'
            ? `Port ${port} is in use: stop the program that listens on it and try again.`
            : `Cannot listen on ${host}:${port}: set DEV_HOST to an IPv4 address of this computer.`,
        ),
      );
    });
  }
}

export async function waitUntilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(READY_POLL_INTERVAL_MS);
}

export async function waitUntilReady(stack: Stack): Promise<void> {
  await waitUntilServing(`${stack.apiUrl}/health`);
  await waitUntilServing(`${stack.issuer}/.well-known/openid-configuration`);
}
