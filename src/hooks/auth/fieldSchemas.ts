import { string } from 'yup';
import { parsePhone } from '../../utils/phoneNumber';
import { buildTextSchema } from '../../utils/textSchema';

const MIN_NAME_CODE_POINTS = 2;
export const MAX_NAME_CODE_POINTS = 40;
export const MIN_PASSWORD_CODE_POINTS = 8;
const MAX_PASSWORD_CODE_POINTS = 128;
/** The letters of the name that anonymous reports show. */
const RESERVED_NAME_LETTERS = 'communitymember';

export const INVALID_EMAIL_MESSAGE = 'Enter an email like name@example.com.';
export const INVALID_PHONE_MESSAGE =
  'Enter a Ghana mobile number, like 024\u00a0123\u00a04567.';

export const emailSchema = string()
  .trim()
  .required(INVALID_EMAIL_MESSAGE)
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

export const phoneSchema = string()
  .transform(parsePhone)
  .required(INVALID_PHONE_MESSAGE);

// A password is not trimmed, so its spaces count.
export const newPasswordSchema = string()
  .defined()
  .test(
    'minLength',
    `Use at least ${MIN_PASSWORD_CODE_POINTS} characters.`,
    password => Array.from(password).length >= MIN_PASSWORD_CODE_POINTS,
  )
  .test(
    'maxLength',
    `Use at most ${MAX_PASSWORD_CODE_POINTS} characters.`,
    password => Array.from(password).length <= MAX_PASSWORD_CODE_POINTS,
  );

export const displayNameSchema = buildTextSchema(
  'name',
  MIN_NAME_CODE_POINTS,
  MAX_NAME_CODE_POINTS,
).test(
  'notReserved',
  'This name is kept for anonymous reports. Choose another.',
  name =>
    name.toLowerCase().replace(/[^a-z0-9]/g, '') !== RESERVED_NAME_LETTERS,
);
