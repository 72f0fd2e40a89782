export { App } from './App';
export { getRuntime } from './get-runtime';
