/** @import { OverlayProps } from './Overlay.js' */
// eslint-disable-next-line no-restricted-imports
import { Modal } from 'react-native';

/**
 * react-native-web takes the role from a modal that lies under another, and leaves it `aria-modal`.
 * @type {object}
 */
const staysDialog = { accessibilityRole: 'dialog' };

/**
 * In a browser, modals stack safely, and the top one holds the focus.
 * @param {OverlayProps} props
 */
export function Overlay({ label, ...modal }) {
  return <Modal transparent aria-label={label} {...staysDialog} {...modal} />;
}
