import {logger} from '../logger';

// On iOS, a failure to open never calls back.
const NATIVE_CALL_TIMEOUT_MS = 15000;

// The library reports an error as a string or a plain object.
function toError(description, cause) {
  return new Error(`${description} failed: ${cause?.message ?? cause}`);
}

function callWithTimeout(description, callNative) {
  let timer;
  return new Promise((resolve, reject) => {
    const onError = cause => reject(toError(description, cause));
    timer = setTimeout(onError, NATIVE_CALL_TIMEOUT_MS, 'timeout');
    callNative(resolve, onError);
  }).finally(() => clearTimeout(timer));
}

/**
 * Opens or creates a database through the callback API of
 * react-native-sqlite-storage, whose promise mode resolves before opening.
 */
export async function openDatabase(sqlite, name) {
  const connection = await callWithTimeout(
    `opening database name=${name}`,
    (onSuccess, onError) =>
      sqlite.openDatabase({name, location: 'default'}, onSuccess, onError),
  );
  let isClosed = false;
  let lastStatementPromise = Promise.resolve();

  function callConnection(callNative) {
    // The library would never answer.
    if (isClosed) {
      return Promise.reject(new Error(`database name=${name} is closed`));
    }
    lastStatementPromise = new Promise((resolve, reject) =>
      callNative(resolve, cause =>
        reject(toError(`SQL on database name=${name}`, cause)),
      ),
    );
    return lastStatementPromise;
  }

  return {
    executeSql: (sql, parameters = []) =>
      callConnection((onSuccess, onError) =>
        connection.executeSql(sql, parameters, onSuccess, onError),
      ),

    /**
     * Android binds the parameters as text. It also closes a database that it
     * finds damaged, after which only a transaction still reports its failure.
     */
    selectRows: (sql, parameters = []) =>
      callConnection((onSuccess, onError) =>
        connection.readTransaction(
          transaction =>
            transaction.executeSql(sql, parameters, (_, result) =>
              onSuccess(result.rows.raw()),
            ),
          onError,
        ),
      ),

    /** Never rejects: a connection that fails to close is replaced by the next deletion. */
    async close() {
      isClosed = true;
      // The library refuses to close until the current statement's callback has returned.
      await Promise.allSettled([lastStatementPromise]);
      await callWithTimeout(
        `closing database name=${name}`,
        (onSuccess, onError) => connection.close(onSuccess, onError),
      ).catch(error => logger.warn('Could not close a database', error));
    },
  };
}

/** Deletes a database if it exists. Android reports a missing file and a failure alike. */
export function deleteDatabase(sqlite, name) {
  return callWithTimeout(`deleting database name=${name}`, onSettled =>
    sqlite.deleteDatabase({name, location: 'default'}, onSettled, onSettled),
  );
}
