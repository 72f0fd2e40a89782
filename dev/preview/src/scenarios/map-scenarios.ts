import { IN_FLIGHT, type Scenario } from './scenario';

export const MAP_SCENARIOS: Record<string, Scenario> = {
  map: { ...IN_FLIGHT, clicks: ['Map'] },
};
