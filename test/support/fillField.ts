import { fireEvent, screen } from '@testing-library/react-native';

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
