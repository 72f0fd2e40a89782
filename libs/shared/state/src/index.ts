export * from './react/hooks';
export * from './react/useReadingAge';
export * from './react/VisibilityGate';
export * from './runtime/launch-runtime';
export * from './selectors/basic-selectors';
export * from './selectors/create-app-selector';
export * from './selectors/steering-selectors';
export { landingDismissed } from './store/live-slice';
export { type Notice, noticeDismissed } from './store/notices-slice';
export { queryAnswered, type QuerySnapshot } from './store/query-slice';
export {
  altitudeUnitToggled,
  boundsChanged,
  boundsReset,
  defaultBoundsChanged,
  settingsChanged,
  speedUnitToggled,
} from './store/settings-slice';
export type { AppState, AppStore } from './store/store';
