import { createObservableState } from './observableState';

/** The browser's network, which `simulation`'s `isOffline` cuts off. A browser sends the token as a subprotocol. */
export function createNetworkStandIns(portableServices) {
  const simulation = createObservableState({ isOffline: false });
  const openSockets = new Set();
  simulation.subscribe(() => simulation.getState().isOffline && openSockets.forEach((socket) => socket.close()));
  portableServices.network.subscribe(({ isConnected }) => simulation.updateState({ isOffline: !isConnected }));

  function assertOnline() {
    if (simulation.getState().isOffline) throw new TypeError('the simulated network is offline');
  }

  return {
    network: { subscribe: simulation.subscribe, simulation },
    async fetch(url, options) {
      assertOnline();
      return portableServices.fetch(url, options);
    },
    createSocket(url, token) {
      assertOnline();
      const socket = new WebSocket(url, ['bearer', token]);
      openSockets.add(socket);
      socket.addEventListener('close', () => openSockets.delete(socket));
      return socket;
    },
  };
}
