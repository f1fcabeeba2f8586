import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useScrollToNewUpdate } from '../../../src/hooks/activity/useScrollToNewUpdate';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

it.each([
  [false, { animated: true }],
  [true, { animated: false }],
])(
  'with reduced motion %s, scrolls to a new update with %j',
  (isMotionReduced, expectedOptions) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    const scrollToEnd = jest.fn();
    const { result, rerender } = renderHook(useScrollToNewUpdate, {
      initialProps: [],
    });
    result.current.ref.current = {
      getNativeScrollRef: () => ({ scrollToEnd }),
    };

    rerender([{ type: 'unsent' }]);

    expect(scrollToEnd).toHaveBeenCalledWith(expectedOptions);
  },
);
