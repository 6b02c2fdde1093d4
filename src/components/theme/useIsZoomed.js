import { useWindowDimensions } from 'react-native';

const NARROWEST_PHONE = 280;

/** Whether a phone's browser has enlarged the page so far that margins must give way to words. */
export const useIsZoomed = () => useWindowDimensions().width < NARROWEST_PHONE;
