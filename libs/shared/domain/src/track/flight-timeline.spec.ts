import { getFlightTimeline } from './flight-timeline';

const createPoints = (times, stride = 1) =>
  times.map((time, index) => ({ seq: index * stride, time }));

it('lasts from Start to Stop', () => {
  expect(
    getFlightTimeline(
      { startedAt: 100, stoppedAt: 200 },
      createPoints([110, 120, 150]),
    ),
  ).toEqual({ offsetsMs: [0, 10, 40], durationMs: 100 });
});

it('continues at the preceding interval where the clock was set back', () => {
  expect(
    getFlightTimeline(
      { startedAt: 1000, stoppedAt: 50 },
      createPoints([1010, 1030, 20, 40], 4),
    ),
  ).toEqual({ offsetsMs: [0, 20, 40, 60], durationMs: 80 });
});

it('lasts as long as the track if the clock was set back after its last point', () => {
  const { durationMs } = getFlightTimeline(
    { startedAt: 1000, stoppedAt: 50 },
    createPoints([1010, 1070]),
  );
  expect(durationMs).toBe(60);
});
