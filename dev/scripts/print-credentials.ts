import { developmentStack as stack } from '../stack/configuration';
import { exitWithMessage } from '../stack/exit';

async function printCredentials() {
  const response = await fetch(`${stack.apiUrl}/dev/credentials`, { method: 'POST' }).catch(() =>
    exitWithMessage(`Nothing answers at ${stack.apiUrl}: start \`npm run dev\` first.`),
  );
  if (!response.ok) exitWithMessage(`POST /dev/credentials answered ${response.status}.`);
  console.log(JSON.stringify(await response.json()));
}

void printCredentials();
