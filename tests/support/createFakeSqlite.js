import initSqlJs from 'sql.js/dist/sql-wasm-inline';

import { createDatabase } from '../../services/database/createDatabase';

let sqlJsPromise;

function selectRows(sqlite, sql, parameters) {
  const [result = { values: [] }] = sqlite.exec(sql, parameters);
  return result.values.map((row) =>
    Object.fromEntries(result.columns.map((column, index) => [column, row[index]])),
  );
}

/**
 * An in-memory SQLite file. Opening it again simulates a restart: the data remains, an open
 * transaction is rolled back, and the previous connection never answers again.
 */
export function createFakeSqlite() {
  let sqlite;
  let currentConnection;
  let isInTransaction = false;
  let failingSqlPattern = null;

  function createConnection() {
    const executeSql = async (sql, parameters) => {
      if (connection !== currentConnection) return new Promise(() => {});
      if (failingSqlPattern?.test(sql)) throw new Error('database or disk is full');
      const rows = selectRows(sqlite, sql, parameters);
      if (/^(BEGIN|COMMIT|ROLLBACK)/.test(sql)) isInTransaction = sql.startsWith('BEGIN');
      return rows;
    };
    const connection = {
      execAsync: executeSql,
      runAsync: executeSql,
      getAllAsync: executeSql,
      getFirstAsync: async (sql, parameters) => (await executeSql(sql, parameters))[0] ?? null,
    };
    return connection;
  }

  return {
    async openDatabase() {
      sqlJsPromise ??= initSqlJs();
      const { Database } = await sqlJsPromise;
      sqlite ??= new Database();
      if (isInTransaction) sqlite.exec('ROLLBACK');
      isInTransaction = false;
      currentConnection = createConnection();
      return createDatabase(currentConnection);
    },

    /** Makes the statements that match `pattern` fail. By default no transaction commits. */
    failWrites(pattern = /^COMMIT/) {
      failingSqlPattern = pattern;
    },

    restoreWrites() {
      failingSqlPattern = null;
    },

    /** Runs SQL outside the app's queue, and returns the rows. */
    query: (sql, parameters) => selectRows(sqlite, sql, parameters),

    /** Frees the WebAssembly memory, which is not garbage-collected. */
    close() {
      currentConnection = null;
      sqlite.close();
    },
  };
}
