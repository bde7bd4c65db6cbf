export const MIN_INR = 0.8;
export const MAX_INR = 8;
export const HIGH_INR_THRESHOLD = 4.5;
export const LOW_INR_THRESHOLD = 1.5;

/** Accepts a point or a comma and at most one decimal. Returns null for other text; never rounds. */
export function parseInr(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.');
  return /^\d+(\.\d)?$/.test(normalizedText) ? Number(normalizedText) : null;
}

export function isValidInr(value: number): boolean {
  return value >= MIN_INR && value <= MAX_INR;
}

export function isHighInr(value: number): boolean {
  return value > HIGH_INR_THRESHOLD;
}

export function isLowInr(value: number): boolean {
  return value < LOW_INR_THRESHOLD;
}

/** Rounds half up to one decimal. */
export function roundInr(value: number): number {
  // Shifting the exponent in text is exact, whereas multiplying a binary fraction by 10 is not.
  return Math.round(Number(`${value}e1`)) / 10;
}
