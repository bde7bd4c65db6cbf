import { reopenDose } from '@/models/reopen-dose';

import { buildAnticoagulatedSnapshot, PHENPROCOUMON } from '../support/anticoagulation-builders';
import { buildAsNeededDose, buildAsNeededOrder } from '../support/as-needed-builders';
import {
  buildAdvice,
  buildGivenAdministration,
  buildOrder,
  buildSnapshot,
} from '../support/builders';

describe('an advised dose', () => {
  test('loses the mg that were named by phone', () => {
    const phonedDose = buildGivenAdministration({ ...PHENPROCOUMON, dose: 3 });

    expect(reopenDose(phonedDose, buildAnticoagulatedSnapshot()).dose).toBeNull();
  });

  test('takes the mg of advice that arrived after it was signed', () => {
    const dose = buildGivenAdministration({ ...PHENPROCOUMON, dose: 3, laterAdvisedDose: 1.5 });
    const patient = buildAnticoagulatedSnapshot({ currentAdvice: buildAdvice() });

    expect(reopenDose(dose, patient)).toMatchObject({
      dose: 1.5,
      laterAdvisedDose: null,
      isOutdated: false,
    });
  });
});

test.each([
  ['is stopped', []],
  ['has another dose', [buildOrder({ dose: 2 })]],
  ['has another drug', [buildOrder({ drug: 'Metformin retard' })]],
  ['has another strength', [buildOrder({ strength: '850 mg' })]],
  ['has another unit', [buildOrder({ unit: 'sachet' })]],
  ['has another route', [buildOrder({ route: 'feeding tube' })]],
])('a dose is outdated if its order %s', (_name, orders) => {
  expect(reopenDose(buildGivenAdministration(), buildSnapshot({ orders })).isOutdated).toBe(true);
});

test('a dose is not outdated if its order is unchanged', () => {
  expect(reopenDose(buildGivenAdministration(), buildSnapshot()).isOutdated).toBe(false);
});

test('an as-needed dose is not outdated for the quantity that was chosen', () => {
  const patient = buildSnapshot({ orders: [buildAsNeededOrder()] });

  expect(reopenDose(buildAsNeededDose({ dose: 2 }), patient).isOutdated).toBe(false);
});
