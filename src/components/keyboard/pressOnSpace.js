/**
 * In a browser, react-native-web lets the space bar press buttons only. Check boxes, radio buttons
 * and switches are expected to answer it too.
 * @param {(event: object) => unknown} press
 * @returns {object} Props for a touchable.
 */
export const pressOnSpace = (press) => ({
  /** @param {{ key?: string, preventDefault: () => void }} event */
  onKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press(event);
  },
});
