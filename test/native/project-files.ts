import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

const WORKSPACE_ROOT = resolve(__dirname, '../..');
export const NODE_MODULES = join(WORKSPACE_ROOT, 'node_modules');
export const APP_ROOT = join(WORKSPACE_ROOT, 'apps/windlayer');

/** `path` is absolute, or relative to `APP_ROOT`. */
export function readText(path: string): string {
  return readFileSync(resolve(APP_ROOT, path), 'utf8');
}

/** Returns the absolute paths of all files under `directory` that match `pattern`. */
export function findFiles(directory: string, pattern: RegExp): string[] {
  const root = resolve(APP_ROOT, directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .map((path) => join(root, path))
    .filter((path) => pattern.test(path));
}

/** Returns the first capture group of each match. Throws if there is no match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  const matches = [...text.matchAll(pattern)].map((match) => match[1]!);
  if (matches.length === 0) {
    throw new Error(`No match for ${pattern}`);
  }
  return matches;
}

/** Runs a script of node_modules in `APP_ROOT`, and returns its standard output. */
export function runNodeScript(scriptPath: string, args: string[]): string {
  return execFileSync(
    process.execPath,
    [join(NODE_MODULES, scriptPath), ...args],
    {
      cwd: APP_ROOT,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** Runs the autolinking tool that the Podfile and settings.gradle run. */
export function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runNodeScript('expo/bin/autolinking', [
      command,
      '--json',
      '--platform',
      platform,
    ]),
  );
}
