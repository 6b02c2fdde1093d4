/** @import { ReactNode } from 'react' */
/** @import { StyleProp, ViewStyle } from 'react-native' */
/** @import { Action } from '../controls/ActionButton' */
import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { ActionButton } from '../controls/ActionButton';
import { radius, space, useAppTheme } from '../theme/theme';

/**
 * A titled block of ruled rows or, with `padded`, of free content such as fields or a chart.
 * @param {object} props
 * @param {string} [props.title]
 * @param {Action | false} [props.action]
 * @param {boolean} [props.padded]
 * @param {StyleProp<ViewStyle>} [props.style]
 * @param {ReactNode} props.children
 */
export function Section({ title, action, padded, style, children }) {
  const { colors } = useAppTheme();
  const sheet = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <View style={style}>
      {title ? (
        <View style={styles.heading}>
          <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action && <ActionButton style={styles.action} {...action} />}
        </View>
      ) : null}
      <View style={[styles.sheet, sheet, padded && styles.padded]}>
        {padded ? children : ruled(children)}
      </View>
    </View>
  );
}

/** @param {ReactNode} rows */
function ruled(rows) {
  return Children.toArray(rows).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  // Its words line up with the edge of the sheet.
  action: { marginLeft: 'auto', marginRight: -space.md },
  sheet: { borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.lg },
});
