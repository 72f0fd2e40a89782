import type { PlatformServices, ShareRequest } from '@windlayer/platform';
import {
  createStandInServices,
  MemoryFileExporter,
  SqlJsDriver,
  type StandInServices,
} from '@windlayer/stand-ins';
import { GesturePager } from '@windlayer/stand-ins/pager';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

export type PreviewServices = StandInServices<SqlJsDriver> & PlatformServices;

/** A download stands in for the share sheet. */
class DownloadingFileExporter extends MemoryFileExporter {
  override async shareFile(request: ShareRequest): Promise<void> {
    await super.shareFile(request);
    const link = document.createElement('a');
    link.download = request.fileName;
    link.href = URL.createObjectURL(
      new Blob([this.files.get(request.fileName)!], { type: request.mimeType }),
    );
    link.click();
  }
}

export async function createPreviewServices(
  time: number,
): Promise<PreviewServices> {
  const sqlDriver = new SqlJsDriver(
    await initSqlJs({ locateFile: () => wasmUrl }),
  );
  return {
    ...createStandInServices(sqlDriver, time),
    fileExporter: new DownloadingFileExporter(),
    appVersion: 'preview',
    hideSplashScreen: () => undefined,
    PagerView: GesturePager,
    setSystemAppearance: () => undefined,
    TrackMapView: null,
  };
}
