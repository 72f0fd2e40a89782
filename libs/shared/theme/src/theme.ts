import {
  configureFonts,
  MD3DarkTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';
import { type Density, METRICS, type Metrics } from './metrics';
import { DAY_PALETTE, NIGHT_PALETTE, type Palette } from './palette';
import { createTypography, FONT_FAMILIES, type Typography } from './typography';

/** From this system text size on, rows of controls reflow into more lines. */
const LARGE_TEXT_SCALE = 1.12;

export interface AppTheme extends MD3Theme {
  isNight: boolean;
  hasLargeText: boolean;
  density: Density;
  metrics: Metrics;
  palette: Palette;
  typography: Typography;
}

export function createTheme(
  isNight: boolean,
  density: Density,
  fontScale: number,
): AppTheme {
  const palette = isNight ? NIGHT_PALETTE : DAY_PALETTE;
  const metrics = METRICS[density];
  return {
    // Paper's own components sit on the sheet, which is dark by day too.
    ...MD3DarkTheme,
    fonts: configureFonts({
      config: {
        fontFamily: FONT_FAMILIES.regular,
        fontWeight: '400',
        letterSpacing: 0,
      },
    }),
    colors: {
      ...MD3DarkTheme.colors,
      primary: palette.balloon,
      onPrimary: palette.ink,
      background: palette.panel,
      surface: palette.sheet,
      onSurface: palette.sheetText,
      surfaceVariant: palette.control,
      onSurfaceVariant: palette.sheetTextSecondary,
      outline: palette.sheetOutline,
      outlineVariant: palette.sheetOutline,
      backdrop: palette.scrim,
    },
    isNight,
    hasLargeText: fontScale >= LARGE_TEXT_SCALE,
    density,
    metrics,
    palette,
    typography: createTypography(fontScale, metrics.scale),
  };
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
