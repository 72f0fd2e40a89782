import { screen } from '@testing-library/react-native';
import { getBearingDeg, getDistanceM } from '@windlayer/domain';
import { FakeTrackMapView } from '../support/FakeTrackMapView';
import {
  emitBasemapEvent,
  getBasemapPositions,
  getBasemapValue,
  openMap,
  panBasemap,
  renderMapInFlight,
  WITH_BASEMAP,
} from '../support/map-page';
import {
  createClimb,
  createPhone,
  MINUTE_MS,
  seedFlight,
} from '../support/phone';
import {
  dragGesture,
  pressControl,
  relaunchApp,
  renderApp,
  runAndSettle,
} from '../support/render-app';

const EAST = { altitudeFt: 1000, headingDeg: 90, speedMps: 5 };
const querySvgView = () =>
  screen.queryByRole('img', { name: 'Track with range rings' });

describe('before a flight', () => {
  it('says "No track yet"', async () => {
    await renderApp(await createPhone());
    await openMap();
    expect(screen.getByText('No track yet')).toBeOnTheScreen();
  });

  it('shows the position of a balloon that has not moved yet', async () => {
    await renderMapInFlight([{ ...EAST, speedMps: 0 }]);
    expect(getBasemapValue('balloon')).toBe('47.10000,15.20000');
    expect(screen.getByText('No track yet')).toBeOnTheScreen();
  });

  it('returns to Main with the back button', async () => {
    await renderApp(await createPhone());
    await openMap();
    await pressControl('Back to Main');
    expect(screen.queryByText('No track yet')).toBeNull();
  });
});

describe('while hidden', () => {
  it('is not mounted before its first visit', async () => {
    const phone = await createPhone();
    await seedFlight(phone, createClimb(3));
    const TrackMapView = jest.fn(FakeTrackMapView);
    await renderApp(phone, { TrackMapView });
    expect(TrackMapView).not.toHaveBeenCalled();
    await openMap();
    expect(TrackMapView).toHaveBeenCalled();
  });

  it('does not render for a fix', async () => {
    const TrackMapView = jest.fn(FakeTrackMapView);
    const { playLegs } = await renderMapInFlight([EAST], { TrackMapView });
    await pressControl('Back to Main');
    TrackMapView.mockClear();
    await playLegs(EAST);
    expect(TrackMapView).not.toHaveBeenCalled();
  });
});

describe('the track', () => {
  it('grows with each fix', async () => {
    const { playLegs } = await renderMapInFlight([EAST, EAST]);
    await playLegs(EAST);
    expect(getBasemapValue('trackTail')).toBe(
      '47.10000,15.20066 47.10000,15.20132 47.10000,15.20198',
    );
  });

  it('is unbroken and has at most 2,000 vertices after a long flight', async () => {
    const phone = await createPhone();
    await seedFlight(phone, Array(2500).fill(EAST));
    await renderApp(phone, WITH_BASEMAP);
    await openMap();
    const history = getBasemapPositions('trackHistory');
    const tail = getBasemapPositions('trackTail');
    expect(tail[0]).toEqual(history.at(-1));
    expect(history.length + tail.length).toBeLessThanOrEqual(2000);
  });

  it('ends in the last known position when GPS is lost', async () => {
    const { advanceClock } = await renderMapInFlight([EAST]);
    await advanceClock(20_000);
    expect(getBasemapValue('balloon')).toBe('');
    expect(getBasemapValue('lastKnownPosition')).toBe('47.10000,15.20066');
  });
});

describe('the basemap', () => {
  it('is covered by the SVG view until it has loaded', async () => {
    await renderMapInFlight([EAST, EAST]);
    expect(querySvgView()).toBeOnTheScreen();
    await emitBasemapEvent('load');
    expect(querySvgView()).toBeNull();
  });

  it('is replaced by the SVG view and a note in a build without a key', async () => {
    await renderMapInFlight([EAST, EAST], { TrackMapView: null });
    await pressControl('Satellite', 'radio');
    expect(screen.getByTestId('trackTail')).toBeOnTheScreen();
    expect(screen.getByText('No satellite imagery')).toBeOnTheScreen();
  });

  it('keeps the satellite style after a restart', async () => {
    const { phone } = await renderMapInFlight([EAST]);
    expect(getBasemapValue('style')).toBe('standard');
    await pressControl('Satellite', 'radio');
    await relaunchApp(phone, WITH_BASEMAP);
    await openMap();
    expect(getBasemapValue('style')).toBe('satellite');
  });
});

