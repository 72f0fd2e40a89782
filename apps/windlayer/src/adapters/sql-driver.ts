import {
  DocumentDirectoryPath,
  exists,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import type {
  SqlConnection,
  SqlDriver,
  SqlStatement,
} from '@windlayer/platform';
import {
  type BatchQueryCommand,
  NitroSQLite,
  open,
} from 'react-native-nitro-sqlite';

/** The main file is last: its log must never be left for a new database to find. */
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

/** A native connection survives a JavaScript reload, and would make `open` throw. */
function closeStaleConnection(fileName: string): void {
  try {
    NitroSQLite.native.close(fileName);
  } catch {
    // `fileName` was not open.
  }
}

/** nitro-sqlite reads `params: []` as zero parameter sets and skips the statement. */
function convertToBatchCommand({
  sql,
  params,
}: SqlStatement): BatchQueryCommand {
  return params?.length ? { query: sql, params } : { query: sql };
}

function openDatabase(fileName: string): SqlConnection {
  closeStaleConnection(fileName);
  const connection = open({ name: fileName });
  return {
    execute: <Row>({ sql, params }: SqlStatement) =>
      connection.execute(sql, params).rows._array as Row[],
    executeTransaction(statements) {
      connection.executeBatch(statements.map(convertToBatchCommand));
    },
    close: () => connection.close(),
  };
}

/** nitro-sqlite keeps its files in `DocumentDirectoryPath` on both platforms. */
async function renameDatabase(
  fileName: string,
  newFileName: string,
): Promise<void> {
  for (const suffix of DATABASE_FILE_SUFFIXES) {
    const path = `${DocumentDirectoryPath}/${fileName}${suffix}`;
    if (await exists(path)) {
      await moveFile(path, `${DocumentDirectoryPath}/${newFileName}${suffix}`);
    }
  }
}

export const sqlDriver: SqlDriver = { openDatabase, renameDatabase };
