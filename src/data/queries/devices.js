/** @import { Device } from '../../../domain/accounts/privacy-schemas.js' */
import { useQuery } from '@tanstack/react-query';
import { api } from '../http/api';
import { useWrite } from './write';

export function useDevices() {
  return useQuery({
    queryKey: ['devices'],
    /** @returns {Promise<Device[]>} */
    queryFn: async ({ signal }) => (await api.get('/me/devices', { signal })).items,
    staleTime: 0,
  });
}

/** @param {string} id */
export function useSignOutDevice(id) {
  return useWrite((_, options) => api.delete(`/me/devices/${id}`, options), {
    invalidates: [['devices'], ['audit']],
  });
}
