import { screen } from '@testing-library/react-native';

import { getRequestBodies } from '../support/administration-screen';
import { buildAnnouncement, buildProfile, buildSnapshot } from '../support/builders';
import { renderApp } from '../support/render-app';
import { chooseOption, getButton, pressButton } from '../support/screen';

const CREATE = 'POST /announcements';
const UPDATE = 'PUT /announcements/announcement-1';
const DELETE = 'DELETE /announcements/announcement-1';
const author = buildProfile({ id: 'user-eva', name: 'Eva Jansen', isCoordinator: true });

function openAnnouncements(announcements = [buildAnnouncement()], profile = buildProfile()) {
  return renderApp({
    route: '/patient/patient-maria?tab=announcements',
    snapshots: [buildSnapshot({ announcements })],
    profile,
    prepare: ({ api }) => {
      [CREATE, UPDATE, DELETE].forEach((route) => api.setResponse(route, { body: {} }));
    },
  });
}

async function writeAnnouncement(title = 'Moved to room 4') {
  const app = await openAnnouncements([], author);
  await pressButton(app, 'New announcement');
  await app.user.paste(await screen.findByLabelText('Title'), title);
  await app.user.paste(screen.getByLabelText('Message'), 'Use the side door.');
  return app;
}

describe('the tab', () => {
  test('tells a nurse where announcements come from', async () => {
    await openAnnouncements([]);

    expect(screen.getByText(/What your coordinator writes/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New announcement' })).toBeNull();
  });

  test('sends a read mark for the version on screen', async () => {
    const app = await openAnnouncements([buildAnnouncement({ version: 3 })]);

    await pressButton(app, 'Mark as read: Swallowing problems');

    expect(await getRequestBodies(app, 'POST /announcements/announcement-1/read')).toEqual([
      { version: 3 },
    ]);
  });

  test('shows the author how many teammates have read it', async () => {
    await openAnnouncements([buildAnnouncement()], author);

    expect(screen.getByText('Read by 1 of 3 teammates')).toBeOnTheScreen();
  });

  test('shows the author that a share has not arrived', async () => {
    const shares = [{ providerName: 'Canal Pharmacy', sendStatus: 'failed' }];

    await openAnnouncements([buildAnnouncement({ shared: true, shares })], author);

    expect(screen.getByText('Not arrived, retrying')).toBeOnTheScreen();
  });

  test('offers another coordinator no edit', async () => {
    await openAnnouncements([buildAnnouncement()], buildProfile({ isCoordinator: true }));

    expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
  });
});

describe('the editor', () => {
  test('saves a normal, unshared announcement by default', async () => {
    const app = await writeAnnouncement();

    await pressButton(app, 'Save');

    expect(await getRequestBodies(app, CREATE)).toMatchObject([
      { patientId: 'patient-maria', title: 'Moved to room 4', priority: 'normal', shared: false },
    ]);
  });

  test('names the providers that sharing reaches', async () => {
    await writeAnnouncement();

    expect(screen.getByText('Canal Pharmacy, INR Service')).toBeOnTheScreen();
  });

  test('counts characters', async () => {
    await writeAnnouncement();

    expect(screen.getByText('15/80')).toBeOnTheScreen();
  });

  test('refuses a title of 81 characters', async () => {
    const app = await writeAnnouncement('x'.repeat(81));

    await pressButton(app, 'Save');

    expect(await screen.findByText('Use at most 80 characters.')).toBeOnTheScreen();
  });

  test('keeps the text after a failure', async () => {
    const app = await writeAnnouncement();
    app.api.setResponse(CREATE, 'timeout');

    await pressButton(app, 'Save');

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Moved to room 4');
  });

  test('says that saving needs a connection', async () => {
    const app = await writeAnnouncement();

    await app.goOffline();

    expect(getButton('Needs a connection')).toBeDisabled();
  });

  test('sends an edit', async () => {
    const app = await openAnnouncements([buildAnnouncement()], author);

    await pressButton(app, 'Edit: Swallowing problems');
    await chooseOption(app, /^Important/);
    await pressButton(app, 'Save');

    expect(await getRequestBodies(app, UPDATE)).toMatchObject([{ priority: 'important' }]);
  });

  test('deletes after confirmation', async () => {
    const app = await openAnnouncements([buildAnnouncement()], author);

    await pressButton(app, 'Edit: Swallowing problems');
    await pressButton(app, 'Delete announcement');
    await pressButton(app, 'Delete');

    expect(await getRequestBodies(app, DELETE)).toHaveLength(1);
  });

  test('is closed to a nurse who follows a link', async () => {
    await renderApp({ route: '/patient/patient-maria/announcement' });

    expect(screen.getByText('You can’t edit this')).toBeOnTheScreen();
  });
});
