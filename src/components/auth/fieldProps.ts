import {
  MAX_NAME_CODE_POINTS,
  MIN_PASSWORD_CODE_POINTS,
} from '../../hooks/auth/fieldSchemas';
import { GHANA_CALLING_CODE } from '../../utils/phoneNumber';

export const EMAIL_FIELD_PROPS = {
  label: 'Email address',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export const PHONE_FIELD_PROPS = {
  label: 'Mobile number',
  prefix: GHANA_CALLING_CODE,
  placeholder: '024 123 4567',
  inputMode: 'tel',
  autoComplete: 'tel',
} as const;

export const NEW_PASSWORD_FIELD_PROPS = {
  hint: `At least ${MIN_PASSWORD_CODE_POINTS} characters.`,
  isPassword: true,
  autoComplete: 'new-password',
} as const;

export const DISPLAY_NAME_FIELD_PROPS = {
  label: 'Display name',
  hint: 'Shown on your reports and comments.',
  maxCodePoints: MAX_NAME_CODE_POINTS,
  autoComplete: 'given-name',
  autoCapitalize: 'words',
  autoCorrect: false,
} as const;
