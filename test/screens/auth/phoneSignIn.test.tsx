import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openSignIn } from '../../../src/navigation/signInFlow';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import { buildSession, buildUser } from '../../support/factories';
import { advanceTime, installFakeClock } from '../../support/clock';
import { renderApp } from '../../support/renderApp';
import { fillField, pressButton } from '../../support/userActions';

const PHONE = '+233241234567';
const REQUEST_ROUTE = 'POST /auth/phone/request';
const VERIFY_ROUTE = 'POST /auth/phone/verify';

/** Returns the action that runs once sign-in is complete. */
async function requestCode(phone = '024 123 4567') {
  const action = jest.fn();
  await renderApp();
  openSignIn(action);
  await fillField('Mobile number', phone);
  await pressButton('Send code');
  return action;
}

function renderCodeScreen() {
  return renderApp({ route: 'PhoneCode', params: { phone: PHONE } });
}

/** Moves the clock as a stay in the background does: one timer tick follows. */
async function advanceClockInBackground(durationS: number) {
  jest.setSystemTime(Date.now() + (durationS - 1) * 1000);
  await advanceTime(1000);
}

async function reachLock() {
  mockRoute(
    VERIFY_ROUTE,
    buildErrorResponse(429, 'code_locked', { retryAfterS: 600 }),
  );
  await renderCodeScreen();
  await fillField('6-digit code', '123456');
  await screen.findByText(/Too many wrong codes/);
}

describe('the number', () => {
  it('is refused if it is not a Ghana mobile', async () => {
    await requestCode('030 222 1234');

    expect(await screen.findByText(/Enter a Ghana mobile/)).toBeOnTheScreen();
  });

  it('shows the server’s refusal of an unknown prefix', async () => {
    mockRoute(REQUEST_ROUTE, buildErrorResponse(422, 'validation_failed'));

    await requestCode('021 123 4567');

    expect(await screen.findByText(/Enter a Ghana mobile/)).toBeOnTheScreen();
  });

  it('can be changed while the previous one is locked', async () => {
    mockRoute(
      REQUEST_ROUTE,
      buildErrorResponse(429, 'code_locked', { retryAfterS: 600 }),
    );
    await requestCode();
    await screen.findByLabelText(/^Try again in/);

    await userEvent.paste(screen.getByLabelText('Mobile number'), '0551234567');

    expect(await screen.findByLabelText('Send code')).toBeEnabled();
  });

  it('leads to the code field if a code was sent just before', async () => {
    mockRoute(REQUEST_ROUTE, buildErrorResponse(429, 'code_resend_too_soon'));

    await requestCode();

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('the daily limit', () => {
  beforeEach(async () => {
    mockRoute(
      REQUEST_ROUTE,
      buildErrorResponse(429, 'code_limit_reached', { retryAfterS: 14 * 3600 }),
    );
    await requestCode();
  });

  it('states the time left', async () => {
    expect(await screen.findByText(/in about 14 hours/)).toBeOnTheScreen();
  });

  it('starts no resend countdown', async () => {
    await pressButton('I already have a code');

    expect(await screen.findByText('Send a new code')).toBeOnTheScreen();
  });

  it('still leads to the field for the last code', async () => {
    await pressButton('I already have a code');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
  });
});

describe('the code', () => {
  it('signs a returning user in at the last digit', async () => {
    mockRoute(REQUEST_ROUTE);
    mockRoute(VERIFY_ROUTE, { ...buildSession(), isNewUser: false });
    const action = await requestCode();

    await fillField('6-digit code', '123456');

    await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  });

  it('asks a returning user who has the default name to choose one', async () => {
    const user = buildUser({ displayName: 'Resident' });
    mockRoute(REQUEST_ROUTE);
    mockRoute(VERIFY_ROUTE, { ...buildSession({ user }), isNewUser: false });
    await requestCode();

    await fillField('6-digit code', '123456');

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  it('asks for a name after the user went back during the request', async () => {
    const response = createDeferred();
    mockRoute(REQUEST_ROUTE);
    mockRoute(VERIFY_ROUTE, () => response.promise);
    await requestCode();
    await fillField('6-digit code', '123456');
    await pressButton('Back');

    response.resolve({ ...buildSession(), isNewUser: true });

    expect(await screen.findByLabelText('Display name')).toBeOnTheScreen();
  });

  it('lets a new user skip choosing a name', async () => {
    mockRoute(REQUEST_ROUTE);
    mockRoute(VERIFY_ROUTE, { ...buildSession(), isNewUser: true });
    const action = await requestCode();
    await fillField('6-digit code', '123456');

    await pressButton('Stay “Resident” for now');

    expect(action).toHaveBeenCalledTimes(1);
  });

  it('is read from a pasted SMS', async () => {
    const requests = mockRoute(VERIFY_ROUTE, buildSession());
    await renderCodeScreen();

    await fillField('6-digit code', '012345 is your code for 10 minutes.');

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(requests[0].body).toEqual({ phone: PHONE, code: '012345' });
  });

  it('is cleared when it is wrong', async () => {
    mockRoute(VERIFY_ROUTE, buildErrorResponse(400, 'invalid_code'));
    await renderCodeScreen();

    await fillField('6-digit code', '123456');

    await screen.findByText('That code is wrong or has expired.');
    await waitFor(() =>
      expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''),
    );
  });

  it('is kept when the network fails', async () => {
    mockRoute(VERIFY_ROUTE, () => Response.error());
    await renderCodeScreen();

    await fillField('6-digit code', '123456');

    await screen.findByText(/This needs a connection/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('123456');
  });
});

describe('countdowns', () => {
  beforeEach(installFakeClock);

  it('disables resending at first', async () => {
    await renderCodeScreen();

    expect(screen.getByLabelText('Send a new code in 1:00')).toBeDisabled();
  });

  it('sends a new code after 60 seconds', async () => {
    const requests = mockRoute(REQUEST_ROUTE);
    await renderCodeScreen();
    await advanceClockInBackground(60);

    await pressButton('Send a new code');

    await screen.findByText('A new code is on its way.');
    expect(requests[0].body).toEqual({ phone: PHONE });
  });

  it('shows the time left of a lock', async () => {
    await reachLock();

    await advanceClockInBackground(210);

    expect(await screen.findByLabelText(/^Try again in 6:/)).toBeDisabled();
  });

  it('offers a new code when the lock ends', async () => {
    await reachLock();

    await advanceClockInBackground(600);

    expect(await screen.findByLabelText('Send a new code')).toBeEnabled();
    expect(screen.queryByText(/Too many wrong codes/)).toBeNull();
  });
});
