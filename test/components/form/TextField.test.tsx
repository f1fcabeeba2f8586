import { render, screen } from '@testing-library/react-native';
import TextField from '../../../src/components/form/TextField';
import { pressElement } from '../../support/userActions';

it('counts the trimmed text in code points', () => {
  render(<TextField label="Title" value=" Ɛkwan 🌊 " maxCodePoints={80} />);

  expect(screen.getByText('7 / 80')).toBeOnTheScreen();
});

it('shows the error in place of the hint', () => {
  render(
    <TextField label="Title" value="" hint="A few words" error="Too short" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Too short');
  expect(screen.queryByText('A few words')).toBeNull();
});

it('hides a password until it is revealed', async () => {
  render(<TextField label="Password" value="secret" isPassword />);
  const input = screen.getByLabelText('Password');
  expect(input).toHaveProp('secureTextEntry', true);

  await pressElement(screen.getByRole('button', { name: 'Show password' }));

  expect(input).toHaveProp('secureTextEntry', false);
});
