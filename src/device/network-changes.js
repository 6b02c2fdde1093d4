import NetInfo from '@react-native-community/netinfo';

/**
 * @param {() => void} listener
 * @returns {() => void} stops listening
 */
export function onNetworkChange(listener) {
  // Left on, NetInfo's own reachability test would call a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  /** @type {string | undefined} */
  let known;
  return NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`;
    if (known && known !== current) listener();
    known = current;
  });
}
