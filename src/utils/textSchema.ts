import { string } from 'yup';
import { countCodePoints } from './countCodePoints';
import { formatNumber } from './formatQuantity';

/** Only whitespace and format characters, such as U+200B. */
const BLANK_TEXT = /^[\s\p{Cf}]*$/u;

/** Trimmed text, measured in code points. `noun` names it in the messages. */
export function buildTextSchema(
  noun: string,
  minCodePoints: number,
  maxCodePoints: number,
) {
  return string()
    .trim()
    .transform(text => (BLANK_TEXT.test(text) ? '' : text))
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
