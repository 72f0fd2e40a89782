import type { FileExporter, ShareRequest } from '@windlayer/platform';

export interface SharedFile extends ShareRequest {
  text: string;
}

export class MemoryFileExporter implements FileExporter {
  /** A write that would make a file longer than this fails, as on a full disk. */
  maxFileLength = Infinity;
  readonly files = new Map<string, string>();
  readonly sharedFiles: SharedFile[] = [];

  async writeFile(fileName: string, text: string): Promise<void> {
    if (text.length > this.maxFileLength)
      throw new Error(`Cannot write ${fileName}: disk is full`);
    this.files.set(fileName, text);
  }

  appendFile(fileName: string, text: string): Promise<void> {
    return this.writeFile(fileName, (this.files.get(fileName) ?? '') + text);
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }

  async shareFile(request: ShareRequest): Promise<void> {
    const text = this.files.get(request.fileName);
    if (text === undefined)
      throw new Error(`Cannot share ${request.fileName}: no such file`);
    this.sharedFiles.push({ ...request, text });
  }
}
