import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useScrollToNewUpdate } from '../../../src/hooks/activity/useScrollToNewUpdate';
import { installFakeClock } from '../../support/clock';

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

function renderHookAndPostUpdate() {
  const scrollToEnd = jest.fn();
  const { result, rerender } = renderHook(useScrollToNewUpdate, {
    initialProps: [],
  });
  result.current.ref.current = { getNativeScrollRef: () => ({ scrollToEnd }) };
  rerender([{ type: 'unsent' }]);
  return { listProps: result.current, scrollToEnd };
}

it.each([
  [false, { animated: true }],
  [true, { animated: false }],
])(
  'with reduced motion %s, scrolls to a new update with %j',
  (isMotionReduced, expectedOptions) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    const { scrollToEnd } = renderHookAndPostUpdate();

    expect(scrollToEnd).toHaveBeenCalledWith(expectedOptions);
  },
);

describe('when more rows render', () => {
  beforeEach(() => installFakeClock());

  it('scrolls again', () => {
    const { listProps, scrollToEnd } = renderHookAndPostUpdate();

    listProps.onContentSizeChange();

    expect(scrollToEnd).toHaveBeenCalledTimes(2);
  });

  it('does not scroll again once the user drags the list', () => {
    const { listProps, scrollToEnd } = renderHookAndPostUpdate();
    listProps.onScrollBeginDrag();

    listProps.onContentSizeChange();

    expect(scrollToEnd).toHaveBeenCalledTimes(1);
  });
});
