import { string } from 'yup';
import { countCodePoints } from './countCodePoints';
import { formatNumber } from './formatQuantity';

/** Only whitespace, control and format characters, marks, Hangul fillers and empty Braille. */
const BLANK_TEXT_PATTERN =
  /^[\s\p{Cc}\p{Cf}\p{Mn}\u115f\u1160\u3164\uffa0\u2800]*$/u;

/** Trimmed text, measured in code points. `noun` names it in the messages. */
export function buildTextSchema(
  noun: string,
  minCodePoints: number,
  maxCodePoints: number,
) {
  return string()
    .trim()
    .transform(text => (BLANK_TEXT_PATTERN.test(text) ? '' : text))
    .defined()
    .test(
      'minLength',
      `Enter a ${noun} of at least ${minCodePoints} characters.`,
      text => countCodePoints(text) >= minCodePoints,
    )
    .test(
      'maxLength',
      `Keep your ${noun} to ${formatNumber(maxCodePoints)} characters.`,
      text => countCodePoints(text) <= maxCodePoints,
    );
}
