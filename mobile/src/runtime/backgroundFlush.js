/** redux-persist writes from a timer, which does not fire in the background, where the system can end the app. */
export function createBackgroundFlush({ services, persistor }) {
  return { startModule: () => services.appState.subscribe((state) => state !== 'active' && persistor.flush()) };
}
