import { getCallUrl } from '@/models/phone-call';

test.each([
  ['+31 20 555 0100', 'tel:+31205550100'],
  ['+31 (0)20 555 0100', 'tel:+31205550100'],
  ['(020) 555-0100', 'tel:0205550100'],
])('%s is dialled as %s', (phoneNumber, expectedUrl) => {
  expect(getCallUrl(phoneNumber)).toBe(expectedUrl);
});
