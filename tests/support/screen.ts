import { screen, within } from '@testing-library/react-native';

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(app, name) {
  await app.user.press(await screen.findByRole('button', { name }));
  await app.advanceTime(0);
}

export async function chooseOption(app, name) {
  await app.user.press(await screen.findByRole('radio', { name }));
}

/** The queries for the open modal, which on a phone covers everything else. */
export function getOpenModal() {
  const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');
  return within(modal);
}
