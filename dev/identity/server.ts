import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { Provider } from 'oidc-provider';

import type { Stack } from '../stack/configuration';
import { type LoginGroup, renderErrorPage, renderLoginPage } from './pages';
import { createProvider } from './provider';

function sendHtml(response: ServerResponse, status: number, html: string): void {
  response.writeHead(status, { 'Content-Type': 'text/html', 'Cache-Control': 'no-store' });
  response.end(html);
}

async function fetchLoginGroups(stack: Stack): Promise<LoginGroup[]> {
  const response = await fetch(`${stack.apiUrl}/dev/logins`);
  if (!response.ok) throw new Error(`GET /dev/logins answered ${response.status}`);
  return response.json();
}

async function finishLogin(provider: Provider, request: IncomingMessage, response: ServerResponse) {
  const subject = new URLSearchParams(await text(request)).get('subject')?.trim();
  const result = subject
    ? { login: { accountId: subject } }
    : { error: 'access_denied', error_description: 'The provider refused the sign-in' };
  await provider.interactionFinished(request, response, result, { mergeWithLastSubmission: false });
}

/** A real OpenID Connect provider whose login page offers the test logins without a password. */
export function createIdentityServer(stack: Stack): Server {
  const provider = createProvider(stack);
  const handleProtocolRequest = provider.callback();

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (request.url === '/theme.css') {
      response.writeHead(302, { Location: `${stack.apiUrl}/dev/console/theme.css` }).end();
    } else if (!request.url?.startsWith('/interaction/')) {
      await handleProtocolRequest(request, response);
    } else if (request.method === 'POST') {
      await finishLogin(provider, request, response);
    } else {
      sendHtml(response, 200, renderLoginPage(await fetchLoginGroups(stack)));
    }
  }

  return createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) =>
      sendHtml(response, 500, renderErrorPage(error.message)),
    );
  });
}
