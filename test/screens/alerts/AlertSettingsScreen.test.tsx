import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { setCurrentUser } from '../../../src/stores/sessionStore';
import { mockAlertSettings } from '../../support/alerts';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import { buildUser } from '../../support/factories';
import { openRoute, renderApp } from '../../support/renderApp';

const VERIFIED_PHONE = { phoneE164: '+233241234567', phoneVerified: true };

function openSettings(userFields = {}) {
  return renderApp({ user: buildUser(userFields), route: 'AlertSettings' });
}

function findSwitch(name: RegExp) {
  return screen.findByRole('switch', { name });
}

async function expectSavedChanges(requests, expected: object[]) {
  await waitFor(() =>
    expect(requests.map(({ body }) => body)).toEqual(expected),
  );
}

it.each([
  [/^Push, While Dawuro is open/, { push: false }],
  [/^SMS, 024\s123\s4567 · verified/, { sms: true }],
  [/^Updates on my reports/, { onMine: false }],
  [/^Updates on reports I follow/, { onFollowed: false }],
])('saves the switch %s', async (name, expected) => {
  const requests = mockAlertSettings();
  await openSettings(VERIFIED_PHONE);

  fireEvent.press(await findSwitch(name));

  await expectSavedChanges(requests, [expected]);
});

it('saves the radius', async () => {
  const requests = mockAlertSettings({ nearbyRadiusKm: 5 });
  await openSettings({ homeArea: 'Kaneshie, Accra' });

  fireEvent.press(await screen.findByRole('radio', { name: '10 km' }));

  await expectSavedChanges(requests, [{ nearbyRadiusKm: 10 }]);
});

it('moves a switch before the server answers', async () => {
  mockAlertSettings();
  const response = createDeferred();
  mockRoute('PATCH /me/alerts', () => response.promise);
  await openSettings();

  fireEvent.press(await findSwitch(/^Push/));

  expect(
    await screen.findByRole('switch', { name: /^Push/, checked: false }),
  ).toBeOnTheScreen();
  response.resolve(Response.error());
  await screen.findByText(/connection/);
});

it('moves a switch back if saving fails', async () => {
  mockAlertSettings();
  mockRoute('PATCH /me/alerts', Response.error());
  await openSettings();

  fireEvent.press(await findSwitch(/^Push/));

  await screen.findByText(/connection/);
  expect(
    await screen.findByRole('switch', { name: /^Push/, checked: true }),
  ).toBeOnTheScreen();
});

it('turns a channel on after its contact is verified', async () => {
  const requests = mockAlertSettings();
  await openSettings();
  fireEvent.press(await findSwitch(/^WhatsApp/));
  await screen.findByRole('heading', { name: 'Verify your number' });

  act(() => setCurrentUser(buildUser(VERIFIED_PHONE)));
  act(() => rootNavigation.goBack());

  await expectSavedChanges(requests, [{ whatsapp: true }]);
});

it('leaves a channel off when its verification was abandoned', async () => {
  const requests = mockAlertSettings();
  await openSettings();
  fireEvent.press(await findSwitch(/^WhatsApp/));
  act(() => rootNavigation.goBack());

  fireEvent.press(await findSwitch(/^SMS/));
  act(() => setCurrentUser(buildUser(VERIFIED_PHONE)));
  act(() => rootNavigation.goBack());

  await expectSavedChanges(requests, [{ sms: true }]);
});

it('disables a channel that the server cannot send on', async () => {
  mockAlertSettings({}, { whatsapp: false });

  await openSettings(VERIFIED_PHONE);

  expect(await findSwitch(/^WhatsApp, Not available/)).toBeDisabled();
});

it('asks for an area when nearby alerts are turned on without one', async () => {
  mockAlertSettings();
  await openSettings();

  fireEvent.press(await findSwitch(/^New reports near my area/));

  expect(rootNavigation.getCurrentRoute().name).toBe('ChooseArea');
});

it('says that the area is missing when a radius is set without one', async () => {
  mockAlertSettings({ nearbyRadiusKm: 5 });

  await openSettings();

  expect(await screen.findByText(/We need your area/)).toBeOnTheScreen();
});

it('says that a channel is missing when none can send', async () => {
  mockAlertSettings(
    { push: false, sms: true, nearbyRadiusKm: 5 },
    { sms: false },
  );

  await openSettings(VERIFIED_PHONE);

  expect(
    await screen.findByText(/Turn on a way to reach you/),
  ).toBeOnTheScreen();
});

it('shows a change that was made outside the app when it is reopened', async () => {
  mockAlertSettings({ onMine: true });
  await openSettings();
  await findSwitch(/^Updates on my reports/);
  await act(async () => rootNavigation.goBack());
  mockAlertSettings({ onMine: false });

  await openRoute('AlertSettings');

  expect(
    await screen.findByRole('switch', {
      name: /^Updates on my reports/,
      checked: false,
    }),
  ).toBeOnTheScreen();
});

it('lets a long email address wrap before its @', async () => {
  mockAlertSettings();

  await openSettings({ email: 'ama@example.com', emailVerified: true });

  expect(
    await screen.findByText('ama\u200b@example.com · verified'),
  ).toBeOnTheScreen();
});

it('loads again on Retry', async () => {
  mockRoute('GET /me/alerts', buildErrorResponse(403, 'forbidden'));
  await openSettings();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockAlertSettings();

  fireEvent.press(retryButton);

  expect(await findSwitch(/^Push/)).toBeChecked();
});

it('summarises the settings in Account', async () => {
  mockAlertSettings({ whatsapp: true, nearbyRadiusKm: 5 });

  await renderApp({
    user: buildUser({ homeArea: 'Kaneshie, Accra' }),
    route: 'Tabs',
    params: { screen: 'Account' },
  });

  expect(
    await screen.findByText('Push and WhatsApp · within 5 km'),
  ).toBeOnTheScreen();
});
