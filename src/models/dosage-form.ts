import type { Order } from './api';

export type DosageForm =
  | 'tablet'
  | 'capsule'
  | 'injection'
  | 'drops'
  | 'liquid'
  | 'inhaler'
  | 'patch'
  | 'cream'
  | 'sachet'
  | 'other';

export type DosageFormSource = Pick<Order, 'form' | 'unit' | 'route'>;

// The first match wins, so "solution for injection" is an injection and not a liquid.
const FORM_PATTERNS: readonly [DosageForm, RegExp][] = [
  [
    'injection',
    /inject|infusion|syringe|\bpen\b|ampoule|vial|subcutaneous|intramuscular|intravenous/i,
  ],
  ['inhaler', /inhal|puff|aerosol|nebul/i],
  ['patch', /patch|transdermal/i],
  ['drops', /drop/i],
  ['capsule', /capsule/i],
  ['tablet', /tablet|lozenge/i],
  ['cream', /cream|ointment|\bgel\b|topical|cutaneous/i],
  ['sachet', /sachet|powder|granule/i],
  ['liquid', /solution|suspension|syrup|liquid|\bml\b/i],
];

/** Selects the artwork only. The pharmacy's own words are always shown beside it. */
export function getDosageForm({ form, unit, route }: DosageFormSource): DosageForm {
  const description = [form, unit, route].join(' ');
  return FORM_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? 'other';
}
