import { act, fireEvent, screen, within } from '@testing-library/react-native';

/** `userEvent.press` puts every touch at one point, so two would be a double tap. */
export async function pressElement(element) {
  // The handler's promise is not awaited: it may be waiting for a dialog.
  await act(async () => {
    fireEvent.press(element);
  });
}

export async function pressButton(name: string | RegExp) {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function pressDialogButton(title: string, label: string) {
  const dialog = await screen.findByLabelText(title);
  fireEvent.press(within(dialog).getByLabelText(label));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
