import { App } from '@windlayer/app-shell';
import type { ReactElement } from 'react';
import { type BuildSettings, getPlatformServices } from './platform-services';

/** MainActivity.kt and SceneDelegate.swift pass `buildSettings` as initial props. */
export function Root(buildSettings: BuildSettings): ReactElement {
  return <App services={getPlatformServices(buildSettings)} />;
}
