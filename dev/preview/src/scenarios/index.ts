import { FAILURE_SCENARIOS } from './failure-scenarios';
import { GRAPH_SCENARIOS } from './graph-scenarios';
import { MAIN_SCENARIOS } from './main-scenarios';
import { MAP_SCENARIOS } from './map-scenarios';
import type { Scenario } from './scenario';
import { SETTINGS_SCENARIOS } from './settings-scenarios';

export const SCENARIOS: Record<string, Scenario> = {
  ...MAIN_SCENARIOS,
  ...GRAPH_SCENARIOS,
  ...MAP_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...FAILURE_SCENARIOS,
};
