import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
