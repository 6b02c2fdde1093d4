/** Controls that have held the focus, the latest last. @type {Set<HTMLElement>} */
const trail = new Set();

// Focus never returns to a tab, which all screens share, or a text box, which raises the keyboard.
const NOT_RETURNED_TO = '[role=tab], input, textarea, [aria-modal] *';

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement) || target.matches(NOT_RETURNED_TO)) return;
  trail.delete(target);
  trail.add(target);
});

/**
 * Screens that lie under the current one stay in the page.
 * @param {Element | null} element
 * @returns {element is HTMLElement}
 */
const isInView = (element) =>
  element instanceof HTMLElement &&
  element.offsetParent !== null &&
  !element.closest('[aria-hidden=true]');

function recover() {
  for (const control of trail) if (!control.isConnected) trail.delete(control);
  if (document.querySelector('[aria-modal]') || isInView(document.activeElement)) return;
  const titles = document.querySelectorAll('[data-testid=screen-title]');
  [...titles, ...trail].findLast(isInView)?.focus({ preventScroll: true });
}

/**
 * Returns a lost focus to the control last used on this screen, or else to its title. It waits
 * until the screen is painted, since asking what is in view makes the browser lay the page out.
 */
export function keepFocus() {
  requestAnimationFrame(() => setTimeout(recover));
}

// A control may go away once it is pressed. Watching for that starts with the first Tab key.
const removals = new MutationObserver(() => {
  if ([...trail].at(-1)?.isConnected === false) keepFocus();
});
document.addEventListener('keydown', ({ key }) => {
  if (key === 'Tab') removals.observe(document.body, { childList: true, subtree: true });
});
