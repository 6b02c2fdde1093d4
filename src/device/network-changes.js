import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo's own reachability test would call a Google address.
// Only once: each call drops every listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * @param {() => void} listener
 * @returns {() => void} stops listening
 */
export function onNetworkChange(listener) {
  /** @type {string | undefined} */
  let known;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`;
    if (known && known !== current) listener();
    known = current;
  });
}