describe('the camera', () => {
  it('follows the balloon', async () => {
    const { playLegs } = await renderMapInFlight([EAST]);
    await playLegs(EAST);
    expect(getBasemapValue('centre')).toBe(getBasemapValue('balloon'));
  });

  it('stops following after a pan', async () => {
    const { playLegs } = await renderMapInFlight([EAST]);
    await panBasemap({ lat: 47.2, lon: 15.3 });
    await playLegs(EAST);
    expect(getBasemapValue('centre')).toBe('47.20000,15.30000');
  });

  it('follows again after the follow button', async () => {
    await renderMapInFlight([EAST]);
    await panBasemap({ lat: 47.2, lon: 15.3 });
    await pressControl('Follow balloon');
    expect(getBasemapValue('centre')).toBe(getBasemapValue('balloon'));
  });

  it('ignores a fling that ends after the follow button', async () => {
    await renderMapInFlight([EAST]);
    await emitBasemapEvent('gestureStart');
    await pressControl('Follow balloon');
    await emitBasemapEvent('cameraChange', {
      centre: { lat: 1, lon: 2 },
      zoom: 9,
    });
    expect(getBasemapValue('centre')).toBe(getBasemapValue('balloon'));
  });

  it('moves north when the SVG view is dragged down', async () => {
    await renderMapInFlight([EAST]);
    await dragGesture('map-pan', { y: 50 });
    const [balloon] = getBasemapPositions('balloon');
    const [centre] = getBasemapPositions('centre');
    expect(centre.lat).toBeGreaterThan(balloon.lat);
  });

  it('keeps following at the zoom that a button chose', async () => {
    const { playLegs } = await renderMapInFlight([EAST]);
    const initialZoom = getBasemapValue('zoom');
    await pressControl('Zoom in');
    await playLegs(EAST);
    expect(getBasemapValue('zoom')).toBe(initialZoom + 1);
    expect(getBasemapValue('centre')).toBe(getBasemapValue('balloon'));
  });

  it('fits the track after Stop, also if it was panned', async () => {
    const { runtime } = await renderMapInFlight([EAST, EAST, EAST]);
    await panBasemap({ lat: 47.2, lon: 15.3 });
    await runAndSettle(() => runtime.capture.stopCapture());
    expect(getBasemapValue('centre')).toBe('47.10000,15.20132');
  });
});

describe('steering', () => {
  const getEdgeBearings = (name) => {
    const [apex, ...arc] = getBasemapPositions(name);
    return [arc[0], arc.at(-1)].map((end) =>
      Math.round(getBearingDeg(apex, end)),
    );
  };

  it('draws the course line to where the balloon is in five minutes', async () => {
    await renderMapInFlight([EAST]);
    const [start, end] = getBasemapPositions('courseLine');
    expect(getDistanceM(start, end)).toBeCloseTo(1500, -1);
    expect(getBearingDeg(start, end)).toBeCloseTo(90, 0);
  });

  it('leaves an old layer in the sector but out of its fresh part', async () => {
    await renderMapInFlight([
      { ...EAST, altitudeFt: 1000, headingDeg: 40 },
      { ...EAST, altitudeFt: 2000, headingDeg: 70, durationS: 20 * 60 },
      { ...EAST, altitudeFt: 3000, durationS: 60 },
    ]);
    expect(getEdgeBearings('sector')).toEqual([40, 90]);
    expect(getEdgeBearings('freshSector')).toEqual([70, 90]);
  });
});

describe('the summary', () => {
  const LEGS = [
    { ...EAST, durationS: 60 },
    { ...EAST, altitudeFt: 2500, speedMps: 10, durationS: 120 },
    { ...EAST, altitudeFt: 1200, durationS: 120 },
  ];

  async function renderStoppedFlight() {
    const phone = await createPhone();
    await seedFlight(phone, LEGS);
    await renderApp(phone);
    await openMap();
  }

  it('is absent during capture', async () => {
    await renderMapInFlight(LEGS);
    expect(screen.queryByText('Duration')).toBeNull();
  });

  it('gives the times, the distance and the highest values', async () => {
    await renderStoppedFlight();
    expect(screen.getByLabelText('Start 07:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('End 07:05')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duration 0:05:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Distance 1.8 km')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2,500 ft' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '36.0 km/h' })).toBeOnTheScreen();
  });

  it('shows the distance in NM after a tap on the speed', async () => {
    await renderStoppedFlight();
    await pressControl('36.0 km/h');
    expect(screen.getByText('0.97 NM')).toBeOnTheScreen();
  });

  it('plots metres after a tap on the altitude', async () => {
    await renderStoppedFlight();
    await pressControl('2,500 ft');
    expect(
      screen.getByLabelText('Altitude over time, between 300 m and 800 m'),
    ).toBeOnTheScreen();
  });

  it('keeps the duration when the clock was set back in flight', async () => {
    const { phone, playLegs, runtime } = await renderMapInFlight([EAST, EAST]);
    phone.clock.setTime(phone.clock.now() - 60 * MINUTE_MS);
    await playLegs(EAST, EAST);
    await runAndSettle(() => runtime.capture.stopCapture());
    expect(screen.getByLabelText('Duration 0:00:40')).toBeOnTheScreen();
  });
});

it('says that there is no location while it is switched off', async () => {
  const { phone } = await renderMapInFlight([EAST]);
  await runAndSettle(() =>
    phone.locationSource.setAccess({ status: 'servicesOff' }),
  );
  expect(screen.getByText('No location')).toBeOnTheScreen();
});
