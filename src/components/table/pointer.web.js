export const hasMouse = !window.matchMedia('(pointer: coarse)').matches;

/** @type {object} */
export const showsCutText = {
  /** @param {{ target: HTMLElement }} event */
  onMouseOver({ target }) {
    if (target.childElementCount > 0) return;
    if (target.scrollWidth > target.clientWidth) target.title = target.textContent ?? '';
    else target.removeAttribute('title');
  },
};
