import { string } from 'yup';
import { countCodePoints } from './countCodePoints';
import { formatNumber } from './formatQuantity';

/** Returns `text` without format characters, such as U+200B, and with whitespace collapsed. */
export function getVisibleText(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Trimmed text, measured in code points. `noun` names it in the messages. */
export function buildTextSchema(
  noun: string,
  minCodePoints: number,
  maxCodePoints: number,
) {
  return string()
    .trim()
    .transform(text => (getVisibleText(text) ? text : ''))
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
