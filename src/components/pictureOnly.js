import { Platform } from 'react-native';

/** Props for a view that is only looked at. `inert` keeps its insides out of a browser's tab order. */
export const pictureOnly = { 'aria-hidden': true, ...(Platform.OS === 'web' && { inert: true }) };
