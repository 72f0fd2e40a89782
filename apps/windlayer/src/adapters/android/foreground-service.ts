import BackgroundService from 'react-native-background-actions';

export interface ForegroundService {
  /** The last call wins. Enable the service only while the app is visible. */
  setEnabled(isEnabled: boolean): void;
}

const SERVICE_OPTIONS: Parameters<typeof BackgroundService.start>[1] = {
  taskName: 'WindCapture',
  taskTitle: 'Capturing wind',
  taskDesc: 'Windlayer keeps recording your flight with the screen off.',
  taskIcon: { name: 'ic_notification', type: 'drawable' },
  color: '#FF9F1C',
  foregroundServiceType: ['location'],
};

/** The task never begins if Android refuses to promote the service. */
const TASK_START_TIMEOUT_MS = 10_000;

/** Resolves once the task has begun. Stopping the service before then crashes the app. */
function startService(): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, TASK_START_TIMEOUT_MS);
    const runUntilStopped = (): Promise<void> => {
      clearTimeout(timeoutId);
      resolve();
      return new Promise(() => {});
    };
    BackgroundService.start(runUntilStopped, SERVICE_OPTIONS).catch(reject);
  });
}

/** Keeps the process and the GPS at full rate while the screen is off. */
export function createForegroundService(): ForegroundService {
  let shouldRun = false;
  let isRunning = false;
  let pendingUpdate = Promise.resolve();

  async function updateService(): Promise<void> {
    if (shouldRun && !isRunning) {
      await startService();
      isRunning = true;
    } else if (!shouldRun && isRunning) {
      await BackgroundService.stop();
      isRunning = false;
    }
  }

  return {
    setEnabled(isEnabled) {
      shouldRun = isEnabled;
      pendingUpdate = pendingUpdate.then(updateService).catch(console.warn);
    },
  };
}
