/** @import { TaskFilter } from '../../../domain/tasks/task-inputs.js' */
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import { taskFilter } from '../../../domain/tasks/task-inputs.js';
import { useCan } from '../../data/session/actor';

const { scope: _scope, ...criteria } = taskFilter.shape;

/** @typedef {(changes: Partial<TaskFilter>) => void} ChangeFilter */

/** The filter lives in the address, so that a link, a reload and Home's counts all open it. */
export function useTaskFilter() {
  const navigation = useNavigation();
  /** @type {Record<string, unknown>} */
  const params = { ...useRoute().params };
  const seesOffice = useCan('task.view_all');
  // What a mistyped address gets wrong is left out; the rest still applies.
  const given = /** @type {Omit<TaskFilter, 'scope'>} */ (
    mapValues(criteria, (schema, name) => schema.safeParse(params[name]).data)
  );
  const scope = seesOffice && params.scope !== 'mine' ? 'office' : 'mine';

  /** @type {ChangeFilter} */
  const change = (changes) => navigation.dispatch(CommonActions.setParams(changes));

  return {
    // The search box keeps a trailing space while the next word is being typed.
    filter: /** @type {TaskFilter} */ ({ ...given, scope, q: given.q && params.q }),
    isNarrowed: Object.values(given).some(Boolean),
    change,
    clear: () => change(mapValues(criteria, () => undefined)),
  };
}
