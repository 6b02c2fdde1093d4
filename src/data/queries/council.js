/** @import { Council } from '../../../domain/accounts/account-schemas.js' */
/** @import { CouncilPatch, RegionChoices } from '../../../domain/accounts/admin-schemas.js' */
/** @import { Language } from '../../../domain/fields.js' */
/** @import { LocalFile } from '../../device/local-file' */
import { useQuery } from '@tanstack/react-query';
import { reportAs } from '../../device/report-error.js';
import { api } from '../http/api';
import { refreshUser } from '../session/session';
import { auditKey } from './audit';
import { financeKey } from './finance';
import { tasksKey } from './tasks';
import { useWrite } from './write';

const councilKey = ['council'];

// The app reads the council's name, logo, clock and currency from the account.
const afterChange = {
  invalidates: [councilKey, auditKey, tasksKey, financeKey],
  onSuccess: () => refreshUser().catch(reportAs('account.refresh')),
};

/** @param {Language} language Of the choices' names. */
export function useCouncilSettings(language) {
  return useQuery({
    queryKey: [...councilKey, language],
    /** @returns {Promise<{ council: Council, choices: RegionChoices }>} */
    async queryFn({ signal }) {
      const [council, choices] = await Promise.all([
        api.get('/council', { signal }),
        api.get('/council/choices', { params: { language }, signal }),
      ]);
      return { council, choices };
    },
  });
}

export function useChangeCouncil() {
  return useWrite(
    /** @type {(patch: CouncilPatch, options: { key: string }) => Promise<Council>} */
    (patch, options) => api.patch('/council', patch, options),
    afterChange,
  );
}

/** Null removes the logo. */
export function useSetLogo() {
  return useWrite(
    /** @type {(file: LocalFile | null, options: { key: string }) => Promise<Council>} */
    (file, options) =>
      file ? api.upload('/council/logo', file, options) : api.delete('/council/logo', options),
    afterChange,
  );
}
