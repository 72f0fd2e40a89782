import type { DeviceServices, SqlDriver } from '@windlayer/platform';
import { ManualAppLifecycle } from './manual-app-lifecycle';
import { ManualClock } from './manual-clock';
import { MemoryFileExporter } from './memory-file-exporter';
import { MemorySettingsStorage } from './memory-settings-storage';
import { RecordingWakeLock } from './recording-wake-lock';
import { ScriptedLocationSource } from './scripted-location-source';

export interface StandInServices<
  Driver extends SqlDriver = SqlDriver,
> extends DeviceServices {
  appLifecycle: ManualAppLifecycle;
  clock: ManualClock;
  fileExporter: MemoryFileExporter;
  locationSource: ScriptedLocationSource;
  screenWakeLock: RecordingWakeLock;
  settingsStorage: MemorySettingsStorage;
  sqlDriver: Driver;
}

/** A phone in the foreground, with foreground location permission granted. */
export function createStandInServices<Driver extends SqlDriver>(
  sqlDriver: Driver,
  time: number,
): StandInServices<Driver> {
  return {
    appLifecycle: new ManualAppLifecycle(),
    clock: new ManualClock(time),
    fileExporter: new MemoryFileExporter(),
    locationSource: new ScriptedLocationSource(),
    screenWakeLock: new RecordingWakeLock(),
    settingsStorage: new MemorySettingsStorage(),
    sqlDriver,
  };
}

/** The same phone after its process died: storage, time and permissions remain. */
export async function createRelaunchedServices<Driver extends SqlDriver>(
  previous: StandInServices<Driver>,
): Promise<StandInServices<Driver>> {
  return {
    ...createStandInServices(previous.sqlDriver, previous.clock.now()),
    locationSource: new ScriptedLocationSource(
      await previous.locationSource.getAccess(),
    ),
    settingsStorage: previous.settingsStorage,
  };
}
