import { serializeWrites } from '../../../src/services/native/serializeWrites';

it('stores two values in the order of the calls', async () => {
  const storedValues = [];
  const storage = serializeWrites({
    async setItem(_key, value) {
      if (value === 'older') await new Promise(setImmediate);
      storedValues.push(value);
    },
  });

  await Promise.all([
    storage.setItem('key', 'older'),
    storage.setItem('key', 'newer'),
  ]);

  expect(storedValues).toEqual(['older', 'newer']);
});

it('writes again after a write has failed', async () => {
  const storage = serializeWrites({
    setItem: jest.fn().mockRejectedValueOnce(new Error('disk is full')),
  });

  const results = await Promise.allSettled([
    storage.setItem('key', 'first'),
    storage.setItem('key', 'second'),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
