import { BluetoothError } from '@/services/bluetooth';
import { retryOperation } from '@/services/meter/retry-operation';

beforeEach(() => jest.useFakeTimers());

test.each([
  ['notPaired', 3],
  ['operationFailed', 3],
  ['disconnected', 1],
])('an operation that fails with %s gets %i attempts', async (code, expectedAttemptCount) => {
  const operation = jest.fn().mockRejectedValue(new BluetoothError(code, code));

  await Promise.allSettled([retryOperation(operation), jest.runAllTimersAsync()]);

  expect(operation).toHaveBeenCalledTimes(expectedAttemptCount);
});
