import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BottomSheet } from '@/ui/primitives/bottom-sheet';
import { Button } from '@/ui/primitives/button';
import { TextField } from '@/ui/primitives/text-field';

const safeAreaMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

beforeEach(() => jest.useFakeTimers());

describe('Button', () => {
  test('ignores a second press while the first is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await render(<Button label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button'));
    await userEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a second press once the first has settled', async () => {
    const onPress = jest.fn(async () => {});
    await render(<Button label="Save" onPress={onPress} />);

    await userEvent.press(screen.getByRole('button'));
    await userEvent.press(screen.getByRole('button'));

    expect(onPress).toHaveBeenCalledTimes(2);
  });
});

describe('BottomSheet with unsaved input', () => {
  async function requestClose() {
    const onClose = jest.fn();
    await render(
      <SafeAreaProvider initialMetrics={safeAreaMetrics}>
        <BottomSheet isVisible title="Note" hasUnsavedInput onClose={onClose} />
      </SafeAreaProvider>,
    );
    await userEvent.press(screen.getByRole('button', { name: 'Close' }));
    return onClose;
  }

  test('stays open when the user keeps editing', async () => {
    const onClose = await requestClose();

    await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));

    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes when the user discards', async () => {
    const onClose = await requestClose();

    await userEvent.press(screen.getByRole('button', { name: 'Discard' }));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test('TextField counts an emoji as one character, as the server does', async () => {
  await render(<TextField label="Title" value="ok 👍" maxCharacters={80} />);

  expect(screen.getByText('4/80')).toBeOnTheScreen();
});
