import {
  type BackgroundActivity,
  createFlightRecord,
  createSample,
  createSession,
  type Fix,
  getSuspensionTime,
  isAcceptedSample,
  isValidFix,
  MAX_TRACK_POINT_COUNT,
  type Position,
  type Sample,
  type Session,
  updateBackgroundActivity,
  type ValidFix,
} from '@windlayer/domain';
import type { Clock } from '@windlayer/platform';
import { selectIsRunning, selectSession } from '../selectors/basic-selectors';
import {
  flightStarted,
  sampleReceived,
  sessionChanged,
} from '../store/flight-actions';
import { noticeRaised } from '../store/notices-slice';
import type { AppStore } from '../store/store';
import type { FlightWriter } from './flight-writer';

/** Owns the session and turns fixes into stored samples. It runs with nothing mounted. */
export class CaptureController {
  private previousSample: Sample | null = null;
  /** `null` in the foreground. */
  private backgroundActivity: BackgroundActivity | null = null;

  constructor(
    private readonly store: AppStore,
    private readonly writer: FlightWriter,
    private readonly clock: Clock,
  ) {}

  /** Clears the previous flight. */
  startCapture(): void {
    const session = createSession(this.clock.now());
    this.previousSample = null;
    this.writer.runWrite((repository) => repository.startFlight(session));
    this.store.dispatch(flightStarted(session));
  }

  stopCapture(): void {
    if (!selectIsRunning(this.store.getState())) return;
    this.updateSession({ state: 'stopped', stoppedAt: this.clock.now() });
  }

  /** Continues a stopped or suspended flight and keeps its data. */
  resumeCapture(): void {
    const { state } = selectSession(this.store.getState());
    if (state !== 'stopped' && state !== 'suspended') return;
    if (this.isTrackFull()) this.stopAtTrackLimit();
    else this.updateSession({ state: 'running', stoppedAt: null });
  }

  setTarget(target: Position | null): void {
    this.updateSession({ target });
  }

  handleFix(fix: Fix): void {
    this.evaluateSuspension();
    if (!selectIsRunning(this.store.getState()) || !isValidFix(fix)) return;

    // The track is already full if the process died before it stored the Stop.
    const isAccepted = !this.isTrackFull() && this.applyFix(fix);
    this.backgroundActivity &&= updateBackgroundActivity(
      this.backgroundActivity,
      fix,
      isAccepted,
      this.clock.now(),
    );
    if (this.isTrackFull()) this.stopAtTrackLimit();
  }

  handleBackground(): void {
    this.backgroundActivity = {
      lastActivityAt: this.clock.now(),
      anchor: this.store.getState().live.sample,
    };
  }

  handleForeground(): void {
    this.evaluateSuspension();
    this.backgroundActivity = null;
  }

  evaluateSuspension(): void {
    const state = this.store.getState();
    if (
      !this.backgroundActivity ||
      !state.settings.backgroundOn ||
      !selectIsRunning(state)
    )
      return;
    const suspensionTime = getSuspensionTime(this.backgroundActivity);
    if (this.clock.now() >= suspensionTime) {
      this.updateSession({ state: 'suspended', stoppedAt: suspensionTime });
    }
  }

  /** Returns whether the fix was accepted. */
  private applyFix(fix: ValidFix): boolean {
    const { settings, flight } = this.store.getState();
    const sample = createSample(
      fix,
      this.previousSample,
      settings.sampleIntervalS,
    );
    if (!sample) return false;
    this.previousSample = sample;

    // The commit precedes the dispatch, so that no failure in a subscriber can lose the fix.
    const record = isAcceptedSample(sample)
      ? createFlightRecord(sample, flight.summary)
      : null;
    if (record)
      this.writer.runWrite((repository) => repository.saveRecord(record));
    this.store.dispatch(
      sampleReceived({
        sample,
        record,
        receivedAt: this.clock.now(),
        summary: record?.summary ?? flight.summary,
      }),
    );
    return record !== null;
  }

  private isTrackFull(): boolean {
    const pointCount = this.store.getState().flight.summary?.pointCount ?? 0;
    return pointCount >= MAX_TRACK_POINT_COUNT;
  }

  private stopAtTrackLimit(): void {
    this.stopCapture();
    this.store.dispatch(noticeRaised({ kind: 'trackLimitReached' }));
  }

  private updateSession(changes: Partial<Session>): void {
    const session = { ...selectSession(this.store.getState()), ...changes };
    this.writer.runWrite((repository) => repository.saveSession(session));
    this.store.dispatch(sessionChanged(session));
  }
}
