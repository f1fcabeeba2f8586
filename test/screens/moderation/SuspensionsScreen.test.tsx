import { screen } from '@testing-library/react-native';
import { mockRoute } from '../../support/apiServer';
import { buildPage } from '../../support/factories';
import { MODERATOR } from '../../support/moderation';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressDialogButton } from '../../support/userActions';

it('lifts a suspension whose comment was deleted', async () => {
  const suspension = {
    id: 'suspension-1',
    targetType: 'update',
    targetId: null,
    reportId: null,
    reportNumber: 4821,
    text: null,
    createdAt: '2027-01-02T07:32:00Z',
  };
  mockRoute('GET /moderation/suspensions', buildPage([suspension]));
  mockRoute('DELETE /moderation/suspensions/suspension-1', () => {
    mockRoute('GET /moderation/suspensions', buildPage([]));
  });
  await renderApp({ user: MODERATOR, route: 'Suspensions' });
  await screen.findByText('This comment was deleted.');

  await pressButton('Lift suspension');
  await pressDialogButton('Lift this suspension?', 'Lift');

  expect(await screen.findByText('Nobody is suspended')).toBeOnTheScreen();
});
