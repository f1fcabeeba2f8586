/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[], conjunction: 'and' | 'or'): string {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`
    : items.join('');
}
