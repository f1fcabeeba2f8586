import { act, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import ConfirmDialog from '../../../src/components/ui/ConfirmDialog';
import { requestConfirmation } from '../../../src/stores/dialogStore';
import { pressElement } from '../../support/userActions';

const OPTIONS = {
  title: 'Delete this report?',
  message: 'Its photos are deleted too.',
  confirmLabel: 'Delete',
};

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (name, expected) => {
  const confirmation = requestConfirmation(OPTIONS);
  render(<ConfirmDialog />);

  await pressElement(screen.getByRole('button', { name }));

  await expect(confirmation).resolves.toBe(expected);
});

it('cancels a request that another one replaces', async () => {
  const firstConfirmation = requestConfirmation(OPTIONS);

  requestConfirmation(OPTIONS);

  await expect(firstConfirmation).resolves.toBe(false);
});

it('cancels on Android back', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const confirmation = requestConfirmation(OPTIONS);
  render(<ConfirmDialog />);
  platform.restore();
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => handleBack());

  await expect(confirmation).resolves.toBe(false);
});

it('cancels when the app unmounts', async () => {
  const confirmation = requestConfirmation(OPTIONS);
  render(<ConfirmDialog />);

  screen.unmount();

  await expect(confirmation).resolves.toBe(false);
});
