import { act, render, screen } from '@testing-library/react-native';
import MapView, { Marker, Polygon, Polyline } from 'react-native-maps';
import { GoogleTrackMapView } from './GoogleTrackMapView';

// The library needs its native module at import.
jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual('react');
  class FakeMapView extends Component {
    setCamera = jest.fn();
    getCamera = async () => ({
      center: { latitude: 48, longitude: 16 },
      zoom: 11,
    });
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: FakeMapView,
    Marker: 'Marker',
    Polygon: 'Polygon',
    Polyline: 'Polyline',
  };
});

const createVertices = (lat) => [0, 1, 2].map((lon) => ({ lat, lon }));
const createOverlay = (vertices) => ({
  areas: [{ id: 'area', vertices, color: 'blue' }],
  lines: [{ id: 'line', vertices, color: 'red', width: 3, dashLength: 7 }],
  markers: [{ id: 'marker', position: vertices[0] ?? null, icon: null }],
});

function renderMap() {
  const props = {
    overlay: createOverlay(createVertices(47)),
    camera: { centre: { lat: 0, lon: 15 }, zoom: 13 },
    padding: { top: 47, bottom: 28 },
    mapStyle: 'standard',
    isNight: false,
    onLoad: jest.fn(),
    onGestureStart: jest.fn(),
    onCameraChange: jest.fn(),
    onLongPress: jest.fn(),
  };
  render(<GoogleTrackMapView {...props} />);
  const map = screen.UNSAFE_getByType(MapView);
  return {
    ...props,
    setCamera: map.instance.setCamera,
    emit: (handlerName, ...args) =>
      act(async () => map.props[handlerName](...args)),
    update: (changes) =>
      screen.rerender(<GoogleTrackMapView {...props} {...changes} />),
  };
}

const getProps = (type) => screen.UNSAFE_getByType(type).props;

it('reports a load when the tiles are drawn, not when the map is ready', async () => {
  const { emit, onLoad } = renderMap();
  await emit('onMapReady');
  expect(onLoad).not.toHaveBeenCalled();
  await emit('onMapLoaded');
  expect(onLoad).toHaveBeenCalled();
});

it('applies a camera that changed before the map was ready', async () => {
  const { emit, update, setCamera } = renderMap();
  update({ camera: { centre: { lat: 1, lon: 2 }, zoom: 3 } });
  await emit('onMapReady');
  expect(setCamera.mock.calls).toEqual([
    [{ center: { latitude: 1, longitude: 2 }, zoom: 3, heading: 0, pitch: 0 }],
  ]);
});

it('does not report its own camera move as a gesture', async () => {
  const { emit, onGestureStart, onCameraChange } = renderMap();
  await emit('onRegionChangeStart', {}, { isGesture: false });
  await emit('onRegionChangeComplete', {}, { isGesture: false });
  expect(onGestureStart).not.toHaveBeenCalled();
  expect(onCameraChange).not.toHaveBeenCalled();
});

it('reports a gesture and the camera at its end', async () => {
  const { emit, onGestureStart, onCameraChange } = renderMap();
  await emit('onRegionChangeStart', {}, { isGesture: true });
  await emit('onRegionChangeComplete', {}, { isGesture: true });
  expect(onGestureStart).toHaveBeenCalledTimes(1);
  expect(onCameraChange).toHaveBeenCalledWith({
    centre: { lat: 48, lon: 16 },
    zoom: 11,
  });
});

it('does not send a reported camera back to the map', async () => {
  const { emit, update, setCamera, onCameraChange } = renderMap();
  await emit('onMapReady');
  await emit('onRegionChangeComplete', {}, { isGesture: true });
  setCamera.mockClear();
  update({ camera: onCameraChange.mock.calls[0][0] });
  expect(setCamera).not.toHaveBeenCalled();
});

it('reports the position of a long press', async () => {
  const { emit, onLongPress } = renderMap();
  await emit('onLongPress', {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });
  expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

it('changes the vertex count of a polygon with every move', () => {
  const { update } = renderMap();
  const vertexCounts = [48, 49, 50].map((lat) => {
    update({ overlay: createOverlay(createVertices(lat)) });
    return getProps(Polygon).coordinates.length;
  });
  expect(vertexCounts).toEqual([4, 3, 4]);
});

it('collapses a hidden line to one point and makes a hidden marker transparent', () => {
  renderMap().update({ overlay: createOverlay([]) });
  expect(new Set(getProps(Polyline).coordinates).size).toBe(1);
  expect(getProps(Marker).opacity).toBe(0);
});

it('measures dashes in metres on iOS', () => {
  renderMap();
  // At zoom 13 on the equator, a point is 19.1 m.
  expect(getProps(Polyline).lineDashPattern[0]).toBeCloseTo(7 * 19.1, 0);
});
