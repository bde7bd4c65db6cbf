import type { ByteReader } from './byte-reader';

/** `decimalCount` is the precision with which the meter displays the value. */
export type Medfloat = { value: number; decimalCount: number };

/** By mantissa, when the exponent is 0. NRes and the reserved word are not numbers either. */
const SPECIAL_VALUES = new Map([
  [0x7fffff, NaN],
  [0x7ffffe, Infinity],
  [-0x7ffffe, -Infinity],
  [-0x7fffff, NaN],
  [-0x800000, NaN],
]);

export function readMedfloat32(reader: ByteReader): Medfloat {
  const mantissa = reader.readSigned(3);
  const exponent = reader.readSigned(1);
  const specialValue = exponent === 0 ? SPECIAL_VALUES.get(mantissa) : undefined;
  // Parsing gives the nearest number to the decimal, whereas 23 * 0.1 is 2.3000000000000003.
  const value = specialValue ?? Number(`${mantissa}e${exponent}`);
  return { value, decimalCount: Math.max(0, -exponent) };
}
