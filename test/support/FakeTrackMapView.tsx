import { Text, View } from 'react-native';

const formatPosition = ({ lat, lon }) => `${lat.toFixed(5)},${lon.toFixed(5)}`;

/** Renders the style name and the coordinates as text. Tests raise its events with `fireEvent`. */
export function FakeTrackMapView({ overlay, camera, mapStyle }) {
  const markers = overlay.markers.map(({ id, position }) => ({
    id,
    vertices: position ? [position] : [],
  }));
  return (
    <View testID="basemap">
      <Text testID="basemap-style">{mapStyle}</Text>
      <Text testID="basemap-centre">{formatPosition(camera.centre)}</Text>
      <Text testID="basemap-zoom">{camera.zoom}</Text>
      {[...overlay.areas, ...overlay.lines, ...markers].map(
        ({ id, vertices }) => (
          <Text key={id} testID={`basemap-${id}`}>
            {vertices.map(formatPosition).join(' ')}
          </Text>
        ),
      )}
    </View>
  );
}
