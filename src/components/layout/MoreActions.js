/** @import { StyleProp, ViewStyle } from 'react-native' */
/** @import { Action } from '../controls/ActionButton' */
import { mdiDotsHorizontal } from '@mdi/js';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useT } from '../../i18n/translate';
import { ActionButton } from '../controls/ActionButton';
import { AppDialog } from '../dialogs/AppDialog';
import { Row } from './Row';

const ROOM_FOR_ALL = 1200;

/**
 * Further buttons of a screen's foot: side by side at a desk, and otherwise behind one.
 * @param {{ actions: Action[], style: StyleProp<ViewStyle> }} props
 */
export function MoreActions({ actions, style }) {
  const t = useT();
  const { width, fontScale } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const button = /** @type {const} */ ({ mode: 'outlined', compact: true, style });
  if (actions.length < 2 || width / fontScale >= ROOM_FOR_ALL) {
    return actions.map((action) => <ActionButton key={action.label} {...button} {...action} />);
  }
  return (
    <>
      <ActionButton
        {...button}
        label={t('lists.more')}
        icon={mdiDotsHorizontal}
        loading={actions.some(({ loading }) => loading)}
        onPress={() => setOpen(true)}
      />
      <AppDialog
        rows
        visible={open}
        title={t('lists.more')}
        dismissLabel={t('lists.closeMore')}
        onDismiss={() => setOpen(false)}
      >
        {actions.map(({ label, icon, disabled, onPress }) => (
          <Row
            key={label}
            icon={icon}
            title={label}
            disabled={disabled}
            trailing={null}
            onPress={() => {
              setOpen(false);
              onPress();
            }}
          />
        ))}
      </AppDialog>
    </>
  );
}
