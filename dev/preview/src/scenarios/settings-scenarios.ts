import { IN_FLIGHT, type Scenario } from './scenario';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  settings: { ...IN_FLIGHT, clicks: ['Settings'] },
};
