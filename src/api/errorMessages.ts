import { formatTimeSpan } from '../utils/formatQuantity';
import { parseApiError, type FailureCode } from './errors';

const MESSAGES: Record<FailureCode, string> = {
  network_error: 'This needs a connection. Check your network and try again.',
  storage_error: 'Could not save to your phone. Free some space and try again.',
  discard_error: 'Could not discard this. Free some space and try again.',
  file_missing:
    'A photo or recording is no longer on your phone. Tap Edit to add another.',
  unexpected_error: 'Something went wrong. Please try again.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Dawuro is busy right now. Please try again shortly.',
  method_not_allowed: 'Please update Dawuro to do this.',
  validation_failed: 'Some details are not right. Check them and try again.',
  request_too_large: 'This is too large to send. Try something smaller.',
  forbidden: 'Your account is not allowed to do this.',
  not_found: 'This is no longer available.',
  id_conflict: 'This could not be saved. Discard it and start again.',

  unauthenticated: 'Please sign in to continue.',
  invalid_credentials: 'The email or password is not right.',
  invalid_refresh_token: 'You have been signed out. Please sign in again.',
  sign_in_locked: 'Too many wrong passwords. Wait, or reset your password.',
  account_deleted:
    'This account has been deleted. You can sign up again 7 days after its deletion.',
  account_suspended:
    'Moderators have suspended your account for breaking the rules, so you cannot post.',
  email_taken: 'Another account already uses this email.',
  phone_taken: 'Another account already uses this number.',
  invalid_code: 'That code is wrong or has expired.',
  code_locked: 'Too many wrong codes, so retries are locked for 10 minutes.',
  code_resend_too_soon:
    'We have just sent a code. If it does not work, ask for a new one in a minute.',
  code_limit_reached: 'Too many codes have been sent.',
  channel_unavailable: 'Dawuro cannot send messages this way at the moment.',
  contact_not_verified: 'Verify your number or email first.',

  outside_ghana: 'Reports must be located in Ghana',
  report_limit_reached: 'You can post up to 10 reports in 24 hours.',
  update_limit_reached: 'You can post up to 50 updates in 24 hours.',
  flag_limit_reached: 'You can flag up to 50 posts in 24 hours.',
  upload_limit_reached: 'You have uploaded too many files for today.',
  edit_window_closed:
    'A report can be edited for 24 hours only. Add an update instead.',
  own_report: 'You cannot confirm your own report.',
  own_content: 'You cannot do this to your own post.',
  already_confirmed: 'You have already confirmed this report.',
  invalid_status: 'The report’s status has changed, so this was not accepted.',
  invalid_duplicate_target:
    'Choose a different report that is not hidden or a duplicate.',
  export_too_large: 'Too many reports to download. Choose a shorter period.',

  media_too_large: 'This file is too large. Try another one.',
  media_too_long: 'This recording is too long. Try a shorter one.',
  image_too_many_pixels: 'This photo is too large. Try another one.',
  unsupported_media: 'This file cannot be opened. Try another one.',
  media_not_found: 'A file did not arrive. Please try again.',
  invalid_media_set: 'Add up to 4 photos, or one video, or one voice note.',
};

export function getFailureMessage(code: FailureCode): string {
  // A newer server may answer with a code that this build does not have.
  return MESSAGES[code] ?? MESSAGES.unexpected_error;
}

export function getErrorMessage(error: unknown): string {
  const { code, retryAfterS } = parseApiError(error);
  const message = getFailureMessage(code);
  return code === 'code_limit_reached' && retryAfterS
    ? `${message} Try again in about ${formatTimeSpan(retryAfterS)}.`
    : message;
}
