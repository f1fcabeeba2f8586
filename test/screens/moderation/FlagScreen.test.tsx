import { act, screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { buildReportDetail, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton, pressElement } from '../../support/userActions';

const report = buildReportDetail();

function openFlagScreen(user = buildUser()) {
  mockRoute(`GET /reports/${report.id}`, report);
  const params = { reportId: report.id };
  return renderApp({ user, route: 'Flag', params });
}

it('disables Send flag until a reason is chosen', async () => {
  await openFlagScreen();

  expect(screen.getByRole('button', { name: 'Send flag' })).toBeDisabled();
});

it('says offline that the flag will be sent later', async () => {
  const { connectivity } = await openFlagScreen();

  act(() => connectivity.setOnline(false));

  expect(
    screen.getByText(/^You are offline. This will be sent/),
  ).toBeOnTheScreen();
});

it('sends a flag that was made offline after reconnecting', async () => {
  const requests = mockRoute(`POST /reports/${report.id}/flag`);
  const { connectivity } = await openFlagScreen();
  act(() => connectivity.setOnline(false));
  await pressElement(screen.getByRole('radio', { name: /^Spam/ }));
  await pressButton('Send flag');
  await screen.findByText('Your flag will be sent when you are back online.');

  act(() => connectivity.setOnline(true));

  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual([{ reason: 'spam' }]),
  );
});

it('tells a suspended user that they cannot post', async () => {
  await openFlagScreen(buildUser({ isSuspended: true }));

  expect(screen.getByText('You cannot post')).toBeOnTheScreen();
});

it('shows a suspension on the next screen after a refused flag', async () => {
  mockRoute(
    `POST /reports/${report.id}/flag`,
    buildErrorResponse(403, 'account_suspended'),
  );
  mockRoute('GET /me', buildUser());
  await openFlagScreen();
  await pressElement(screen.getByRole('radio', { name: /^Spam/ }));
  await pressButton('Send flag');
  await screen.findByText(/suspended your account/);
  mockRoute('GET /me', buildUser({ isSuspended: true }));

  await pressButton('New Report');

  expect(await screen.findByText('You cannot post')).toBeOnTheScreen();
});
