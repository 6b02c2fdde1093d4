/** @import { ReactElement, ReactNode } from 'react' */
/** @import { Empty } from '../layout/States' */
/** @import { Pages } from './EndlessList' */
/** @import { Selection } from './useSelection' */
import clamp from 'lodash/clamp.js';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useT } from '../../i18n/translate';
import { EndlessList } from './EndlessList';
import { ListRow } from './ListRow';
import { CheckboxRow } from '../layout/Row';
import { space } from '../theme/theme';
import { useIsWide } from '../theme/useIsWide';

/** The masthead, the search, the filters and the tabs. */
const AROUND_THE_ROWS = 370;
const USUAL_ROW = 96;

/**
 * An endless list with pull to refresh and its loading, empty, error and offline states.
 * @template {{ id: string }} Item
 * @param {object} props
 * @param {Pages<Item>} props.list
 * @param {(item: Item) => ReactNode} props.renderItem What goes inside the row.
 * @param {(item: Item) => unknown} [props.onOpen]
 * @param {Empty} props.empty
 * @param {ReactElement} [props.header] Scrolls away with the list.
 * @param {Selection<Item> | false} [props.selection] A long press starts it.
 * @param {string} [props.rowTestID]
 */
export function PagedList({ list, renderItem, onOpen, empty, header, selection, rowTestID }) {
  const t = useT();
  const isWide = useIsWide();
  const { height } = useWindowDimensions();
  const screenful = clamp(Math.ceil((height - AROUND_THE_ROWS) / USUAL_ROW), 4, 7);
  const { items } = list;
  const selecting = selection && selection.active;
  const open = useLatestCallback((/** @type {Item} */ item) => onOpen?.(item));
  const toggle = useLatestCallback(
    (/** @type {Item} */ item) => selection && selection.toggle(item),
  );

  const allChosen = selecting && items.every((item) => selection.ticked.has(item.id));
  return (
    <EndlessList
      list={list}
      screenful={screenful}
      empty={empty}
      renderRow={(item, index) => (
        <ListRow
          item={item}
          isFirst={index === 0}
          isWide={isWide}
          checked={selecting ? selection.ticked.has(item.id) : undefined}
          onOpen={onOpen && open}
          onToggle={selection ? toggle : undefined}
          testID={rowTestID}
        >
          {renderItem(item)}
        </ListRow>
      )}
      ListHeaderComponent={
        <>
          {header}
          {selecting && items.length > 0 && (
            <View style={isWide && styles.margins}>
              <CheckboxRow
                title={t('common.selectShown', { count: items.length })}
                checked={Boolean(allChosen)}
                onChange={(all) => (all ? selection.add(items) : selection.remove(items))}
              />
            </View>
          )}
        </>
      }
      // Lets a keyboard scroll rows that take no focus.
      tabIndex={Platform.OS === 'web' && !onOpen ? 0 : undefined}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: space.lg },
  margins: { marginHorizontal: space.lg },
});
