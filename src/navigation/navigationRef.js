/** @import { NavigationContainerRefWithCurrent, ParamListBase } from '@react-navigation/native' */
import { createNavigationContainerRef } from '@react-navigation/native';

/**
 * The signed-in navigator, for code outside any screen, such as a tap on a push notification.
 * @type {NavigationContainerRefWithCurrent<ParamListBase>}
 */
export const navigationRef = createNavigationContainerRef();
