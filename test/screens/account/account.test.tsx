import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { PLACE_SEARCH_LABEL } from '../../../src/components/places/PlaceSearch';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { getCurrentUser } from '../../../src/stores/sessionStore';
import { setUpdateDraft } from '../../../src/stores/updateDraftStore';
import { createFakeServices } from '../../fakes/services';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import { buildUser } from '../../support/factories';
import { buildOutboxItem, createReportAction } from '../../support/outbox';
import { renderApp } from '../../support/renderApp';
import { writeStoredState } from '../../support/storedState';
import { fillField, pressButton } from '../../support/userActions';

const ACCOUNT_TAB = { route: 'Tabs', params: { screen: 'Account' } };
const user = buildUser();

function createServicesWithUnsentReport() {
  const services = createFakeServices();
  writeStoredState(services.storage, 'dawuro.outbox', {
    items: [buildOutboxItem(createReportAction(services), { state: 'failed' })],
    uploadedMediaIds: [],
  });
  return services;
}

function waitForScreenToClose() {
  return waitFor(() =>
    expect(rootNavigation.getRootState().routes).toHaveLength(1),
  );
}

describe('Account tab', () => {
  it('invites a guest to sign in', async () => {
    await renderApp(ACCOUNT_TAB);

    await pressButton('Sign in or sign up');

    expect(await screen.findByText('Sign in to report')).toBeOnTheScreen();
  });

  it('hides Moderation from a resident', async () => {
    await renderApp({ ...ACCOUNT_TAB, user });

    await screen.findByText('Alert settings');
    expect(screen.queryByText('Moderation')).toBeNull();
  });

  it('shows a moderator the size of the queue on the tab', async () => {
    mockRoute('GET /moderation/flags/count', { pendingCount: 3 });

    await renderApp({ user: buildUser({ isModerator: true }) });

    expect(
      await screen.findByLabelText('Account, 3 to moderate'),
    ).toBeOnTheScreen();
  });

  it('tells a user who was suspended after sign-in why they cannot post', async () => {
    mockRoute('GET /me', buildUser({ isSuspended: true }));

    await renderApp({ ...ACCOUNT_TAB, user });

    expect(await screen.findByText(/so you cannot post/)).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  it('needs no confirmation when nothing is unsent', async () => {
    await renderApp({ ...ACCOUNT_TAB, user });

    await pressButton('Sign out');

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
  });

  it('asks first when there are unsent items', async () => {
    const services = createServicesWithUnsentReport();
    await renderApp({ ...ACCOUNT_TAB, user, services });

    await pressButton('Sign out');

    expect(await screen.findByText(/deletes 1 unsent item/)).toBeOnTheScreen();
    expect(getCurrentUser()).toEqual(user);
  });

  it('does not share an export that arrives afterwards', async () => {
    const response = createDeferred();
    mockRoute('GET /me/export', () => response.promise);
    const { sharing } = await renderApp({ ...ACCOUNT_TAB, user });
    await pressButton('Download my data');
    await pressButton('Sign out');

    response.resolve({ account: user });

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(sharing.shareFile).not.toHaveBeenCalled();
  });

  it('asks first when a comment is unfinished', async () => {
    await renderApp({ ...ACCOUNT_TAB, user });
    setUpdateDraft(`${user.id}/AddUpdate/report-1`, 'Still flooded');

    await pressButton('Sign out');

    expect(await screen.findByText(/your unfinished update/)).toBeOnTheScreen();
  });
});

describe('profile', () => {
  it('closes only its own screen after a slow save', async () => {
    const response = createDeferred();
    mockRoute('PATCH /me', () => response.promise);
    await renderApp({ route: 'EditProfile', user });
    await fillField('Display name', 'Ama Owusu');
    await pressButton('Save');
    await pressButton(/^Mobile number/);

    response.resolve(user);

    await screen.findByText('Your name has been saved.');
    const { routes } = rootNavigation.getRootState();
    expect(routes.map(({ name }) => name)).toEqual(['Tabs', 'VerifyContact']);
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

  it('saves a new display name', async () => {
    mockRoute('PATCH /me', ({ body }) => buildUser(body));
    await renderApp({ route: 'EditProfile', user });

    await fillField('Display name', 'Ama Ɔwusu ');
    await pressButton('Save');

    await waitForScreenToClose();
    expect(getCurrentUser().displayName).toBe('Ama Ɔwusu');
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
});

describe('contact verification', () => {
  it('verifies the sign-up email without retyping it', async () => {
    mockRoute('POST /me/email/request');
    mockRoute('POST /me/email/verify', ({ body }) =>
      buildUser({ email: body.email, emailVerified: true }),
    );
    const params = { contactType: 'email' };
    await renderApp({ route: 'VerifyContact', params, user });

    await pressButton('Send code');
    await fillField('6-digit code', '123456');

    await waitForScreenToClose();
    expect(getCurrentUser()).toEqual({ ...user, emailVerified: true });
  });

  it('says that another account has the number', async () => {
    mockRoute('POST /me/phone/request');
    mockRoute('POST /me/phone/verify', buildErrorResponse(409, 'phone_taken'));
    const params = { contactType: 'phone' };
    await renderApp({ route: 'VerifyContact', params, user });

    await fillField('Mobile number', '0241234567');
    await pressButton('Send code');
    await fillField('6-digit code', '123456');

    expect(await screen.findByText(/uses this number/)).toBeOnTheScreen();
  });
});

describe('Delete my data', () => {
  async function confirmDeletion() {
    const services = createServicesWithUnsentReport();
    await renderApp({ route: 'DeleteData', user, services });
    await pressButton('Delete my account and data');
    await pressButton('Delete everything');
    return services;
  }

  it('removes unsent files from the phone', async () => {
    mockRoute('DELETE /me');

    const services = await confirmDeletion();

    await screen.findByText('Your account has been deleted.');
    expect(await services.files.listFileNames()).toEqual([]);
  });

  it('keeps the session when the server is not reached', async () => {
    mockRoute('DELETE /me', () => Response.error());

    await confirmDeletion();

    await screen.findByText(/This needs a connection/);
    expect(getCurrentUser()).toEqual(user);
  });
});
