import type { TestLogin } from '../identity/pages';
import { developmentStack as stack } from '../stack/configuration';
import { checkPortsAreFree, waitUntilReady, waitUntilServing } from '../stack/ports';
import { prepareDatabase, startProcesses } from '../stack/processes';

type SeedSummary = { logins: TestLogin[]; unlinkedCareNumber: string };

async function printSummary() {
  const summary: SeedSummary = await (await fetch(`${stack.apiUrl}/dev/seed`)).json();
  const logins = summary.logins.map(({ name, description }) => `${name.padEnd(14)}${description}`);
  console.log(`
Roundwell is running. Ctrl-C stops it.

  App           ${stack.appUrl}
  Dev console   ${stack.apiUrl}/dev/console/
  API           ${stack.apiUrl}

The first visit builds the app, which can take a minute.
Then press "Sign in" and pick a test login:

  ${logins.join('\n  ')}

The coordinator can link the patient with care number ${summary.unlinkedCareNumber}.
`);
}

async function startDevelopmentStack() {
  await checkPortsAreFree(stack);
  prepareDatabase(stack, '--seed');
  const hostFlag = process.env.DEV_HOST ? '--lan' : '--localhost';
  startProcesses(stack, {
    app: `expo start dev --dev-client ${hostFlag} --port ${stack.ports.app}`,
  });
  await waitUntilReady(stack);
  await waitUntilServing(`${stack.appUrl}/status`);
  await printSummary();
}

void startDevelopmentStack();
