import {
  type AltitudeBin,
  type FlightRecord,
  getPolylineLayout,
  IDLE_SESSION,
  type Session,
  type TrackPoint,
  type TrackPolyline,
  type TrackSummary,
} from '@windlayer/domain';
import type { SqlConnection, SqlStatement } from '@windlayer/platform';
import {
  CLEAR_FLIGHT,
  createSelectPoints,
  createUpsertBin,
  createUpsertPoint,
  createUpsertSession,
  createUpsertSummary,
  SELECT_BINS,
  SELECT_SESSION,
  SELECT_SUMMARY,
  type SessionRow,
} from './flight-statements';
import { migrateSchema } from './schema';

/** What a launch needs. The track itself stays in the database. */
export interface StoredFlight {
  session: Session;
  /** Ascending by altitude. */
  bins: AltitudeBin[];
  summary: TrackSummary | null;
}

interface PendingWrite {
  statements: SqlStatement[];
  point?: TrackPoint;
  clearsFlight?: true;
}

function convertToSession({
  targetLat,
  targetLon,
  ...fields
}: SessionRow): Session {
  const hasTarget = targetLat !== null && targetLon !== null;
  return {
    ...fields,
    target: hasTarget ? { lat: targetLat, lon: targetLon } : null,
  };
}

/**
 * Each write is one transaction. A write that throws stays queued, is retried
 * in order before the next one, and is visible to track reads meanwhile.
 */
export class FlightRepository {
  private pendingWrites: PendingWrite[] = [];

  constructor(
    private connection: SqlConnection,
    private readonly openReplacement: () => Promise<SqlConnection>,
  ) {}

  loadFlight(): StoredFlight {
    const [sessionRow] = this.connection.execute<SessionRow>(SELECT_SESSION);
    const [summary] = this.connection.execute<TrackSummary>(SELECT_SUMMARY);
    // Throws if the page that the next point would be appended to is damaged.
    if (summary)
      this.readTrackPoints(summary.pointCount - 1, summary.pointCount);
    return {
      session: sessionRow ? convertToSession(sessionRow) : IDLE_SESSION,
      bins: this.connection.execute<AltitudeBin>(SELECT_BINS),
      summary: summary ?? null,
    };
  }

  /** Every `stride`-th point with startSeq <= seq < endSeq. */
  readTrackPoints(startSeq: number, endSeq: number, stride = 1): TrackPoint[] {
    const pendingPoints = this.pendingWrites.flatMap(
      ({ point }) => point ?? [],
    );
    // Rows from the first pending point on belong to a flight that awaits clearing.
    const storedEndSeq = Math.min(endSeq, pendingPoints[0]?.seq ?? endSeq);
    return this.connection
      .execute<TrackPoint>(createSelectPoints(startSeq, storedEndSeq, stride))
      .concat(
        pendingPoints.filter(
          ({ seq }) =>
            seq >= startSeq && seq < endSeq && (seq - startSeq) % stride === 0,
        ),
      );
  }

  readPolyline(pointCount: number): TrackPolyline {
    const { tailStartSeq, historyStride } = getPolylineLayout(pointCount);
    return {
      history: this.readTrackPoints(0, tailStartSeq, historyStride),
      tail: this.readTrackPoints(tailStartSeq, pointCount),
    };
  }

  /** Deletes the previous flight and stores `session`, atomically. */
  startFlight(session: Session): void {
    this.pendingWrites = [];
    this.enqueueWrite({
      statements: [...CLEAR_FLIGHT, createUpsertSession(session)],
      clearsFlight: true,
    });
  }

  saveSession(session: Session): void {
    this.enqueueWrite({ statements: [createUpsertSession(session)] });
  }

  saveRecord({ bin, point, summary }: FlightRecord): void {
    this.enqueueWrite({
      statements: [
        createUpsertBin(bin),
        createUpsertPoint(point),
        createUpsertSummary(summary),
      ],
      point,
    });
  }

  flushWrites(): void {
    let committedCount = 0;
    try {
      for (const { statements } of this.pendingWrites) {
        this.connection.executeTransaction(statements);
        committedCount++;
      }
    } finally {
      this.pendingWrites.splice(0, committedCount);
    }
  }

  /** A damaged page deep in the previous track shows only when Start tries to delete it. */
  isClearingBlocked(writeError: unknown): boolean {
    return (
      this.pendingWrites[0]?.clearsFlight === true &&
      /malformed/.test(String(writeError))
    );
  }

  /** Loses nothing while the clearing is blocked: the whole new flight is still queued. */
  async replaceDatabase(): Promise<void> {
    this.connection.close();
    this.connection = await this.openReplacement();
    migrateSchema(this.connection);
  }

  private enqueueWrite(write: PendingWrite): void {
    this.pendingWrites.push(write);
    this.flushWrites();
  }
}
