/** Measures `text` as the server does: trimmed, in Unicode code points. */
export function countCodePoints(text: string): number {
  return Array.from(text.trim()).length;
}
