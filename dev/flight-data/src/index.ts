export { parseFlightCsv } from './parse-flight-csv';
export { simulateFlight } from './simulate-flight';
