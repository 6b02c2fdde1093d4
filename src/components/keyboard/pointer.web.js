export const hasMouse = !window.matchMedia('(pointer: coarse)').matches;

/** @type {object} */
export const showsTooltips = {
  /** @param {{ target: HTMLElement }} event */
  onMouseOver({ target }) {
    const icon = target.closest('[role=img][aria-label]');
    if (icon) return icon.setAttribute('title', icon.getAttribute('aria-label') ?? '');
    const isCut = target.childElementCount === 0 && target.scrollWidth > target.clientWidth;
    if (isCut) target.setAttribute('title', target.textContent ?? '');
    else target.removeAttribute('title');
  },
};
