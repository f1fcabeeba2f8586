import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited: it may be waiting for a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}
