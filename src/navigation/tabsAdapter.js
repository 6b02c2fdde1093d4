// material-bottom-tabs is written for React Navigation 6. For that package alone,
// module-swaps.cjs resolves '@react-navigation/native' to this file.
/** @import { ReactNode } from 'react' */
/** @import { TextProps } from 'react-native' */
import {
  Link as NavigationLink,
  useLinkBuilder as useLinkBuilders,
} from '@react-navigation/native';

export {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
  useTheme,
} from '@react-navigation/native';

export const useLinkBuilder = () => useLinkBuilders().buildHref;

export const CommonActions = {
  /** @param {{ name: string, merge?: boolean }} payload */
  navigate: (payload) => ({ type: 'NAVIGATE', payload }),
};

/**
 * The tab's own `onPress` navigates, so the link needs no action.
 * @param {Omit<TextProps, 'onPress'> & { to: string, children: ReactNode }} props
 */
export function Link({ to, accessibilityState, style, ...props }) {
  return (
    <NavigationLink
      href={to}
      action={{ type: 'NOOP' }}
      {...props}
      // Shares the bar evenly, however narrow it is.
      style={[style, { minWidth: 0 }]}
      role="tab"
      aria-selected={accessibilityState?.selected}
    />
  );
}
