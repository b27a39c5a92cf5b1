/**
 * @typedef {Pick<import('expo-sqlite').SQLiteDatabase,
 *   'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'>} Connection
 * @typedef {object} Database
 * @property {<T>(task: (connection: Connection) => Promise<T>) => Promise<T>} read
 * @property {<T>(task: (connection: Connection) => Promise<T>) => Promise<T>} write runs the task
 *   in a transaction, which is rolled back if the task rejects
 */

async function runTransaction(connection, task) {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after errors such as SQLITE_FULL, and ROLLBACK then fails.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * Serialises all access to `connection`. Reads share the queue because a read on the same
 * connection would see an open transaction's rows. A task must not await another task.
 *
 * @param {Connection} connection
 * @returns {Database}
 */
export function createDatabase(connection) {
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = result.catch(() => {});
    return result;
  }

  return {
    read: (task) => enqueueTask(() => task(connection)),
    write: (task) => enqueueTask(() => runTransaction(connection, task)),
  };
}
