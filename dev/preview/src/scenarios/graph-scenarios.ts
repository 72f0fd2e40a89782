import { IN_FLIGHT, type Scenario } from './scenario';

export const GRAPH_SCENARIOS: Record<string, Scenario> = {
  graph: { ...IN_FLIGHT, clicks: ['Graph'] },
};
