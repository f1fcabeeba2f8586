import { formatPhone, parsePhone } from '../../src/utils/phoneNumber';

describe('parsePhone', () => {
  it.each([
    '024 123 4567',
    '0241234567',
    '241234567',
    '+233 (0)24 123 4567',
    '233241234567',
    '00233 24-123-4567',
  ])('reads %j', text => {
    expect(parsePhone(text)).toBe('+233241234567');
  });

  it('reads a national number that starts like the calling code', () => {
    expect(parsePhone('233 123 456')).toBe('+233233123456');
  });

  it.each(['', '024 123 456', '030 222 1234', '+234 803 123 4567'])(
    'refuses %j',
    text => {
      expect(parsePhone(text)).toBeUndefined();
    },
  );
});

describe('formatPhone', () => {
  it('groups the national number with no-break spaces', () => {
    expect(formatPhone('+233241234567')).toBe('024\u00a0123\u00a04567');
  });
});
