import { randomUUID } from 'node:crypto';

export const DOOR = { lat: 48.6921, lon: 6.1844 };

/** A position this many metres due north of the door. */
export const metresFromDoor = (metres) => ({
  lat: DOOR.lat + (metres / 6_371_000) * (180 / Math.PI),
  lon: DOOR.lon,
});

export const caseBody = (changes = {}) => ({
  reference: `R-${randomUUID().slice(0, 8)}`,
  court: 'Tribunal judiciaire de Nancy',
  creditorName: 'Banque Exemple',
  debtorName: 'Hélène Lefèvre',
  amountDue: '1250.50',
  address: { text: '1 rue des Essais, 54000 Nancy', ...DOOR, verified: true },
  ...changes,
});

/** Makes cases and tasks through the API. `as(name)` gives a client that has the person's `id`. */
export function recordMakers(as, now = Date.now) {
  const newCase = (changes, by = 'secretary') => as(by).ok.post('/cases', caseBody(changes));

  async function newTask({ assignee = 'agent', by = 'manager', ...changes } = {}) {
    return as(by).ok.post('/tasks', {
      caseId: changes.caseId ?? (await newCase({}, by === 'other' ? by : undefined)).id,
      assigneeId: as(assignee).id,
      type: 'service',
      dueAt: new Date(now() + 3 * 86_400_000).toISOString(),
      requiresLocation: false,
      ...changes,
    });
  }

  /** Takes a task through these statuses, and answers it as it ends. */
  async function advance(task, statuses, by = 'agent') {
    let current = task;
    for (const status of statuses) {
      const note = ['blocked', 'cancelled'].includes(status) ? 'The gate is locked.' : undefined;
      current = await as(by).ok.patch(`/tasks/${task.id}`, {
        version: current.version,
        status,
        note,
      });
    }
    return current;
  }

  return { newCase, newTask, advance };
}
