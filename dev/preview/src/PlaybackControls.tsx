import type { LocationStatus } from '@windlayer/platform';
import { type ReactElement, useEffect, useState } from 'react';
import type { FlightPlayer } from './flight-player';
import type { PreviewServices } from './preview-services';
import { SCENARIOS } from './scenarios';

const TICK_INTERVAL_MS = 100;
const PLAYBACK_RATES = [0, 1, 10, 60, 300];
const LOCATION_STATUSES: LocationStatus[] = [
  'granted',
  'denied',
  'blocked',
  'approximate',
  'servicesOff',
];

interface PlaybackControlsProps {
  player: FlightPlayer;
  services: PreviewServices;
  scenarioName: string | null;
  onReset(): void;
}

export function PlaybackControls({
  player,
  services,
  scenarioName,
  onReset,
}: PlaybackControlsProps): ReactElement {
  const [rate, setRate] = useState(scenarioName ? 0 : 1);
  useEffect(() => {
    if (rate === 0) return;
    const timer = setInterval(
      () => player.advanceBy(TICK_INTERVAL_MS * rate),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [player, rate]);

  return (
    <>
      <h1>Preview controls</h1>
      <p>The flight begins when you tap Start.</p>
      <label>
        Playback{' '}
        <select
          value={rate}
          onChange={({ target }) => setRate(Number(target.value))}
        >
          {PLAYBACK_RATES.map((option) => (
            <option key={option} value={option}>
              {option === 0 ? 'paused' : `${option}×`}
            </option>
          ))}
        </select>
      </label>
      <label>
        Scenario{' '}
        <select
          value={scenarioName ?? ''}
          onChange={({ target }) =>
            location.assign(target.value ? `?scenario=${target.value}` : '?')
          }
        >
          <option value="">none</option>
          {Object.keys(SCENARIOS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      <label>
        Set location access{' '}
        <select
          value=""
          onChange={({ target }) =>
            services.locationSource.setAccess({
              status: target.value as LocationStatus,
            })
          }
        >
          <option value="" />
          {LOCATION_STATUSES.map((status) => (
            <option key={status}>{status}</option>
          ))}
        </select>
      </label>
      <label>
        <input
          type="checkbox"
          onChange={({ target }) => player.setSignal(!target.checked)}
        />{' '}
        No fixes
      </label>
      <label>
        <input
          type="checkbox"
          onChange={({ target }) =>
            services.appLifecycle.setState(
              target.checked ? 'background' : 'active',
            )
          }
        />{' '}
        App in background
      </label>
      <label>
        <input
          type="checkbox"
          onChange={({ target }) =>
            services.sqlDriver.setDiskFull(target.checked)
          }
        />{' '}
        Disk full
      </label>
      <button onClick={onReset}>Reinstall the app</button>
    </>
  );
}
