/** @import { ComponentType } from 'react' */
import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';

/**
 * A control that is not redrawn with its screen when only its `onPress` is new.
 * @template {{ onPress: () => unknown }} Props
 * @param {ComponentType<Props>} Control
 */
export function steady(Control) {
  const Kept = /** @type {ComponentType<Props>} */ (
    memo(/** @type {ComponentType<object>} */ (Control))
  );
  /** @param {Props} props */
  return function Steady(props) {
    return <Kept {...props} onPress={useLatestCallback(props.onPress)} />;
  };
}
