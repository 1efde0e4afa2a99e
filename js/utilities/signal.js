export function createSignal() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Resolves when every listener has finished. */
    emit: (...values) => Promise.all([...listeners].map(listener => listener(...values))),
  };
}
