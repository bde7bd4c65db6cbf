import { listAttentionItems, listHandoverNotes } from '@/models/attention';
import { getAttentionAction, getAttentionRoute } from '@/models/attention-actions';
import { describeAttentionItem, formatAttentionKinds } from '@/models/attention-text';

import { PHENPROCOUMON, buildAnticoagulation } from '../support/anticoagulation-builders';
import { buildAsNeededDose } from '../support/as-needed-builders';
import {
  INSULIN,
  NOW,
  TIME_ZONE,
  buildAdministration,
  buildAdvice,
  buildGivenAdministration,
  buildMeasurement,
  buildProfile,
  buildReport,
  buildSnapshot,
  toInstant,
} from '../support/builders';

const clock = { now: NOW, timeZone: TIME_ZONE };

const withDoses = (...administrations) => ({ administrations });
const withMeasurement = (overrides) => ({
  anticoagulation: buildAnticoagulation({ measurements: [buildMeasurement(overrides)] }),
});
const withAdvice = (nextMeasurementDate, measurements = []) => ({
  anticoagulation: buildAnticoagulation({
    currentAdvice: buildAdvice({ nextMeasurementDate }),
    measurements,
  }),
});
const buildMissedDose = (overrides) =>
  buildAdministration({ dueAt: toInstant('08:00'), ...overrides });

function listItems(patient) {
  return listAttentionItems([buildSnapshot(patient)], clock);
}

function buildAcknowledgement(overrides) {
  return {
    id: 'acknowledgement-1',
    kind: 'missed_dose',
    subjectId: 'administration-1',
    note: 'Doctor informed',
    userName: 'Noor Haddad',
    acknowledgedAt: toInstant('10:00'),
    ...overrides,
  };
}

const CAUSES = [
  {
    kind: 'missed_dose',
    subjectId: 'administration-1',
    patient: withDoses(buildMissedDose()),
    title: 'Missed dose',
    action: { route: '/patient/patient-maria/administration/administration-1' },
  },
  {
    kind: 'report',
    subjectId: 'report-1',
    patient: withDoses(
      buildGivenAdministration({ reports: [buildReport({ kind: 'possible_double_dose' })] }),
    ),
    title: 'Possible double dose',
    action: { phone: '+31 20 555 0100' },
  },
  {
    kind: 'limit_exceeded',
    subjectId: 'as-needed-1',
    patient: withDoses(buildAsNeededDose({ exceedsLimit: true })),
    title: 'Given over the order’s limit',
    action: { phone: '+31 20 555 0100' },
  },
  {
    kind: 'advice_differs',
    subjectId: 'administration-1',
    patient: withDoses(
      buildGivenAdministration({ ...PHENPROCOUMON, dose: 3, laterAdvisedDose: 0 }),
    ),
    title: 'Advice changed after the dose',
    action: { phone: '+31 20 555 0122' },
  },
  {
    kind: 'inr_send_failed',
    subjectId: 'measurement-1',
    patient: withMeasurement({ sendStatus: 'failed' }),
    title: 'INR not sent',
    action: { phone: '+31 20 555 0122' },
  },
  {
    kind: 'advice_late',
    subjectId: 'measurement-1',
    patient: withMeasurement({ adviceExpectedOn: '2027-01-11' }),
    title: 'Dosing advice is late',
    action: { phone: '+31 20 555 0122' },
  },
  {
    kind: 'measurement_overdue',
    subjectId: 'advice-1',
    patient: withAdvice('2027-01-11'),
    title: 'INR overdue',
    action: { route: '/patient/patient-maria/inr/measure' },
  },
  {
    kind: 'feed_refused',
    subjectId: 'refusal-1',
    patient: {
      feedRefusals: [
        {
          id: 'refusal-1',
          pharmacyName: 'Canal Pharmacy',
          pharmacyPhone: '+31 20 555 0111',
          receivedAt: toInstant('11:00'),
        },
      ],
    },
    title: 'Pharmacy update not processed',
    action: { phone: '+31 20 555 0111' },
  },
];

