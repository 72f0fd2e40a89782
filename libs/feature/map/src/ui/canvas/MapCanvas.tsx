import type { TrackMapView } from '@windlayer/platform';
import { useAppSelector } from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import type { Size } from '@windlayer/ui';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectMapStyle } from '../../feature/map-selectors';
import { useMapGeometry } from '../../feature/useMapGeometry';
import type { MapGestureProps } from '../../feature/useMapGestures';
import { SvgTrackView } from '../svg/SvgTrackView';
import { BasemapNote } from './BasemapNote';
import { createOverlay } from './create-overlay';
import { useStyles } from './MapCanvas.styles';

interface MapCanvasProps extends MapGestureProps {
  TrackMapView: TrackMapView | null;
  viewport: Size;
}

/** The SVG view covers the basemap until that has loaded, so the track always draws. */
export function MapCanvas({
  TrackMapView,
  viewport,
  ...gestureProps
}: MapCanvasProps): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const mapStyle = useAppSelector(selectMapStyle);
  const [hasBasemap, setHasBasemap] = useState(false);
  const geometry = useMapGeometry(gestureProps.camera, viewport);
  const overlay = createOverlay(
    geometry,
    theme,
    hasBasemap && mapStyle === 'satellite',
  );
  // The map continues under the status bar and the sheet's round corners.
  const padding = {
    top: useSafeAreaInsets().top,
    bottom: theme.metrics.sheetRadius,
  };

  return (
    <>
      <View
        style={[styles.canvas, { top: -padding.top, bottom: -padding.bottom }]}
      >
        {TrackMapView && (
          <View aria-hidden={!hasBasemap} style={StyleSheet.absoluteFill}>
            <TrackMapView
              {...gestureProps}
              overlay={overlay}
              padding={padding}
              mapStyle={mapStyle}
              isNight={theme.isNight}
              onLoad={() => setHasBasemap(true)}
            />
          </View>
        )}
        {!hasBasemap && (
          <SvgTrackView
            {...gestureProps}
            overlay={overlay}
            paddingTop={padding.top}
            viewport={viewport}
            ringCentre={geometry.balloon ?? geometry.lastKnownPosition}
          />
        )}
      </View>
      {!hasBasemap && <BasemapNote mapStyle={mapStyle} />}
    </>
  );
}
