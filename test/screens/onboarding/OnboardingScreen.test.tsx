import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView } from 'react-native';
import { createFakeServices } from '../../fakes/services';
import { setPlatform } from '../../services/native/support/platform';
import { launchApp } from '../../support/renderApp';

const CARD_WIDTH = 320;

it('returns to the previous card on Android back', async () => {
  setPlatform('android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(createFakeServices());
  const [pager] = screen.UNSAFE_getAllByType(ScrollView);
  fireEvent(pager, 'layout', {
    nativeEvent: { layout: { width: CARD_WIDTH } },
  });
  fireEvent.scroll(pager, {
    nativeEvent: { contentOffset: { x: 2 * CARD_WIDTH } },
  });
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => handleBack());

  expect(pager.instance.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: CARD_WIDTH }),
  );
});
