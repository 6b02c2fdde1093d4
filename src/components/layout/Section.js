/** @import { ReactNode } from 'react' */
/** @import { StyleProp, ViewStyle } from 'react-native' */
/** @import { Action } from '../controls/ActionButton' */
import { Children, Fragment, isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../controls/ActionButton';
import { Box } from '../text/bare';
import { radius, space } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';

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
  const styles = useStyles();
  return (
    <Box style={style}>
      {title ? (
        <Box style={styles.heading}>
          <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action && <ActionButton style={styles.action} {...action} />}
        </Box>
      ) : null}
      <Box style={[styles.sheet, padded && styles.padded]}>
        {padded ? children : ruled(children, <Box style={styles.rule} />)}
      </Box>
    </Box>
  );
}

/**
 * @param {ReactNode} rows
 * @param {ReactNode} rule
 */
function ruled(rows, rule) {
  return Children.toArray(rows).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && rule}
      {row}
    </Fragment>
  ));
}

const useStyles = themedStyles(({ colors }) => ({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: space.sm },
  // Its words line up with the edge of the sheet.
  action: { marginLeft: 'auto', marginRight: -space.md },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.outlineVariant },
  sheet: {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.lg },
}));
