import { fireEvent, render, screen } from '@testing-library/react-native';
import Touchable from '../../../src/components/ui/Touchable';

let timestamp = 0;

function tapButton(label: string, { delayMs, pageY }) {
  timestamp += delayMs;
  const button = screen.getByLabelText(label);
  fireEvent(button, 'pressIn', { nativeEvent: { pageX: 0, pageY, timestamp } });
  fireEvent.press(button);
}

it.each([
  ['ignores a quick second tap at the same point', 200, 10, 0],
  ['accepts a later tap at the same point', 500, 10, 1],
  ['accepts a quick tap at another point', 200, 48, 1],
])('%s', (_, delayMs, pageY, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="First" onPress={jest.fn()} />
      <Touchable aria-label="Second" onPress={onPress} />
    </>,
  );
  tapButton('First', { delayMs: 1000, pageY: 0 });

  tapButton('Second', { delayMs, pageY });

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
