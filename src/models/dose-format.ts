import type { Administration } from './api';

const NO_BREAK_SPACE = '\u00a0';

// The server sends counted units in the singular. Other units, such as mg, have no plural.
const PLURAL_UNITS: Record<string, string> = {
  ampoule: 'ampoules',
  application: 'applications',
  capsule: 'capsules',
  dose: 'doses',
  drop: 'drops',
  inhalation: 'inhalations',
  injection: 'injections',
  lozenge: 'lozenges',
  patch: 'patches',
  pessary: 'pessaries',
  piece: 'pieces',
  puff: 'puffs',
  sachet: 'sachets',
  spray: 'sprays',
  suppository: 'suppositories',
  syringe: 'syringes',
  tablet: 'tablets',
  vial: 'vials',
};

/** "0.5", "5" or "25 000": a leading zero, no trailing zero, and no comma to misread. */
export function formatAmount(amount: number): string {
  const [whole = '', fraction] = String(amount).split('.');
  const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE) : whole;
  return fraction === undefined ? grouped : `${grouped}.${fraction}`;
}

export function formatUnit(amount: number, unit: string): string {
  if (unit === 'units') return amount === 1 ? 'unit' : unit;
  return amount > 1 && Object.hasOwn(PLURAL_UNITS, unit) ? (PLURAL_UNITS[unit] ?? unit) : unit;
}

export function formatDose(amount: number, unit: string): string {
  return `${formatAmount(amount)}${NO_BREAK_SPACE}${formatUnit(amount, unit)}`;
}

/** Keeps each number of a pharmacy's text on the line of the word that follows it. */
export function joinNumbersToUnits(text: string): string {
  return text.replace(/(\d) (?=\D)/g, `$1${NO_BREAK_SPACE}`);
}

/** "Metformin 500 mg". */
export function formatDrugName({ drug, strength }: { drug: string; strength: string }): string {
  return joinNumbersToUnits(drug.includes(strength) ? drug : `${drug} ${strength}`);
}

/** An advised dose omits the strength, which could be misread as the dose in mg beside it. */
export function formatDoseTitle(
  dose: Pick<Administration, 'drug' | 'strength' | 'doseSource'>,
): string {
  return dose.doseSource === 'advice' ? dose.drug : formatDrugName(dose);
}

/** "half a tablet" or "1.5 tablets"; null unless `doseMg` is an exact multiple of half a tablet. */
export function formatTabletCount(doseMg: number | null, tabletMg: number | null): string | null {
  if (!doseMg || !tabletMg) return null;
  // Quantities have at most six decimals, so these integers are exact.
  const doubledDose = Math.round(doseMg * 2e6);
  const tablet = Math.round(tabletMg * 1e6);
  if (doubledDose % tablet !== 0) return null;
  const halfCount = doubledDose / tablet;
  return halfCount === 1 ? 'half a tablet' : formatDose(halfCount / 2, 'tablet');
}

/** The dose of one administration, including the two states of an advised dose without a number. */
export function formatAdministrationDose({
  dose,
  unit,
}: Pick<Administration, 'dose' | 'unit'>): string {
  if (dose === null) return 'No dosing advice';
  return dose === 0 ? 'Do not give today' : formatDose(dose, unit);
}

export function formatInr(value: number): string {
  return value.toFixed(1);
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "1 record" or "3 records". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
