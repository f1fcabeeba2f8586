export const GHANA_CALLING_CODE = '+233';

/** An optional calling code and trunk zero, then the nine significant digits. */
const MOBILE_DIGITS_PATTERN = /^(?:(?:00)?233)?0?([25]\d{8})$/;

/** Returns the E.164 form, or undefined. The server checks the carrier prefix. */
export function parsePhone(text: string): string | undefined {
  const match = text.replace(/\D/g, '').match(MOBILE_DIGITS_PATTERN);
  return match ? GHANA_CALLING_CODE + match[1] : undefined;
}

/** "024 123 4567", with no-break spaces. */
export function formatPhone(phoneE164: string): string {
  return phoneE164.replace(/^\+233(\d{2})(\d{3})/, '0$1\u00a0$2\u00a0');
}
