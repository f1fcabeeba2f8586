export function createFakeConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };
}
