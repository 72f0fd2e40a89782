import {
  type FlightRepository,
  openFlightDatabase,
  SettingsRepository,
} from '@windlayer/data-access';
import { DEFAULT_SETTINGS, recoverSession } from '@windlayer/domain';
import type { Clock, DeviceServices } from '@windlayer/platform';
import { flightRestored } from '../store/flight-actions';
import { polylineLoaded } from '../store/flight-slice';
import { noticeRaised } from '../store/notices-slice';
import { type AppStore, createAppStore } from '../store/store';
import { AccessController } from './access-controller';
import { CaptureController } from './capture-controller';
import { connectDeviceEvents } from './device-events';
import { ExportController } from './export-controller';
import { FlightWriter } from './flight-writer';
import { persistSettings } from './settings-persistence';
import { maintainInvariants } from './state-invariants';

/** The app without its screens. It lives as long as the process. */
export interface Runtime {
  store: AppStore;
  clock: Clock;
  access: AccessController;
  capture: CaptureController;
  exporter: ExportController;
  /** Reads a restored flight's polyline into the store, once. */
  loadPolyline(): void;
}

function loadPolyline(store: AppStore, repository: FlightRepository): void {
  const { polyline, summary } = store.getState().flight;
  if (polyline || !summary) return;
  try {
    store.dispatch(polylineLoaded(repository.readPolyline(summary.pointCount)));
  } catch {
    store.dispatch(noticeRaised({ kind: 'trackReadFailed' }));
  }
}

/** Rejects only if the database is temporarily inaccessible; nothing is left running then. */
export async function launchRuntime(
  services: DeviceServices,
): Promise<Runtime> {
  const { clock } = services;
  const settingsRepository = new SettingsRepository(services.settingsStorage);
  const [settings, { repository, flight, problem }] = await Promise.all([
    settingsRepository.loadSettings().catch(() => null),
    openFlightDatabase(services.sqlDriver, clock.now()),
  ]);

  const store = createAppStore(settings ?? DEFAULT_SETTINGS);
  const writer = new FlightWriter(store, repository);
  const access = new AccessController(store, services);
  const capture = new CaptureController(store, writer, clock);
  if (!settings) store.dispatch(noticeRaised({ kind: 'settingsReadFailed' }));
  if (problem) store.dispatch(noticeRaised({ kind: problem }));

  persistSettings(store, settingsRepository);
  maintainInvariants(store);
  await access.refreshAccess();
  connectDeviceEvents(store, services, { access, capture, writer });

  const now = clock.now();
  const session = recoverSession(
    flight.session,
    flight.summary?.lastTime ?? null,
    now,
  );
  if (session !== flight.session)
    writer.runWrite(() => repository.saveSession(session));
  store.dispatch(flightRestored({ ...flight, session, now }));

  return {
    store,
    clock,
    access,
    capture,
    exporter: new ExportController(store, repository, services.fileExporter),
    loadPolyline: () => loadPolyline(store, repository),
  };
}
