import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories = [];

afterAll(() => {
  for (const path of directories) rmSync(path, { recursive: true });
});

/** The directory is removed after the last test of the file. */
export function createTemporaryDirectory() {
  const path = mkdtempSync(join(tmpdir(), 'windlayer-'));
  directories.push(path);
  return path;
}
