import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import { REPOSITORY_DIRECTORY, type Stack } from './configuration';
import { buildEnvironment } from './environment';
import { exitWithMessage } from './exit';

const PYTHON_PATH = 'server/.venv/bin/python';
const DEV_SERVER_COMMAND = `${PYTHON_PATH} -m roundwell_dev`;
const KILL_TIMEOUT_MS = 5000;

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
