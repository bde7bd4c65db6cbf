// Three decimals only after a zero, because "1,000" and "1.000" can also mean a thousand.
const QUANTITY_PATTERN = /^(0[.,]\d{1,4}|\d{1,6}([.,]\d{1,2})?)$/;

/** The positive number that was typed with a point or a comma; null for any other text. */
export function parseQuantity(text: string): number | null {
  const trimmed = text.trim();
  const quantity = Number(trimmed.replace(',', '.'));
  return QUANTITY_PATTERN.test(trimmed) && quantity > 0 ? quantity : null;
}
