import { SETTINGS_KEY } from '@windlayer/data-access';
import type { LocationAccess } from '@windlayer/platform';
import { del, get, set } from 'idb-keyval';
import type { PreviewServices } from './preview-services';

const SNAPSHOT_KEY = 'phone';

/** What a phone keeps when the app's process ends. It survives a reload in IndexedDB. */
interface PhoneSnapshot {
  time: number;
  access: LocationAccess;
  settingsJson: string | null;
  databaseFiles: Map<string, Uint8Array>;
}

export async function savePhoneSnapshot(
  services: PreviewServices,
): Promise<void> {
  const snapshot: PhoneSnapshot = {
    time: services.clock.now(),
    access: await services.locationSource.getAccess(),
    settingsJson: await services.settingsStorage.getItem(SETTINGS_KEY),
    databaseFiles: services.sqlDriver.exportFiles(),
  };
  await set(SNAPSHOT_KEY, snapshot);
}

/** Without a snapshot the phone is new and has not been asked for location yet. */
export async function restorePhoneSnapshot(
  services: PreviewServices,
): Promise<void> {
  const snapshot = await get<PhoneSnapshot>(SNAPSHOT_KEY);
  services.locationSource.setAccess(snapshot?.access ?? { status: 'denied' });
  if (!snapshot) return;
  services.clock.setTime(Math.max(snapshot.time, services.clock.now()));
  if (snapshot.settingsJson)
    await services.settingsStorage.setItem(SETTINGS_KEY, snapshot.settingsJson);
  for (const [fileName, bytes] of snapshot.databaseFiles)
    services.sqlDriver.importFile(fileName, bytes);
}

export function deletePhoneSnapshot(): Promise<void> {
  return del(SNAPSHOT_KEY);
}
