import { IN_FLIGHT, type Scenario } from './scenario';

export const MAIN_SCENARIOS: Record<string, Scenario> = {
  main: { ...IN_FLIGHT, clicks: [] },
};
