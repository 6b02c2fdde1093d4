import { useWorkspace } from '../session/WorkspaceProvider';
import { useWrite } from '../queries/write';

// Field work goes through the outbox, online or not. These mutations succeed once the change is on
// disk, and fail only with a rule's refusal or `storage_full`. Pass the task as useTask gave it.

export function useChangeStatus() {
  return useWrite(useWorkspace().record.changeStatus);
}

export function useAddNote() {
  return useWrite(useWorkspace().record.addNote);
}

/** Resolves to the verdict that the server will reach: `{passed, distanceM, failure}`. */
export function useCheckIn() {
  return useWrite(useWorkspace().record.checkIn);
}

export function useRecordVisit() {
  return useWrite(useWorkspace().record.recordVisit);
}
