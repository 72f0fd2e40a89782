import type { AltitudeUnit, SpeedUnit } from '@windlayer/domain';
import { createContext, useContext } from 'react';

export interface Units {
  altUnit: AltitudeUnit;
  speedUnit: SpeedUnit;
  toggleAltitudeUnit(): void;
  toggleSpeedUnit(): void;
}

export const UnitsContext = createContext<Units | null>(null);

export function useUnits(): Units {
  const units = useContext(UnitsContext);
  if (!units) throw new Error('useUnits requires a UnitsContext provider');
  return units;
}
