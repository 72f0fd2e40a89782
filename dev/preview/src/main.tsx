import { App, getRuntime } from '@windlayer/app-shell';
import { SETTINGS_KEY } from '@windlayer/data-access';
import type { Fix } from '@windlayer/domain';
import { parseFlightCsv, simulateFlight } from '@windlayer/flight-data';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { cancelDraggedClicks } from './cancel-dragged-clicks';
import { clickControl, tapControl } from './click-control';
import { FlightPlayer } from './flight-player';
import {
  deletePhoneSnapshot,
  restorePhoneSnapshot,
  savePhoneSnapshot,
} from './phone-snapshot';
import { PlaybackControls } from './PlaybackControls';
import {
  createPreviewServices,
  type PreviewServices,
} from './preview-services';
import { SCENARIOS } from './scenarios';

const SNAPSHOT_INTERVAL_MS = 500;
/** 06:50 local time on a summer morning. */
const SCENARIO_START_TIME = new Date(2026, 5, 14, 6, 50).getTime();

const parameters = new URLSearchParams(location.search);
const phoneRoot = createRoot(document.getElementById('phone')!);
const controlsRoot = createRoot(document.getElementById('controls')!);

function loadFixes(): Fix[] {
  const csv: string | null = import.meta.env.FLIGHT_CSV;
  return csv === null
    ? simulateFlight({ startTime: SCENARIO_START_TIME })
    : parseFlightCsv(csv);
}

/** A browser has no system text size, so `?fontScale=1.3` stands in for it. */
function applyFontScale(): void {
  const fontScale = new URLSearchParams(location.search).get('fontScale');
  Dimensions.get('window').fontScale = Number(fontScale ?? 1);
}

/** A phone that keeps its data across reloads. */
async function openPersistentPhone(): Promise<void> {
  const services = await createPreviewServices(Date.now());
  await restorePhoneSnapshot(services);
  const player = new FlightPlayer(
    loadFixes(),
    services,
    (await getRuntime(services)).store,
  );
  const snapshotTimer = setInterval(
    () => savePhoneSnapshot(services),
    SNAPSHOT_INTERVAL_MS,
  );
  phoneRoot.render(<App services={services} />);
  renderControls(services, player, null, () => clearInterval(snapshotTimer));
}

/** A phone in a named state, paused and stored nowhere. */
async function openScenario(name: string): Promise<void> {
  const scenario = SCENARIOS[name];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${name}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  const services = await createPreviewServices(SCENARIO_START_TIME);
  const units =
    parameters.get('units') === 'm-kn' ? { altUnit: 'm', speedUnit: 'kn' } : {};
  const settings = {
    hasCompletedOnboarding: true,
    ...scenario.settings,
    ...units,
  };
  await services.settingsStorage.setItem(
    SETTINGS_KEY,
    JSON.stringify(settings),
  );
  await scenario.beforeLaunch?.(services);

  const runtime = await getRuntime(services).catch(() => null);
  if (runtime) {
    const player = new FlightPlayer(loadFixes(), services, runtime.store);
    await scenario.afterLaunch?.({ services, runtime, player });
    renderControls(services, player, name);
  }
  phoneRoot.render(<App services={services} />);
  for (const controlName of scenario.clicks ?? [])
    await clickControl(controlName);
  if (scenario.tap) await tapControl(scenario.tap.name, scenario.tap.relativeY);
}

function renderControls(
  services: PreviewServices,
  player: FlightPlayer,
  scenarioName: string | null,
  stopSnapshots?: () => void,
): void {
  async function reinstallApp(): Promise<void> {
    stopSnapshots?.();
    await deletePhoneSnapshot();
    location.assign(location.pathname);
  }
  controlsRoot.render(
    <PlaybackControls
      player={player}
      services={services}
      scenarioName={scenarioName}
      onReset={reinstallApp}
    />,
  );
}

cancelDraggedClicks(document.body);
applyFontScale();
Dimensions.addEventListener('change', applyFontScale);

const scenarioName = parameters.get('scenario');
(scenarioName ? openScenario(scenarioName) : openPersistentPhone()).then(
  () => (document.body.dataset.status = 'ready'),
  (error: Error) => {
    document.body.dataset.status = error.message;
    controlsRoot.render(<p role="alert">{error.message}</p>);
    throw error;
  },
);
