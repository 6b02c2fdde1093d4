import {
  mdiArrowLeft,
  mdiArrowUp,
  mdiCalendar,
  mdiCalendarBlank,
  mdiCheck,
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiChevronDown,
  mdiChevronLeft,
  mdiChevronRight,
  mdiChevronUp,
  mdiClose,
  mdiMagnify,
  mdiMenuDown,
  mdiMenuUp,
  mdiMinus,
  mdiMinusBox,
  mdiPencilOutline,
} from '@mdi/js';
import Svg, { Path } from 'react-native-svg';

/**
 * The icons that Paper and its date picker ask for by name.
 * @type {Record<string, string>}
 */
const libraryIcons = {
  'arrow-left': mdiArrowLeft,
  'arrow-up': mdiArrowUp,
  calendar: mdiCalendar,
  'calendar-blank': mdiCalendarBlank,
  check: mdiCheck,
  'checkbox-blank-outline': mdiCheckboxBlankOutline,
  'checkbox-marked': mdiCheckboxMarked,
  'chevron-down': mdiChevronDown,
  'chevron-left': mdiChevronLeft,
  'chevron-right': mdiChevronRight,
  'chevron-up': mdiChevronUp,
  close: mdiClose,
  magnify: mdiMagnify,
  'menu-down': mdiMenuDown,
  'menu-up': mdiMenuUp,
  minus: mdiMinus,
  'minus-box': mdiMinusBox,
  'pencil-outline': mdiPencilOutline,
};

/**
 * Takes the place of Paper's icon font (see module-swaps.cjs), so that every `icon` prop accepts a
 * path from '@mdi/js'. Paper asks for a default export.
 * @param {{ name: string, size: number, color?: string }} props
 */
export default function PathIcon({ name, size, color }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={libraryIcons[name] ?? name} fill={color} />
    </Svg>
  );
}
