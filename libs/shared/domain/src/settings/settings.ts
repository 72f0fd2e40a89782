import { z } from 'zod';
import { MAX_ALTITUDE_M, MIN_ALTITUDE_M } from '../capture/fix';
import { FEET_PER_METRE } from '../units/units';
import { areBoundsValid, boundSchema, MAX_BOUND_FT } from './bounds';

export const BAND_SIZES = [1, 50, 100, 200] as const;
export const MIN_SAMPLE_INTERVAL_S = 1;
export const MAX_SAMPLE_INTERVAL_S = 10;

/** Each field falls back to its default by itself. */
const settingsSchema = z.object({
  speedUnit: z.enum(['kmh', 'kn']).catch('kmh'),
  altUnit: z.enum(['ft', 'm']).catch('ft'),
  lowerFt: boundSchema.catch(0),
  upperFt: boundSchema.catch(MAX_BOUND_FT),
  defaultLowerFt: boundSchema.catch(0),
  defaultUpperFt: boundSchema.catch(MAX_BOUND_FT),
  // Band 1 selects any captured altitude, also outside the range of the bounds.
  centreFt: z
    .int()
    .min(Math.floor(MIN_ALTITUDE_M * FEET_PER_METRE))
    .max(Math.ceil(MAX_ALTITUDE_M * FEET_PER_METRE))
    .catch(1000),
  bandSize: z.literal(BAND_SIZES).catch(100),
  backgroundOn: z.boolean().catch(false),
  sampleIntervalS: z
    .int()
    .min(MIN_SAMPLE_INTERVAL_S)
    .max(MAX_SAMPLE_INTERVAL_S)
    .catch(2),
  mapStyle: z.enum(['standard', 'satellite']).catch('standard'),
  theme: z.enum(['system', 'day', 'night']).catch('system'),
  hasCompletedOnboarding: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
export type BandSize = Settings['bandSize'];
export type MapStyle = Settings['mapStyle'];
export type ThemePreference = Settings['theme'];

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Keeps every valid field of `stored` and replaces the others with defaults. */
export function parseSettings(stored: unknown): Settings {
  const settings = settingsSchema.safeParse(stored).data ?? {
    ...DEFAULT_SETTINGS,
  };
  if (settings.defaultLowerFt >= settings.defaultUpperFt) {
    settings.defaultLowerFt = DEFAULT_SETTINGS.defaultLowerFt;
    settings.defaultUpperFt = DEFAULT_SETTINGS.defaultUpperFt;
  }
  if (!areBoundsValid(settings)) {
    settings.lowerFt = settings.defaultLowerFt;
    settings.upperFt = settings.defaultUpperFt;
  }
  return settings;
}

export function hasDefaultBounds(settings: Settings): boolean {
  return (
    settings.lowerFt === settings.defaultLowerFt &&
    settings.upperFt === settings.defaultUpperFt
  );
}
