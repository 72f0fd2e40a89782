import type {
  AltitudeBin,
  Session,
  TrackPoint,
  TrackSummary,
} from '@windlayer/domain';
import type { SqlStatement } from '@windlayer/platform';

export const CLEAR_FLIGHT: SqlStatement[] = [
  { sql: 'DELETE FROM altitude_bin' },
  { sql: 'DELETE FROM track_point' },
  { sql: 'DELETE FROM track_summary' },
];

export interface SessionRow extends Omit<Session, 'target'> {
  targetLat: number | null;
  targetLon: number | null;
}

export const SELECT_SESSION: SqlStatement = {
  sql: `SELECT id, started_at AS startedAt, stopped_at AS stoppedAt, state,
          target_lat AS targetLat, target_lon AS targetLon
        FROM session`,
};

export const SELECT_BINS: SqlStatement = {
  sql: `SELECT altitude_ft AS altitudeFt, heading_deg AS headingDeg,
          speed_mps AS speedMps, captured_at AS capturedAt, lat, lon
        FROM altitude_bin ORDER BY altitude_ft`,
};

export const SELECT_SUMMARY: SqlStatement = {
  sql: `SELECT point_count AS pointCount, distance_m AS distanceM,
          first_altitude_m AS firstAltitudeM, min_altitude_m AS minAltitudeM,
          max_altitude_m AS maxAltitudeM, max_speed_mps AS maxSpeedMps,
          last_time AS lastTime, last_lat AS lastLat, last_lon AS lastLon
        FROM track_summary`,
};

/** Looks up each `seq` by its key, so the cost follows the result and not the track. */
export function createSelectPoints(
  startSeq: number,
  endSeq: number,
  stride: number,
): SqlStatement {
  return {
    sql: `WITH RECURSIVE selected(seq) AS (
            SELECT ? UNION ALL SELECT seq + ? FROM selected LIMIT ?
          )
          SELECT track_point.seq, lat, lon, altitude_m AS altitudeM, time,
            speed_mps AS speedMps, course_deg AS courseDeg
          FROM selected CROSS JOIN track_point ON track_point.seq = selected.seq
          ORDER BY track_point.seq`,
    params: [
      startSeq,
      stride,
      Math.max(0, Math.ceil((endSeq - startSeq) / stride)),
    ],
  };
}

export function createUpsertSession(session: Session): SqlStatement {
  const { id, startedAt, stoppedAt, state, target } = session;
  return {
    sql: `INSERT OR REPLACE INTO session
            (row_id, id, started_at, stopped_at, state, target_lat, target_lon)
          VALUES (1, ?, ?, ?, ?, ?, ?)`,
    params: [
      id,
      startedAt,
      stoppedAt,
      state,
      target?.lat ?? null,
      target?.lon ?? null,
    ],
  };
}

export function createUpsertBin(bin: AltitudeBin): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO altitude_bin
            (altitude_ft, heading_deg, speed_mps, captured_at, lat, lon)
          VALUES (?, ?, ?, ?, ?, ?)`,
    params: [
      bin.altitudeFt,
      bin.headingDeg,
      bin.speedMps,
      bin.capturedAt,
      bin.lat,
      bin.lon,
    ],
  };
}

/** An upsert, so that retrying a commit whose outcome is unknown cannot fail forever. */
export function createUpsertPoint(point: TrackPoint): SqlStatement {
  const { seq, lat, lon, altitudeM, time, speedMps, courseDeg } = point;
  return {
    sql: `INSERT OR REPLACE INTO track_point
            (seq, lat, lon, altitude_m, time, speed_mps, course_deg)
          VALUES (?, ?, ?, ?, ?, ?, ?)`,
    params: [seq, lat, lon, altitudeM, time, speedMps, courseDeg],
  };
}

export function createUpsertSummary(summary: TrackSummary): SqlStatement {
  return {
    sql: `INSERT OR REPLACE INTO track_summary
            (row_id, point_count, distance_m, first_altitude_m, min_altitude_m,
             max_altitude_m, max_speed_mps, last_time, last_lat, last_lon)
          VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    params: [
      summary.pointCount,
      summary.distanceM,
      summary.firstAltitudeM,
      summary.minAltitudeM,
      summary.maxAltitudeM,
      summary.maxSpeedMps,
      summary.lastTime,
      summary.lastLat,
      summary.lastLon,
    ],
  };
}
