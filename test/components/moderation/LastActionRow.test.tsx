import { act, render, screen } from '@testing-library/react-native';
import LastActionRow from '../../../src/components/moderation/LastActionRow';

it("keeps the action's age current", () => {
  const createdAt = '2027-03-10T09:00:00Z';
  jest.useFakeTimers({ now: new Date(createdAt) });
  render(
    <LastActionRow
      action={{ kind: 'hide', moderatorName: 'Nana', createdAt }}
    />,
  );

  act(() => jest.advanceTimersByTime(5 * 60_000));

  expect(screen.getByText('5 min ago')).toBeOnTheScreen();
});
