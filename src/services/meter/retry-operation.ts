import { BluetoothError } from '../bluetooth';

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 500;

function isRetryable(error: unknown): boolean {
  return (
    error instanceof BluetoothError &&
    (error.code === 'notPaired' || error.code === 'operationFailed')
  );
}

/**
 * Repeats a GATT read or write that the peripheral refused. The first protected operation can fail
 * while the system pairs, and nothing signals when a subscription has become active.
 */
export async function retryOperation<Value>(operation: () => Promise<Value>): Promise<Value> {
  for (let attemptNumber = 1; ; attemptNumber += 1) {
    try {
      return await operation();
    } catch (error) {
      if (attemptNumber === MAX_ATTEMPT_COUNT || !isRetryable(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
