import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { setImmediate } from 'node:timers';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

/** SQLITE_MAX_VARIABLE_NUMBER on Android 7; the limit in sql.js is higher. */
const MAX_PARAMETER_COUNT = 999;

type Callback = (result?: unknown) => void;
type MethodName = 'open' | 'close' | 'backgroundExecuteSqlBatch';

interface OpenOptions {
  name: string;
  dblocation: string;
}

interface Statement {
  sql: string;
  params: SqlValue[];
}

export interface StatementFailure {
  matches(sql: string): boolean;
  /** SQLite rolls back by itself after some errors, such as a full disk. */
  rollsBack?: boolean;
}

export interface FakeSqliteModule {
  /** The value for `NativeModules.SQLite`. */
  nativeModule: Record<MethodName, unknown>;
  /** Excludes the `SELECT 1` that the library sends before every statement. */
  executedSql: string[];
  isOpen(): boolean;
  failNextOpen(): void;
  /** Fails the next statement that matches, once. */
  failStatement(failure: StatementFailure): void;
  /** The next call of `methodName` has no effect and never calls back. */
  dropNextCall(methodName: MethodName): void;
  /** Holds all calls, in order, until the returned function is called. */
  suspendCalls(): () => void;
}

/** Android binds the parameters of every statement but these three as strings, and null as ''. */
function convertParameters({ sql, params }: Statement): SqlValue[] {
  return /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql)
    ? params
    : params.map(value => String(value ?? ''));
}

function selectRows(database: Database, statement: Statement): object[] {
  const prepared = database.prepare(statement.sql);
  try {
    prepared.bind(convertParameters(statement));
    const rows = [];
    while (prepared.step()) {
      rows.push(prepared.getAsObject());
    }
    return rows;
  } finally {
    prepared.free();
  }
}

/**
 * The native half of react-native-sqlite-storage, over sql.js. It holds one connection, whose file
 * is read on open and written on close. As on a phone, foreign keys start off, only the first
 * statement of a string runs, and a batch continues after an error.
 */
export async function createFakeSqliteModule(
  getDatabasePath: (options: OpenOptions) => string,
): Promise<FakeSqliteModule> {
  const sqlJs = await initSqlJs();
  const executedSql: string[] = [];
  const droppedMethodNames = new Set<MethodName>();
  let connection: { database: Database; path: string } | null = null;
  let shouldFailOpen = false;
  let pendingFailure: StatementFailure | null = null;
  let resumed = Promise.resolve();

  function openConnection(options: OpenOptions): void {
    if (shouldFailOpen) {
      shouldFailOpen = false;
      throw new Error('Unable to open DB');
    }
    if (connection !== null) {
      return;
    }
    const path = getDatabasePath(options);
    if (!existsSync(path)) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, '');
    }
    const database = new sqlJs.Database(readFileSync(path));
    database.run('PRAGMA foreign_keys = OFF');
    database.run('SELECT count(*) FROM sqlite_master');
    connection = { database, path };
  }

  function closeConnection(): void {
    if (connection !== null) {
      writeFileSync(connection.path, connection.database.export());
      connection.database.close();
      connection = null;
    }
  }

  function executeStatement(database: Database, statement: Statement): object {
    if (statement.sql === 'SELECT 1') {
      return { rows: selectRows(database, statement) };
    }
    executedSql.push(statement.sql);
    if (statement.params.length > MAX_PARAMETER_COUNT) {
      throw new Error('too many SQL variables');
    }
    if (pendingFailure?.matches(statement.sql)) {
      const { rollsBack } = pendingFailure;
      pendingFailure = null;
      if (rollsBack) {
        database.run('ROLLBACK');
      }
      throw new Error('database or disk is full');
    }
    const rows = selectRows(database, statement);
    // Android omits `rows` from an empty result.
    return rows.length > 0 ? { rows } : {};
  }

  function executeBatch({ executes }: { executes: Statement[] }): object[] {
    if (connection === null) {
      throw new Error('database not open');
    }
    const { database } = connection;
    return executes.map(statement => {
      try {
        return {
          type: 'success',
          result: executeStatement(database, statement),
        };
      } catch (error) {
        return { type: 'error', result: { message: (error as Error).message } };
      }
    });
  }

  function createMethod<Options>(
    methodName: MethodName,
    handleCall: (options: Options) => unknown,
  ) {
    return (options: Options, onSuccess: Callback, onError: Callback): void => {
      if (!droppedMethodNames.delete(methodName)) {
        setImmediate(() =>
          resumed
            .then(() => handleCall(options))
            .then(onSuccess, (error: Error) => onError(error.message)),
        );
      }
    };
  }

  return {
    nativeModule: {
      open: createMethod('open', openConnection),
      close: createMethod('close', closeConnection),
      backgroundExecuteSqlBatch: createMethod(
        'backgroundExecuteSqlBatch',
        executeBatch,
      ),
    },
    executedSql,
    isOpen: () => connection !== null,
    failNextOpen() {
      shouldFailOpen = true;
    },
    failStatement(failure) {
      pendingFailure = failure;
    },
    dropNextCall(methodName) {
      droppedMethodNames.add(methodName);
    },
    suspendCalls() {
      let resumeCalls = () => {};
      resumed = new Promise(resolve => {
        resumeCalls = resolve;
      });
      return resumeCalls;
    },
  };
}
