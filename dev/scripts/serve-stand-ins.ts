import { createIdentityServer } from '../identity/server';
import { getStack } from '../stack/configuration';
import { createSmtpSink } from '../stack/smtp-sink';

const stack = getStack(process.argv[2]);

createIdentityServer(stack).listen(stack.ports.identity, stack.host);
createSmtpSink(stack).listen(stack.ports.smtp, stack.host);
