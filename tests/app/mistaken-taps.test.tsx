import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getRequestBodies, openAdministration } from '../support/administration-screen';
import {
  INSULIN,
  buildAdministration,
  buildDoubleCheck,
  buildGivenAdministration,
  buildProfile,
  buildSnapshot,
  toInstant,
} from '../support/builders';
import { buildErrorResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';
import { chooseOption, getButton, pressButton } from '../support/screen';

const CORRECT = 'POST /administrations/administration-1/correct';
const FUROSEMIDE_ACT = 'POST /administrations/furosemide/act';

function tapButton(name, pageY = 600) {
  return fireEvent.press(getButton(name), { nativeEvent: { pageX: 300, pageY } });
}

function renderRound(options = {}) {
  const administrations = [
    buildAdministration(),
    buildAdministration({ id: 'furosemide', orderId: 'order-2', drug: 'Furosemide' }),
  ];
  return renderApp({
    route: '/round',
    snapshots: [buildSnapshot({ administrations })],
    ...options,
  });
}

describe('a second tap', () => {
  test('does not sign a dose that moved under the finger', async () => {
    const app = await renderRound();
    await tapButton(/^Given: Metformin/);
    await app.advanceTime(300);

    await tapButton(/^Given: Furosemide/);

    expect(await getRequestBodies(app, FUROSEMIDE_ACT)).toEqual([]);
  });

  test('does not save a correction twice', async () => {
    const app = await openAdministration({ dose: buildGivenAdministration() });
    await pressButton(app, 'Correct this entry');
    await chooseOption(app, /should not have been signed/);
    await chooseOption(app, 'Tapped the wrong button');
    // Keeps the screen mounted, as it is while it slides away.
    jest.spyOn(router, 'back').mockImplementationOnce(() => {});
    await pressButton(app, 'Save correction');

    await pressButton(app, 'Save correction');

    expect(await getRequestBodies(app, CORRECT)).toHaveLength(1);
  });

  test('on another row signs that dose', async () => {
    const app = await renderRound();
    await tapButton(/^Given: Metformin/, 600);
    await app.advanceTime(300);

    await tapButton(/^Given: Furosemide/, 670);

    expect(await getRequestBodies(app, FUROSEMIDE_ACT)).toHaveLength(1);
  });

  test('at the same position a second later signs that dose', async () => {
    const app = await renderRound();
    await tapButton(/^Given: Metformin/);
    await app.advanceTime(1000);

    await tapButton(/^Given: Furosemide/);

    expect(await getRequestBodies(app, FUROSEMIDE_ACT)).toHaveLength(1);
  });

  test('does not sign the dose that the first tap opened', async () => {
    const app = await renderRound();
    await tapButton(/^Furosemide/);
    await app.advanceTime(300);

    await tapButton('Given');

    expect(await getRequestBodies(app, FUROSEMIDE_ACT)).toEqual([]);
  });

  test('does not dismiss the next refused record', async () => {
    const app = await renderRound({
      prepare: ({ api }) => {
        const refusal = buildErrorResponse(409, 'cancelled');
        api.setResponse('POST /administrations/administration-1/act', refusal);
        api.setResponse(FUROSEMIDE_ACT, refusal);
      },
    });
    await tapButton(/^Given: Metformin/, 100);
    await tapButton(/^Given: Furosemide/, 200);
    await app.navigate('/sync');
    await tapButton(/^Understood.*Metformin/);
    await app.advanceTime(300);

    await tapButton(/^Understood.*Furosemide/);
    await app.advanceTime(0);

    expect(screen.getByRole('button', { name: /^Understood.*Furosemide/ })).toBeOnTheScreen();
  });
});

describe('a double check that takes the position of another', () => {
  const firstDose = buildAdministration({ ...INSULIN, doubleChecks: [buildDoubleCheck()] });
  const secondDose = buildAdministration({
    ...INSULIN,
    id: 'heparin',
    drug: 'Heparin',
    doubleChecks: [buildDoubleCheck({ id: 'check-2', createdAt: toInstant('12:04') })],
  });

  async function removeFirstCheck() {
    const app = await renderApp({
      route: '/checks',
      profile: buildProfile({ id: 'user-noor' }),
      snapshots: [buildSnapshot({ administrations: [firstDose, secondDose] })],
    });
    app.api.setSnapshot(buildSnapshot({ administrations: [secondDose] }));
    await app.sync();
    return app;
  }

  test('cannot be approved at once', async () => {
    await removeFirstCheck();

    expect(getButton(/^Approve Heparin/)).toBeDisabled();
  });

  test('can be approved two seconds later', async () => {
    const app = await removeFirstCheck();

    await app.advanceTime(2000);

    expect(getButton(/^Approve Heparin/)).toBeEnabled();
  });
});
