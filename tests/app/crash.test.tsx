import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/models/time';

import { buildSnapshot } from '../support/builders';
import { renderApp } from '../support/render-app';

const MALFORMED_SNAPSHOT = buildSnapshot({ announcements: null as never });

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a screen that fails to render says that saved records are kept', async () => {
  await renderApp({ snapshots: [MALFORMED_SNAPSHOT] });

  expect(screen.getByText(/^Records that you saved are kept/)).toBeOnTheScreen();
});

test('Try again recovers once the server has sent usable data', async () => {
  const app = await renderApp({ snapshots: [MALFORMED_SNAPSHOT] });
  app.api.setSnapshot(buildSnapshot());
  await app.advanceTime(30_000);

  await app.user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Maria Visser')).toBeOnTheScreen();
});

test('the idle timeout still runs behind the error screen', async () => {
  const app = await renderApp({ snapshots: [MALFORMED_SNAPSHOT] });

  await app.skipTime(15 * MINUTE_MS);

  expect(app.getState().patients).toEqual({});
});
