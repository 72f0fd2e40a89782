import { resolve } from 'node:path';

/** npm runs a script in the workspace root, and records the caller's directory in INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}

/** Runs `operation`, and prefixes the message of its error with `context`. */
export function runWithErrorContext<Result>(
  context: string,
  operation: () => Result,
): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error(`${context}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/** Sets the exit code instead of exiting, which would truncate output to a pipe. */
export function runCommand(command: (args: string[]) => Promise<void>): void {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    // EPIPE: the reader, such as `head`, needs no more output.
    if (error.code !== 'EPIPE') throw error;
  });
  command(process.argv.slice(2)).catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
