import { formatList } from '../../src/utils/formatList';

it.each([
  [['push'], 'push'],
  [['push', 'SMS'], 'push and SMS'],
  [['push', 'SMS', 'email'], 'push, SMS and email'],
])('joins %j', (items, expectedText) => {
  expect(formatList(items, 'and')).toBe(expectedText);
});
