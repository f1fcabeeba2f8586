import { screen } from '@testing-library/react-native';
import { getCurrentUser } from '../../../src/stores/sessionStore';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';
import { waitForScreenToClose } from './support';

const user = buildUser();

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
