import { describeFailure } from '../../../src/services/outbox/actions';

it.each([
  [{ kind: 'update' }, 'This report is no longer available.'],
  [{ kind: 'flag', updateId: null }, 'This report is no longer available.'],
  [{ kind: 'flag', updateId: 'update-1' }, 'This is no longer available.'],
])('describes not_found for %j', (action, expectedText) => {
  expect(describeFailure(action, 'not_found')).toBe(expectedText);
});
