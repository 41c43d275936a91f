/** Returns `{ subscribe, notifyListeners }`. `subscribe(listener)` returns the function that unsubscribes. */
export function createListenerSet() {
  const listeners = new Set();
  return {
    notifyListeners: (value) => [...listeners].forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