describe.each(CAUSES)('$kind', ({ kind, subjectId, patient, title, action }) => {
  test('is listed with its subject', () => {
    expect(listItems(patient)).toMatchObject([{ kind, subjectId }]);
  });

  test('leaves the list when it is acknowledged', () => {
    const acknowledgements = [buildAcknowledgement({ kind, subjectId })];

    expect(listItems({ ...patient, acknowledgements })).toEqual([]);
  });

  test('has its own title', () => {
    expect(describeAttentionItem(listItems(patient)[0], clock).title).toBe(title);
  });

  test('offers the next step', () => {
    expect(getAttentionAction(listItems(patient)[0], buildProfile())).toMatchObject(action);
  });
});

test.each([
  ['a dose that is still due', withDoses(buildAdministration())],
  ['a dose with a late entry', withDoses(buildMissedDose({ status: 'not_given' }))],
  ['an INR that was sent', withMeasurement({ sendStatus: 'sent' })],
  ['advice that is expected today', withMeasurement({ adviceExpectedOn: '2027-01-12' })],
  ['a measurement that is due today', withAdvice('2027-01-12')],
  [
    'an overdue measurement that has been taken',
    withAdvice('2027-01-11', [buildMeasurement({ id: 'new', measuredAt: toInstant('12:00') })]),
  ],
])('%s needs no attention', (_title, patient) => {
  expect(listItems(patient)).toEqual([]);
});

test('an acknowledged failed send does not hide late advice for the same INR', () => {
  const patient = withMeasurement({ adviceExpectedOn: '2027-01-11' });
  const acknowledgements = [
    buildAcknowledgement({ kind: 'inr_send_failed', subjectId: 'measurement-1' }),
  ];

  expect(listItems({ ...patient, acknowledgements })).toMatchObject([{ kind: 'advice_late' }]);
});

test('a failed retraction says that the service still has the value', () => {
  const [item] = listItems(
    withMeasurement({ sendStatus: 'failed', retractedAt: toInstant('10:00') }),
  );

  expect(describeAttentionItem(item, clock).detail).toBe(
    'The anticoagulation service does not know that this value was retracted.',
  );
});

test('a missed dose that was reported as given warns against repeating it', () => {
  const [, missedItem] = listItems(withDoses(buildMissedDose({ reports: [buildReport()] })));

  expect(describeAttentionItem(missedItem, clock).detail).toBe('Reported as given. Do not repeat.');
});

test('an item about an INR opens the INR screen', () => {
  const [item] = listItems(withMeasurement({ sendStatus: 'failed' }));

  expect(getAttentionRoute(item)).toBe('/patient/patient-maria/inr');
});

test('reports come first, then high-risk missed doses, then the newest', () => {
  const items = listItems(
    withDoses(
      buildMissedDose({ ...INSULIN, id: 'insulin', dueAt: toInstant('07:00') }),
      buildMissedDose({ id: 'older' }),
      buildMissedDose({ id: 'newer', dueAt: toInstant('09:00') }),
      buildGivenAdministration({ reports: [buildReport()] }),
    ),
  );

  expect(items.map(({ subjectId }) => subjectId)).toEqual([
    'report-1',
    'insulin',
    'newer',
    'older',
  ]);
});

test('the summary counts each kind', () => {
  const items = listItems({
    ...withDoses(buildMissedDose({ id: 'first' }), buildMissedDose({ id: 'second' })),
    ...withAdvice('2027-01-11'),
  });

  expect(formatAttentionKinds(items)).toBe('2 missed doses · 1 INR overdue');
});

test('handover notes are those of the last 24 hours, newest first', () => {
  const acknowledgements = [
    buildAcknowledgement({ id: 'expired', acknowledgedAt: toInstant('12:00', '2027-01-11') }),
    buildAcknowledgement({ id: 'older', acknowledgedAt: toInstant('22:00', '2027-01-11') }),
    buildAcknowledgement({ id: 'newer' }),
  ];

  const notes = listHandoverNotes([buildSnapshot({ acknowledgements })], clock);

  expect(notes.map(({ acknowledgement }) => acknowledgement.id)).toEqual(['newer', 'older']);
});
