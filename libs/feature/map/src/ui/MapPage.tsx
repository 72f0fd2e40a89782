import type { TrackMapView } from '@windlayer/platform';
import { EmptyState, Screen, useMeasuredSize } from '@windlayer/ui';
import { selectIsRunning, useAppSelector } from '@windlayer/state';
import { useAppTheme } from '@windlayer/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapController } from '../feature/useMapController';
import { CameraButtons } from './canvas/CameraButtons';
import { CentreMark } from './canvas/CentreMark';
import { MapCanvas } from './canvas/MapCanvas';
import { MapHeader } from './canvas/MapHeader';
import { useStyles } from './MapPage.styles';
import { MapSheet } from './sheet/MapSheet';

interface MapPageProps {
  TrackMapView: TrackMapView | null;
  onBack(): void;
}

export function MapPage({ TrackMapView, onBack }: MapPageProps): ReactElement {
  const styles = useStyles();
  const { isNight } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isRunning = useAppSelector(selectIsRunning);
  const [viewport, handleLayout] = useMeasuredSize();
  const controller = useMapController(viewport);
  const { camera, isAiming } = controller;

  return (
    <Screen>
      <View
        testID="map-viewport"
        style={[styles.viewport, { marginTop: insets.top }]}
        onLayout={handleLayout}
      >
        {camera ? (
          <>
            <MapCanvas
              // The basemap reads its colour scheme only on mounting.
              key={isNight ? 'night' : 'day'}
              TrackMapView={TrackMapView}
              camera={camera}
              viewport={viewport}
              onGestureStart={controller.startManualMode}
              onCameraChange={controller.moveCamera}
              onLongPress={controller.setTarget}
            />
            {isAiming && <CentreMark />}
            <CameraButtons
              zoom={camera.zoom}
              isAutomatic={controller.isAutomatic}
              onRecentre={controller.startAutomaticMode}
              onZoom={controller.changeZoom}
            />
          </>
        ) : (
          <EmptyState
            icon="map-marker-path"
            title="No track yet"
            message={
              isRunning
                ? 'Your position appears here with the first GPS fix.'
                : 'Tap Start on the main screen, and your flight is drawn here.'
            }
          />
        )}
        <MapHeader
          hasMap={camera !== null}
          isAiming={isAiming}
          onBack={onBack}
        />
      </View>
      <MapSheet
        hasMap={camera !== null}
        isAiming={isAiming}
        onTargetPress={controller.pressTargetButton}
      />
    </Screen>
  );
}
