import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

import { REPOSITORY_DIRECTORY, type Stack } from './configuration';
import { buildEnvironment } from './environment';

const PYTHON_PATH = 'server/.venv/bin/python';
const DEV_SERVER_COMMAND = `${PYTHON_PATH} -m roundwell_dev`;
const READY_POLL_INTERVAL_MS = 250;
const KILL_TIMEOUT_MS = 5000;

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Runs `command` to its end, and exits with its status if it fails. */
export function runCommand(stack: Stack, command: string): void {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    cwd: REPOSITORY_DIRECTORY,
    env: buildEnvironment(stack),
  });
  if (status !== 0) process.exit(status ?? 1);
}

export function prepareDatabase(stack: Stack, ...flags: ('--reset' | '--seed')[]): void {
  if (!existsSync(path.join(REPOSITORY_DIRECTORY, PYTHON_PATH))) {
    exitWithMessage("The server's packages are not installed: run `npm run server:install`.");
  }
  runCommand(stack, [DEV_SERVER_COMMAND, 'prepare-database', ...flags].join(' '));
}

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

/** Starts the servers and `extraCommands` (name -> command). When one ends, all end. */
export function startProcesses(stack: Stack, extraCommands: Record<string, string> = {}): void {
  const commands = {
    api: `${DEV_SERVER_COMMAND} serve-api`,
    worker: `${DEV_SERVER_COMMAND} run-worker`,
    'stand-ins': `tsx dev/scripts/serve-stand-ins.ts ${stack.name}`,
    ...extraCommands,
  };
  const env = buildEnvironment(stack);
  const { result } = concurrently(
    Object.entries(commands).map(([name, command]) => ({ name, command, env })),
    {
      cwd: REPOSITORY_DIRECTORY,
      killOthersOn: ['success', 'failure'],
      killTimeout: KILL_TIMEOUT_MS,
    },
  );
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

export async function waitUntilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => null))?.ok) await sleep(READY_POLL_INTERVAL_MS);
}

export async function waitUntilReady(stack: Stack): Promise<void> {
  await waitUntilServing(`${stack.apiUrl}/health`);
  await waitUntilServing(`${stack.issuer}/.well-known/openid-configuration`);
}
