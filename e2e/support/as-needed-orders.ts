import type { OrderSpec } from './scenario-types';

export const PARACETAMOL: OrderSpec = {
  drug: 'Paracetamol',
  instructions: 'With a glass of water.',
  asNeeded: {
    indication: 'pain',
    maxDose: 2,
    minIntervalMinutes: 240,
    maxAdministrationsPer24Hours: 4,
  },
};

export const OXYCODONE: OrderSpec = {
  drug: 'Oxycodone',
  strength: '5 mg',
  highRisk: true,
  asNeeded: { indication: 'severe pain', minIntervalMinutes: 360 },
};
