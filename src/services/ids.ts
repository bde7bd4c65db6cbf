import { randomUUID } from 'expo-crypto';

/** The client-generated id that makes a repeated request idempotent. */
export function createId(): string {
  return randomUUID();
}
