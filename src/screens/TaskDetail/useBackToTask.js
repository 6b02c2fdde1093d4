import { StackActions, useNavigation } from '@react-navigation/native';

/**
 * Goes back a step. After a reload or a link only the tabs lie below, so the task is opened instead.
 * @param {string} id
 */
export function useBackToTask(id) {
  const navigation = useNavigation();
  return () => {
    const below = navigation.getState()?.routes.at(-2);
    if (below?.name === 'Tabs') navigation.dispatch(StackActions.replace('TaskDetail', { id }));
    else navigation.goBack();
  };
}
