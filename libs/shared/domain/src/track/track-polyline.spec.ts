import { MAX_TRACK_POINT_COUNT } from './track-point';
import { EMPTY_POLYLINE, extendPolyline } from './track-polyline';

describe('extendPolyline', () => {
  it('spans the whole track with at most 2,000 vertices, up to the point limit', () => {
    let polyline = EMPTY_POLYLINE;
    let maxVertexCount = 0;

    for (let seq = 0; seq < MAX_TRACK_POINT_COUNT; seq++) {
      polyline = extendPolyline(polyline, { seq });
      const vertexCount = polyline.history.length + polyline.tail.length;
      if (vertexCount > maxVertexCount) maxVertexCount = vertexCount;
    }

    expect(maxVertexCount).toBeLessThanOrEqual(2000);
    expect(polyline.history[0].seq).toBe(0);
    expect(polyline.tail.at(-1).seq).toBe(MAX_TRACK_POINT_COUNT - 1);
  });
});
