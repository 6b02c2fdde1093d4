import { useWindowDimensions } from 'react-native';
import { widths } from './theme';

/** Whether there is room for columns. Large text needs the room that columns would take. */
export function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= widths.columnsFrom;
}
