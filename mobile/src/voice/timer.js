/** Returns a timer that calls `callback` once, `delayMs` after the latest `restart(delayMs)`. */
export function createTimer(callback) {
  let handle;
  return {
    clear: () => clearTimeout(handle),
    restart(delayMs) {
      clearTimeout(handle);
      handle = setTimeout(callback, delayMs);
    },
  };
}
