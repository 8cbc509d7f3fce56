import NetInfo from '@react-native-community/netinfo';

// Our own server tells whether we are online; NetInfo would ask Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A hint that the server is worth trying again. Gives a stop function. */
export const onNetworkChange = handler => {
  let last;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type} ${isConnected}`;
    if (last !== undefined && network !== last) handler();
    last = network;
  });
};
