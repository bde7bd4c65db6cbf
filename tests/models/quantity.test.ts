import { parseQuantity } from '@/models/quantity';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 3 ', 3],
  ['0.125', 0.125],
])('"%s" is %d', (text, expected) => {
  expect(parseQuantity(text)).toBe(expected);
});

test.each(['', '0', '.5', '1,000', '1.5.2', '-1', '1e3', '2 mg'])('"%s" is refused', (text) => {
  expect(parseQuantity(text)).toBeNull();
});
