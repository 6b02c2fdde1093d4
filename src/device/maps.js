import { Linking, Platform } from 'react-native';

/**
 * Opens the phone's maps app, or a map page in a browser: at the position, or else on a search.
 * @param {string} label
 * @param {{ lat: number, lon: number } | null} position
 */
export function openMap(label, position) {
  // Android reads parentheses as the bounds of the pin's label.
  const text = encodeURIComponent(label.replace(/[()]/g, ' '));
  const pin = position && `${position.lat},${position.lon}`;
  const url = Platform.select({
    ios: `maps://?q=${text}${pin ? `&ll=${pin}` : ''}`,
    android: `geo:0,0?q=${pin ? `${pin}(${text})` : text}`,
    default: position
      ? `https://www.openstreetmap.org/?mlat=${position.lat}&mlon=${position.lon}&zoom=18`
      : `https://www.openstreetmap.org/search?query=${text}`,
  });
  return Linking.openURL(url);
}
