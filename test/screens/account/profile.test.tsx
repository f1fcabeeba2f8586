import { screen, waitFor } from '@testing-library/react-native';
import { PLACE_SEARCH_LABEL } from '../../../src/components/places/PlaceSearch';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { getCurrentUser } from '../../../src/stores/sessionStore';
import { mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import { buildUser } from '../../support/factories';
import { openRoute, renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';
import { waitForScreenToClose } from './support';

const user = buildUser();

it('closes only its own screen after a slow save', async () => {
  const response = createDeferred();
  mockRoute('PATCH /me', () => response.promise);
  await renderApp({ route: 'EditProfile', user });
  await fillField('Display name', 'Ama Owusu');
  await pressButton('Save');
  await openRoute('About');

  response.resolve(user);

  await screen.findByText('Your name has been saved.');
  const { routes } = rootNavigation.getRootState();
  expect(routes.map(({ name }) => name)).toEqual(['Tabs', 'About']);
});

it('sends the previous name again after a lost response', async () => {
  const requests = mockRoute('PATCH /me', Response.error());
  await renderApp({ route: 'EditProfile', user });
  await fillField('Display name', 'Ama Owusu');
  await pressButton('Save');
  await screen.findByText(/needs a connection/);

  await fillField('Display name', user.displayName);
  await pressButton('Save');

  await waitFor(() =>
    expect(requests[1]?.body).toEqual({ displayName: user.displayName }),
  );
});

it.each(['Ama Ɔwusu', 'Community 25 Member'])(
  'saves the display name %s',
  async displayName => {
    mockRoute('PATCH /me', ({ body }) => buildUser(body));
    await renderApp({ route: 'EditProfile', user });

    await fillField('Display name', `${displayName} `);
    await pressButton('Save');

    await waitForScreenToClose();
    expect(getCurrentUser().displayName).toBe(displayName);
  },
);

it('refuses the name that anonymous reports show', async () => {
  await renderApp({ route: 'EditProfile', user });

  await fillField('Display name', 'community  Member \u200b');
  await pressButton('Save');

  expect(
    await screen.findByText(/kept for anonymous reports/),
  ).toBeOnTheScreen();
});

it("makes a suspended user's name read-only", async () => {
  await renderApp({
    route: 'EditProfile',
    user: buildUser({ isSuspended: true }),
  });

  expect(screen.getByLabelText('Display name')).toHaveProp('readOnly', true);
  expect(screen.getByText(/while your account is suspended/)).toBeOnTheScreen();
});

it('does not offer a mobile number if the server cannot send SMS', async () => {
  mockRoute('GET /config', { channels: { sms: false, email: true } });

  await renderApp({ route: 'EditProfile', user });

  await screen.findByText('Not available at the moment');
  expect(screen.queryByRole('button', { name: /^Mobile number/ })).toBeNull();
});

it('asks before an unsaved name is discarded', async () => {
  await renderApp({ route: 'EditProfile', user });
  await fillField('Display name', 'Ama Ɔwusu');

  await pressButton('Back');

  expect(await screen.findByText('Discard your new name?')).toBeOnTheScreen();
});

it("saves the area's centre instead of typed coordinates", async () => {
  const homePoint = { lat: 5.57, lng: -0.24 };
  const place = { areaName: 'Kaneshie, Accra', region: 'Greater Accra' };
  mockRoute('GET /places/search', {
    items: [{ ...place, lat: 5.568, lng: -0.237 }],
  });
  mockRoute('GET /places/reverse', { ...place, ...homePoint });
  mockRoute('PATCH /me', ({ body }) => buildUser(body));
  await renderApp({ route: 'ChooseArea', user });

  await fillField(PLACE_SEARCH_LABEL, '5.568, -0.237');
  await pressButton(/Kaneshie/);

  await waitForScreenToClose();
  expect(getCurrentUser()).toMatchObject({
    homeArea: 'Kaneshie, Accra',
    homePoint,
  });
});
