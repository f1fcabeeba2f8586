export function createFakeStorage() {
  const valuesByKey = new Map<string, string>();
  return {
    valuesByKey,
    getItem: jest.fn(async (key: string) => valuesByKey.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      valuesByKey.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      valuesByKey.delete(key);
    }),
  };
}
