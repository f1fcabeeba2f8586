import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '../../../src/api/queryClient';
import { openSignIn } from '../../../src/navigation/signInFlow';
import { getCurrentUser, startSession } from '../../../src/stores/sessionStore';
import {
  API_BASE_URL,
  buildErrorResponse,
  mockRoute,
} from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import { buildSession, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

async function submitSignIn() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Email' }));
  await fillField('Email address', 'ama@example.com');
  await fillField('Password', 'a long password');
  await pressButton('Sign in');
}

async function submitSignUp(password = 'a long password') {
  await fillField('Display name', ' Ama ');
  await fillField('Email address', 'ama@example.com ');
  await fillField('Password', password);
  await pressButton('Create account');
}

describe('sign-in', () => {
  it('marks an email that only the server rejects', async () => {
    mockRoute(
      'POST /auth/login',
      buildErrorResponse(422, 'validation_failed', {
        fieldErrors: { email: 'value is not a valid email address' },
      }),
    );
    await renderApp({ route: 'SignIn' });

    await submitSignIn();

    expect(await screen.findByText(/Enter an email like/)).toBeOnTheScreen();
  });

  it('ignores a response that arrives after another user signed in', async () => {
    const response = createDeferred();
    const requests = mockRoute('POST /auth/login', () => response.promise);
    await renderApp({ route: 'SignIn' });
    await submitSignIn();
    await waitFor(() => expect(requests).toHaveLength(1));
    startSession(buildSession({ user: buildUser({ id: 'user-2' }) }));

    response.resolve(buildSession());

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(getCurrentUser().id).toBe('user-2');
  });

  it('silently abandons a sign-in when another one is submitted', async () => {
    const signInResponse = createDeferred();
    const requests = mockRoute(
      'POST /auth/login',
      () => signInResponse.promise,
    );
    mockRoute('POST /auth/signup', buildErrorResponse(409, 'email_taken'));
    await renderApp({ route: 'SignIn' });
    await submitSignIn();
    await waitFor(() => expect(requests).toHaveLength(1));
    await pressButton('Create an account');
    await submitSignUp();

    signInResponse.resolve(buildSession());

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(getCurrentUser()).toBeUndefined();
    expect(
      screen.queryByText(/needs a connection/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('resumes the action that needed an account', async () => {
    mockRoute('POST /auth/login', buildSession());
    const action = jest.fn();
    await renderApp();
    openSignIn(action);

    await submitSignIn();

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('shows the time left after too many wrong passwords', async () => {
    mockRoute(
      'POST /auth/login',
      buildErrorResponse(429, 'sign_in_locked', { retryAfterS: 290 }),
    );
    await renderApp({ route: 'SignIn' });

    await submitSignIn();

    expect(await screen.findByLabelText(/^Try again in 4:/)).toBeDisabled();
  });

  it('offers only email when the server cannot send SMS', async () => {
    mockRoute('GET /config', { channels: { sms: false, email: true } });

    await renderApp({ route: 'SignIn' });

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
  });
});

describe('sign-up', () => {
  it('starts with the email that was typed for sign-in', async () => {
    await renderApp({ route: 'SignIn' });
    fireEvent.press(await screen.findByRole('radio', { name: 'Email' }));
    await fillField('Email address', 'ama@example.com');

    await pressButton('Create an account');

    await screen.findByLabelText('Display name');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
      'ama@example.com',
    );
  });

  it('trims the name and email, but not the password', async () => {
    const requests = mockRoute('POST /auth/signup', buildSession());
    await renderApp({ route: 'SignUp' });

    await submitSignUp(' spaced ');

    await waitFor(() => expect(getCurrentUser()).toBeDefined());
    expect(requests[0].body).toEqual({
      displayName: 'Ama',
      email: 'ama@example.com',
      password: ' spaced ',
    });
  });

  it('refuses a short password', async () => {
    await renderApp({ route: 'SignUp' });

    await submitSignUp('1234567');

    expect(
      await screen.findByText('Use at least 8 characters.'),
    ).toBeOnTheScreen();
  });

  it('says that the email is taken', async () => {
    mockRoute('POST /auth/signup', buildErrorResponse(409, 'email_taken'));
    await renderApp({ route: 'SignUp' });

    await submitSignUp();

    expect(
      await screen.findByText(/already uses this email/),
    ).toBeOnTheScreen();
  });

  it('links to the terms', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderApp({ route: 'SignUp' });

    fireEvent.press(screen.getByRole('link', { name: 'Terms of use' }));

    expect(Linking.openURL).toHaveBeenCalledWith(`${API_BASE_URL}/terms`);
  });
});

describe('password reset', () => {
  it('keeps the new password after a wrong code', async () => {
    mockRoute(
      'POST /auth/password/reset',
      buildErrorResponse(400, 'invalid_code'),
    );
    const params = { email: 'ama@example.com' };
    await renderApp({ route: 'NewPassword', params });

    await fillField('6-digit code', '123456');
    await fillField('New password', 'a long password');
    await pressButton('Save and sign in');

    await screen.findByText('That code is wrong or has expired.');
    expect(screen.getByLabelText('New password')).toHaveDisplayValue(
      'a long password',
    );
  });
});
