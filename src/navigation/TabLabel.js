import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

const USUAL_SIZE = 12;
const LONGEST_LABEL_EMS = 4.8;

/**
 * A word of the tab bar, which never runs into its neighbour, however far the page is zoomed.
 * @param {{ label: string, color: string, width: number }} props `width` is that of one tab.
 */
export function TabLabel({ label, color, width }) {
  const fontSize = Math.min(USUAL_SIZE, width / LONGEST_LABEL_EMS);
  return (
    <Text
      variant="labelMedium"
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      selectable={false}
      style={[styles.label, { color, fontSize, maxWidth: width }]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, alignSelf: 'center', letterSpacing: 0, paddingHorizontal: 1 },
});
