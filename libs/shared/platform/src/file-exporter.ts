export interface ShareRequest {
  fileName: string;
  mimeType: string;
  /** Subject and body of the e-mail draft. */
  subject: string;
  message: string;
}

/** Writes UTF-8 files in the cache directory and hands them to the share sheet. */
export interface FileExporter {
  /** Creates the file, or replaces its whole content. */
  writeFile(fileName: string, text: string): Promise<void>;
  appendFile(fileName: string, text: string): Promise<void>;
  /** Resolves also if the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Resolves also if the pilot cancels the share sheet. */
  shareFile(request: ShareRequest): Promise<void>;
}
