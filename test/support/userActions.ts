import { act, fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  // The handler's promise is not awaited: it may be waiting for a dialog.
  await act(async () => {
    fireEvent.press(button);
  });
}

export async function pressDialogButton(title: string, label: string) {
  const dialog = await screen.findByLabelText(title);
  fireEvent.press(within(dialog).getByLabelText(label));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
