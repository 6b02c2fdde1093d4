/** @import { Language } from '../../../domain/fields.js' */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { askPushPermission, onPushTokenChange, pushPermission, pushToken } from '../../device/push';
import { retrying } from '../http/retrying.js';
import { saveLanguage } from '../session/session';
import { useWorkspace } from '../session/WorkspaceProvider';

export const permissionKey = ['push-permission'];
const ASKED_ROW = 'push-asked';

/** Read again whenever the app comes to the front, since it can be changed in the settings. */
export function usePushPermission() {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: permissionKey,
    queryFn: async () => ({
      permission: await pushPermission(),
      wasAsked: (await AsyncStorage.getItem(ASKED_ROW)) !== null,
    }),
    refetchOnWindowFocus: 'always',
  });

  async function ask() {
    const permission = await askPushPermission();
    queryClient.setQueryData(permissionKey, { permission, wasAsked: true });
    await AsyncStorage.setItem(ASKED_ROW, 'yes');
  }

  return { ...data, ask };
}

/**
 * Gives the server this phone's token, at each start and whenever Firebase changes it.
 * @param {Language} language that of the pushes, for someone who has never chosen one
 */
export function usePushRegistration(language) {
  const { http, store } = useWorkspace();
  const { permission } = usePushPermission();
  useEffect(() => {
    if (permission !== 'granted') return undefined;
    const registration = retrying(async () => {
      await http({ method: 'put', url: '/me/device', data: { pushToken: await pushToken() } });
      if (!store.getState().user.language) await saveLanguage(language);
    });
    registration.run();
    const stopWatching = onPushTokenChange(registration.run);
    return () => {
      stopWatching();
      registration.stop();
    };
  }, [http, store, permission, language]);
}
