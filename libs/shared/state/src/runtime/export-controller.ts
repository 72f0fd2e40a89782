import type { FlightRepository } from '@windlayer/data-access';
import {
  formatFlightTitle,
  formatGpxFileName,
  formatGpxHeader,
  formatGpxPoints,
  formatInteger,
  GPX_FOOTER,
  GPX_MIME_TYPE,
  type Session,
} from '@windlayer/domain';
import type { FileExporter } from '@windlayer/platform';
import { selectSession } from '../selectors/basic-selectors';
import { exportProgressChanged } from '../store/export-slice';
import { noticeRaised } from '../store/notices-slice';
import type { AppStore } from '../store/store';
import { runSystemPrompt } from './system-prompt';

/** Fixes and touches are handled between pages. One page is about 60 kB of text. */
const POINTS_PER_PAGE = 500;

export class ExportController {
  /** Lasts until the share sheet closes: a second export would truncate the shared file. */
  private isExporting = false;

  constructor(
    private readonly store: AppStore,
    private readonly repository: FlightRepository,
    private readonly fileExporter: FileExporter,
  ) {}

  /** Writes the track as it is now and opens the share sheet. Failures become notices. */
  async exportFlight(): Promise<void> {
    const { session, summary } = this.store.getState().flight;
    if (!summary || this.isExporting) return;
    this.isExporting = true;
    try {
      await this.writeAndShareFile(session, summary.pointCount);
    } finally {
      this.isExporting = false;
    }
  }

  private async writeAndShareFile(
    session: Session,
    pointCount: number,
  ): Promise<void> {
    const fileName = formatGpxFileName(session.startedAt);

    try {
      await this.writeGpxFile(fileName, session, pointCount);
    } catch {
      await Promise.allSettled([this.fileExporter.deleteFile(fileName)]);
      this.store.dispatch(noticeRaised({ kind: 'exportFailed' }));
      return;
    } finally {
      this.store.dispatch(exportProgressChanged(null));
    }

    const subject = formatFlightTitle(session.startedAt);
    const message = `${subject}, recorded with Windlayer. The attached GPX file holds the track (points: ${formatInteger(pointCount)}).`;
    try {
      await runSystemPrompt(this.store, () =>
        this.fileExporter.shareFile({
          fileName,
          mimeType: GPX_MIME_TYPE,
          subject,
          message,
        }),
      );
    } catch {
      this.store.dispatch(noticeRaised({ kind: 'shareFailed' }));
    }
  }

  private async writeGpxFile(
    fileName: string,
    session: Session,
    pointCount: number,
  ): Promise<void> {
    this.store.dispatch(exportProgressChanged(0));
    await this.fileExporter.writeFile(
      fileName,
      formatGpxHeader(session.startedAt),
    );
    for (let startSeq = 0; startSeq < pointCount; startSeq += POINTS_PER_PAGE) {
      if (selectSession(this.store.getState()).id !== session.id) {
        throw new Error(`Session ${session.id} was cleared during its export`);
      }
      const endSeq = Math.min(startSeq + POINTS_PER_PAGE, pointCount);
      const points = this.repository.readTrackPoints(startSeq, endSeq);
      await this.fileExporter.appendFile(fileName, formatGpxPoints(points));
      this.store.dispatch(exportProgressChanged(endSeq / pointCount));
    }
    await this.fileExporter.appendFile(fileName, GPX_FOOTER);
  }
}
