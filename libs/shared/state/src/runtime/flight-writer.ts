import type { FlightRepository } from '@windlayer/data-access';
import { noticeDismissed, noticeRaised } from '../store/notices-slice';
import type { AppStore } from '../store/store';

/** Turns failed writes into one notice per outage. The repository keeps the data. */
export class FlightWriter {
  private hasOutage = false;

  constructor(
    private readonly store: AppStore,
    private readonly repository: FlightRepository,
  ) {}

  runWrite(write: (repository: FlightRepository) => void): void {
    try {
      write(this.repository);
    } catch (error) {
      if (this.repository.isClearingBlocked(error)) this.replaceDatabase();
      else this.reportOutage();
      return;
    }
    if (this.hasOutage) {
      this.hasOutage = false;
      this.store.dispatch(noticeDismissed('flightWriteFailed'));
      this.store.dispatch(noticeRaised({ kind: 'flightWriteRecovered' }));
    }
  }

  /** After a Stop no further write would trigger the retry. */
  retryWrites(): void {
    this.runWrite((repository) => repository.flushWrites());
  }

  private reportOutage(): void {
    if (!this.hasOutage)
      this.store.dispatch(noticeRaised({ kind: 'flightWriteFailed' }));
    this.hasOutage = true;
  }

  private async replaceDatabase(): Promise<void> {
    try {
      await this.repository.replaceDatabase();
    } catch {
      this.reportOutage();
      return;
    }
    this.store.dispatch(noticeRaised({ kind: 'databaseUnreadable' }));
    this.retryWrites();
  }
}
