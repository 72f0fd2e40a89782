import type { MapCamera, Position } from '@windlayer/domain';
import type { TrackMapViewProps } from '@windlayer/platform';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';
import { convertToLatLng, GoogleOverlay } from './GoogleTrackMapView.overlay';

function convertToGoogleCamera({ centre, zoom }: MapCamera): Camera {
  return { center: convertToLatLng(centre), zoom, heading: 0, pitch: 0 };
}

function convertToPosition({
  latitude,
  longitude,
}: Camera['center']): Position {
  return { lat: latitude, lon: longitude };
}

export function GoogleTrackMapView({
  overlay,
  camera,
  padding,
  mapStyle,
  isNight,
  onLoad,
  onGestureStart,
  onCameraChange,
  onLongPress,
}: TrackMapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const reportedCameraRef = useRef<MapCamera>(null);
  const [initialCamera] = useState(() => convertToGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  // A command, because iOS ignores the `camera` prop while the map moves.
  // Android drops the command until the map is ready.
  useEffect(() => {
    if (isReady && camera !== reportedCameraRef.current)
      mapRef.current?.setCamera(convertToGoogleCamera(camera));
  }, [camera, isReady]);

  // The event's region has no zoom, and a negative width at the antimeridian on Android.
  async function reportCamera(): Promise<void> {
    // Android rejects if the view was destroyed meanwhile.
    const googleCamera = await mapRef.current?.getCamera().catch(() => null);
    if (!googleCamera) return;
    reportedCameraRef.current = {
      centre: convertToPosition(googleCamera.center),
      zoom: googleCamera.zoom ?? camera.zoom,
    };
    onCameraChange(reportedCameraRef.current);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      mapType={mapStyle}
      userInterfaceStyle={isNight ? 'dark' : 'light'}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Ready precedes the first tile. Loaded follows the last one.
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => {
        setIsLoaded(true);
        onLoad();
      }}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onGestureStart();
      }}
      onRegionChangeComplete={(_region, { isGesture }) => {
        if (isGesture) void reportCamera();
      }}
      onLongPress={({ nativeEvent }) =>
        onLongPress(convertToPosition(nativeEvent.coordinate))
      }
    >
      <GoogleOverlay overlay={overlay} camera={camera} isLoaded={isLoaded} />
    </MapView>
  );
}
