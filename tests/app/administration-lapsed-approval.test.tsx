import { fireEvent, screen } from '@testing-library/react-native';

import { getRequestBodies, openAdministration } from '../support/administration-screen';
import { INSULIN, buildAdministration, buildApprovedCheck, toEpoch } from '../support/builders';
import { chooseOption, getButton, pressButton } from '../support/screen';

const SIGN_LABEL = 'Given while approved? Sign it';

/** The 12:00 dose was approved from 12:04 to 13:04, and it is now 14:00. */
function openLapsedApproval(checkOverrides = {}) {
  const doubleChecks = [buildApprovedCheck(checkOverrides)];
  const dose = buildAdministration({ ...INSULIN, doubleChecks });
  return openAdministration({ dose, now: toEpoch('14:00') });
}

test('"Given" is locked again', async () => {
  await openLapsedApproval();

  expect(getButton('Given')).toBeDisabled();
});

test('a dose that was given while the approval was valid can be signed', async () => {
  const app = await openLapsedApproval();

  await pressButton(app, SIGN_LABEL);
  await fireEvent(await screen.findByLabelText('Given at'), 'valueChange', toEpoch('12:10'));
  await chooseOption(app, 'Visit ran late');
  await pressButton(app, 'Save');

  expect(await getRequestBodies(app)).toMatchObject([
    { action: 'given', actedAt: '2027-01-12T11:10:00.000Z' },
  ]);
});

test('"Given on time" is dated no earlier than the approval', async () => {
  const app = await openLapsedApproval();

  await pressButton(app, SIGN_LABEL);
  await chooseOption(app, 'Given on time, signed late');
  await pressButton(app, 'Save');

  expect(await getRequestBodies(app)).toMatchObject([{ actedAt: '2027-01-12T11:04:00.000Z' }]);
});

test.each([
  ['13:05', /The double check was valid until 13:04/],
  ['12:03', 'The earliest possible time is today 12:04.'],
])('a dose given at %s is not sent', async (time, errorText) => {
  const app = await openLapsedApproval();

  await pressButton(app, SIGN_LABEL);
  await fireEvent(await screen.findByLabelText('Given at'), 'valueChange', toEpoch(time));
  await chooseOption(app, 'Visit ran late');
  await pressButton(app, 'Save');

  expect(await getRequestBodies(app)).toEqual([]);
  expect(screen.getByText(errorText)).toBeOnTheScreen();
});

test("a colleague's approval offers no late entry", async () => {
  await openLapsedApproval({ requestedBy: 'user-eva' });

  expect(screen.queryByRole('button', { name: SIGN_LABEL })).toBeNull();
});
