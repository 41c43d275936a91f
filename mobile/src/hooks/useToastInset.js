import { useEffect, useState, useSyncExternalStore } from 'react';

const listeners = new Set();
let totalInset = 0;

function addInset(height) {
  totalInset += height;
  listeners.forEach((listener) => listener());
}

function subscribeToInset(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns the total height of the views at the bottom of the window that a toast must stay above. */
export const useToastInset = () => useSyncExternalStore(subscribeToInset, () => totalInset);

/** Returns the `onLayout` handler of a view whose height counts towards the toast inset while `isActive`. */
export function useToastInsetLayout(isActive = true) {
  const [height, setHeight] = useState(0);
  const inset = isActive ? height : 0;
  useEffect(() => {
    addInset(inset);
    return () => addInset(-inset);
  }, [inset]);
  return ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height));
}
