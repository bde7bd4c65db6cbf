import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, type FakeResponse } from '../support/fake-api';
import { renderApp } from '../support/render-app';

const ROUTE = 'POST /account-requests';
const VALID_INPUT = {
  Name: ' Zoë Smit ',
  'Work email': 'zoe@riverside.example ',
  Organisation: 'Riverside Care',
  Team: 'North',
};

async function renderForm(input: Record<string, string>, response: FakeResponse = { body: {} }) {
  const app = await renderApp({ isSignedIn: false });
  app.api.setResponse(ROUTE, response);
  await app.user.press(screen.getByRole('button', { name: 'Request account' }));
  for (const [label, text] of Object.entries(input)) {
    await fireEvent.changeText(screen.getByLabelText(label), text);
  }
  async function send() {
    await app.user.press(screen.getByRole('button', { name: 'Send request' }));
    await app.advanceTime(100);
  }
  return { ...app, send };
}

test('sends the trimmed values and confirms', async () => {
  const app = await renderForm(VALID_INPUT);

  await app.send();

  expect(app.api.getRequests(ROUTE)[0]?.body).toMatchObject({
    name: 'Zoë Smit',
    email: 'zoe@riverside.example',
    organisation: 'Riverside Care',
    team: 'North',
  });
  expect(screen.getByText('Request sent')).toBeOnTheScreen();
});

test('returns to Sign-in from the confirmation', async () => {
  const app = await renderForm(VALID_INPUT);
  await app.send();

  await app.user.press(screen.getByRole('button', { name: 'Back to sign-in' }));

  expect(app.getPathname()).toBe('/sign-in');
});

test('marks each missing field and sends nothing', async () => {
  const app = await renderForm({ Name: '  ' });

  await app.send();

  expect(screen.getAllByText(/^Enter your /)).toHaveLength(4);
  expect(app.api.getRequests(ROUTE)).toEqual([]);
});

test('marks an incomplete email address', async () => {
  const app = await renderForm({ ...VALID_INPUT, 'Work email': 'zoe@riverside' });

  await app.send();

  expect(screen.getByText('Enter an address like name@organisation.org.')).toBeOnTheScreen();
});

test('marks an address that the server refuses, and sends the corrected one', async () => {
  const errors = [{ field: 'email', message: 'is not a valid email address' }];
  const app = await renderForm(
    VALID_INPUT,
    buildErrorResponse(422, 'validation_failed', { errors }),
  );
  await app.send();
  expect(screen.getByText('Enter an address like name@organisation.org.')).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText('Work email'), 'zoe@care.example');
  await app.send();

  expect(app.api.getRequests(ROUTE)[1]?.body.email).toBe('zoe@care.example');
});

test('shows a failure and keeps the form', async () => {
  const app = await renderForm(VALID_INPUT, 'networkError');

  await app.send();

  expect(screen.getByText('Your request was not sent')).toBeOnTheScreen();
  expect(screen.getByLabelText('Team')).toHaveDisplayValue('North');
});

test('repeats a request under the same id after a timeout', async () => {
  const app = await renderForm(VALID_INPUT, 'timeout');

  await app.send();
  await app.send();

  const [first, second] = app.api.getRequests(ROUTE);
  expect(second!.body.id).toBe(first!.body.id);
});

test('stays on a filled form when Back is pressed, to ask first', async () => {
  const app = await renderForm({ Name: 'Zoë' });

  await app.user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByRole('button', { name: /Discard/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/request-account');
});
