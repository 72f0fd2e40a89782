import type { Scenario } from './scenario';

export const SETTINGS_SCENARIOS: Record<string, Scenario> = {
  'first-launch': {
    settings: { hasCompletedOnboarding: false },
    beforeLaunch: ({ locationSource }) =>
      locationSource.setAccess({ status: 'denied' }),
  },
  settings: { clicks: ['Settings'] },
  'settings-background-allowed': {
    settings: { defaultLowerFt: 10_000, sampleIntervalS: 10 },
    beforeLaunch: ({ locationSource }) =>
      locationSource.setAccess({ hasBackgroundPermission: true }),
    clicks: ['Settings'],
  },
  'settings-location-blocked': {
    beforeLaunch: ({ locationSource }) =>
      locationSource.setAccess({ status: 'blocked' }),
    clicks: ['Settings'],
  },
  'settings-bounds-refused': {
    settings: { defaultLowerFt: 19_950 },
    clicks: ['Settings', 'Edit default bounds'],
    tap: { name: 'Default lower bound', relativeY: 0.15 },
  },
};
