export { captureFix, INITIAL_CAPTURE_STATE } from './capture-state';
export { computeLayersFromAllBins } from './compute-layers-from-all-bins';
export { parseFlightCsv } from './parse-flight-csv';
export { simulateApproach } from './simulate-approach';
export { simulateFlight } from './simulate-flight';
