import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import type { Stack } from './configuration';

/** Accepts every mail and passes it to the dev console instead of a mailbox. */
export function createSmtpSink(stack: Stack): SMTPServer {
  async function forwardMail(source: string) {
    const response = await fetch(`${stack.apiUrl}/dev/mail`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ source }),
    });
    if (!response.ok) throw new Error(`POST /dev/mail answered ${response.status}`);
  }

  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      text(stream)
        .then(forwardMail)
        .then(() => callback(), callback);
    },
  });
}
