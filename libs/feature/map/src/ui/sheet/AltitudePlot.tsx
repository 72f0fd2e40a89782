import { formatInteger, type TrackPoint } from '@windlayer/domain';
import { useAppTheme } from '@windlayer/theme';
import { AppText, UnitToggle, useUnits, useMeasuredSize } from '@windlayer/ui';
import { format } from 'date-fns/format';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { getAltitudeProfile } from '../../feature/altitude-profile';
import { useStyles } from './AltitudePlot.styles';

interface AltitudePlotProps {
  track: readonly TrackPoint[];
  offsetsMs: readonly number[];
}

export function AltitudePlot({
  track,
  offsetsMs,
}: AltitudePlotProps): ReactElement {
  const styles = useStyles();
  const { palette, typography } = useAppTheme();
  const { altUnit } = useUnits();
  const [{ width, height }, handleLayout] = useMeasuredSize();
  // The plot's edges line up with the middle of their labels.
  const inset = typography.unit.lineHeight / 2;
  const plotHeight = height - 2 * inset;
  const { linePath, areaPath, axisRange } = useMemo(
    () =>
      getAltitudeProfile(track, offsetsMs, altUnit, {
        width,
        height: plotHeight,
      }),
    [track, offsetsMs, altUnit, width, plotHeight],
  );
  const [bottomLabel, topLabel] = axisRange.map(
    (altitude) => `${formatInteger(altitude)} ${altUnit}`,
  );

  return (
    <UnitToggle
      quantity="altitude"
      label={`Altitude over time, between ${bottomLabel} and ${topLabel}`}
      variant="unit"
      style={styles.figure}
    >
      <View style={styles.axis}>
        <AppText variant="unit">{topLabel}</AppText>
        <AppText variant="unit">{bottomLabel}</AppText>
      </View>
      <View style={styles.plot}>
        <View style={styles.plot} onLayout={handleLayout}>
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <G transform={[{ translateY: inset }]}>
              <Path d={areaPath} fill={palette.control} />
              <Path
                d={`M0 0H${width}M0 ${plotHeight}H${width}`}
                stroke={palette.sheetOutline}
              />
              <Path
                d={linePath}
                fill="none"
                stroke={palette.balloon}
                strokeWidth={2}
                strokeLinejoin="round"
              />
            </G>
          </Svg>
        </View>
        <View style={styles.timeAxis}>
          <AppText variant="unit">{format(track[0]!.time, 'HH:mm')}</AppText>
          <AppText variant="unit">
            {format(track.at(-1)!.time, 'HH:mm')}
          </AppText>
        </View>
      </View>
    </UnitToggle>
  );
}
