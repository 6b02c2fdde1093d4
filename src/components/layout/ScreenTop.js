/** @import { ComponentProps, ReactNode } from 'react' */
import { mdiRefresh } from '@mdi/js';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useT } from '../../i18n/translate';
import { IconAction } from '../controls/ActionButton';
import { HardwareBack } from './HardwareBack';
import { LostSaveBanner } from './LostSave';
import { Masthead } from './Masthead';
import { ScreenChrome } from './ScreenChrome';
import { useIsZoomed } from '../theme/useIsZoomed';

// Any narrower, Refresh gives way to the screen's own actions: the browser can still reload.
const ROOM_FOR_EVERY_ICON = 360;

/**
 * A screen's masthead, with what the navigator adds to it and under it.
 * @param {Omit<ComponentProps<typeof Masthead>, 'children'>
 *   & { actions?: ReactNode, onRefresh?: () => unknown, refreshing: boolean }} props
 */
export function ScreenTop({ actions, onBack, onRefresh, refreshing, ...masthead }) {
  const t = useT();
  const chrome = useContext(ScreenChrome);
  const { width } = useWindowDimensions();
  const isCrowded = useIsZoomed() || (Boolean(actions) && width < ROOM_FOR_EVERY_ICON);
  return (
    <>
      <Masthead onBack={onBack ?? chrome.onBack} {...masthead}>
        {actions}
        {onRefresh && !isCrowded && (
          <IconAction
            icon={mdiRefresh}
            label={t('common.refresh')}
            loading={refreshing}
            onPress={onRefresh}
          />
        )}
        {chrome.actions}
      </Masthead>
      {onBack && <HardwareBack onPress={onBack} />}
      {chrome.banner}
      <LostSaveBanner />
    </>
  );
}
