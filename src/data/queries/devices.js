/** @import { CouncilDevice, Device } from '../../../domain/accounts/privacy-schemas.js' */
import { useQuery } from '@tanstack/react-query';
import { api } from '../http/api';
import { auditKey } from './audit';
import { usersKey } from './people';
import { usePagedQuery } from './queries';
import { useWrite } from './write';

export const devicesKey = ['devices'];

export function useDevices() {
  return useQuery({
    queryKey: devicesKey,
    /** @returns {Promise<Device[]>} */
    queryFn: async ({ signal }) => (await api.get('/me/devices', { signal })).items,
    staleTime: 0,
  });
}

/** @type {() => ReturnType<typeof usePagedQuery<CouncilDevice>>} */
export const useCouncilDevices = () =>
  usePagedQuery({ queryKey: [...usersKey, 'devices'], path: '/devices' });

/** @param {string} id */
export function useSignOutDevice(id) {
  return useWrite((_, options) => api.delete(`/me/devices/${id}`, options), {
    invalidates: [devicesKey, auditKey],
  });
}
