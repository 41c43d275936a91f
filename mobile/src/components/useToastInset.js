import { useEffect, useState, useSyncExternalStore } from 'react';

const listeners = new Set();
const heightsByLayer = { bar: 0, sheet: 0 };

function addHeight(layer, height) {
  heightsByLayer[layer] += height;
  listeners.forEach((listener) => listener());
}

function subscribeToInset(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns the height that a toast must stay above. The views of one layer are stacked, and a sheet covers the bars. */
export const useToastInset = () =>
  useSyncExternalStore(subscribeToInset, () => Math.max(...Object.values(heightsByLayer)));

/** Returns the `onLayout` handler of a view whose height counts towards `layer` ('bar' or 'sheet') while `isActive`. */
export function useToastInsetLayout(layer, isActive = true) {
  const [height, setHeight] = useState(0);
  const activeHeight = isActive ? height : 0;
  useEffect(() => {
    addHeight(layer, activeHeight);
    return () => addHeight(layer, -activeHeight);
  }, [layer, activeHeight]);
  return ({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height));
}
