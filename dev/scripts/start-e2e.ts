import path from 'node:path';

import { e2eStack as stack } from '../stack/configuration';
import { checkPortsAreFree, waitUntilReady } from '../stack/ports';
import { prepareDatabase, runCommand, startProcesses } from '../stack/processes';
import { createStaticServer } from '../stack/static-server';

async function startE2eStack() {
  await checkPortsAreFree(stack);
  prepareDatabase(stack, '--reset');
  const outputDirectory = path.join(stack.artifactDirectory, 'web');
  runCommand(stack, `cd dev && expo export --platform web --output-dir "${outputDirectory}"`);
  startProcesses(stack);
  await waitUntilReady(stack);
  // Last, because Playwright starts the tests once this port answers.
  createStaticServer(outputDirectory).listen(stack.ports.app, stack.host);
}

void startE2eStack();
