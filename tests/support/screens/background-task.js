// After BackgroundTaskScheduler.kt, TaskService.java and EXTaskService.m. Import it before the app.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { standInFor } from './native-modules';

const EVENT_NAME = 'TaskManager.executeTask';
const tasks = new Map();
const running = new Map();

const taskManager = standInFor('ExpoTaskManager', {
  EVENT_NAME,
  isTaskRegisteredAsync: async (name) => tasks.has(name),
  unregisterTaskAsync: async (name) => void tasks.delete(name),
  async notifyTaskFinishedAsync(name, { eventId, result }) {
    // iOS finds the waiting request by the registered task.
    if (Platform.OS === 'ios' && !tasks.has(name)) console.error('iOS never hears of this end.');
    running.get(eventId)(result);
  },
});

// `onTasksExpired` is never emitted: the Swift module drops the warning, which lacks a `url`.
standInFor('ExpoBackgroundTask', {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name, options) => void tasks.set(name, options),
  unregisterTaskAsync: async (name) => void tasks.delete(name),
});

beforeEach(() => tasks.clear());

export const system = {
  tasks,
  /** Runs what is registered, as the system does at a time of its choosing, and waits for the end. */
  wake: () =>
    Promise.all(
      [...tasks.keys()].map((taskName) => {
        const eventId = randomUUID();
        const end = new Promise((resolve) => running.set(eventId, resolve));
        taskManager.emit(EVENT_NAME, {
          data: {},
          error: null,
          executionInfo: { eventId, taskName },
        });
        return end;
      }),
    ),
};
