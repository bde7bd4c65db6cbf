import { getStack } from '../../dev/stack/configuration';

/** With E2E_STACK set, the tests use that running stack and start nothing. */
export const isStackExternal = process.env.E2E_STACK !== undefined;

export const stack = getStack(process.env.E2E_STACK ?? 'e2e');
