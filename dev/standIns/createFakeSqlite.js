// The limit of SQLite before 3.32; Android 7 has SQLite 3.9.
const MAX_PARAMETER_COUNT = 999;

const TYPED_BINDING_PATTERN = /^\s*(insert|update|delete)\b/i;

const scheduleMicrotask = task => Promise.resolve().then(task);

/** Android binds the parameters of every statement but INSERT, UPDATE and DELETE as text. */
function bindParameters(sql, parameters) {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(`too many SQL variables: ${parameters.length}`);
  }
  return parameters.map(parameter => {
    const value = typeof parameter === 'boolean' ? +parameter : parameter;
    return TYPED_BINDING_PATTERN.test(sql) ? (value ?? null) : `${value ?? ''}`;
  });
}

/** Runs the first statement of `sql`; like the library, it ignores any that follow. */
function runStatement(engine, sql, parameters) {
  const values = bindParameters(sql, parameters ?? []);
  const statement = engine.prepare(sql);
  try {
    statement.bind(values);
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * The callback API of react-native-sqlite-storage on sql.js: `openDatabase`,
 * `deleteDatabase`, and a connection's `executeSql`, `readTransaction` (of one
 * statement) and `close`.
 *
 * `databases` maps a name to the committed bytes, so passing the same map again
 * simulates a restart, and replacing an entry damages that file, even while it
 * is open. `scheduleTask` defers each callback; the default works under fake
 * timers, and `setTimeout` lets a browser paint between statements.
 */
export function createFakeSqlite({
  sqlJs,
  databases = new Map(),
  onChange = () => {},
  scheduleTask = scheduleMicrotask,
}) {
  // As in the library, every handle of one name shares a connection.
  const connections = new Map();

  function runAsynchronously(operation, onSuccess, onError) {
    scheduleTask(() => {
      let result;
      try {
        result = operation();
      } catch (error) {
        // The library's errors are plain objects.
        onError?.({message: error.message, code: 0});
        return;
      }
      onSuccess?.(result);
    });
  }

  function storeFile(name, bytes) {
    databases.set(name, bytes);
    onChange(name, bytes);
  }

  function closeConnection(name) {
    connections.get(name)?.engine.close();
    connections.delete(name);
  }

  function openConnection(name) {
    closeConnection(name);
    const bytes = databases.get(name);
    // sql.js writes into the array that it is given.
    const engine = new sqlJs.Database(new Uint8Array(bytes ?? []));
    connections.set(name, {engine, bytes, isInTransaction: false});
  }

  function executeStatement(name, sql, parameters) {
    if (connections.get(name).bytes !== databases.get(name)) {
      openConnection(name);
    }
    const connection = connections.get(name);
    const rows = runStatement(connection.engine, sql, parameters);
    const verb = sql.match(/\w+/)[0].toUpperCase();
    if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(verb)) {
      connection.isInTransaction = verb === 'BEGIN';
    }
    if (verb !== 'SELECT' && !connection.isInTransaction) {
      connection.bytes = connection.engine.export();
      storeFile(name, connection.bytes);
    }
    return {
      rows: {
        length: rows.length,
        item: index => rows[index],
        raw: () => rows.slice(),
      },
    };
  }

  function createHandle(name) {
    let pendingStatementCount = 0;

    function executeSql(sql, parameters, onSuccess, onError) {
      // The library never answers a statement on a closed database.
      if (!connections.has(name)) {
        return;
      }
      pendingStatementCount += 1;
      runAsynchronously(
        () => {
          pendingStatementCount -= 1;
          return executeStatement(name, sql, parameters);
        },
        onSuccess,
        onError,
      );
    }

    return {
      executeSql,

      readTransaction(queueStatement, onError) {
        const transaction = {
          executeSql: (sql, parameters, onSuccess) =>
            executeSql(
              sql,
              parameters,
              result => onSuccess(transaction, result),
              onError,
            ),
        };
        queueStatement(transaction);
      },

      close(onSuccess, onError) {
        if (pendingStatementCount > 0) {
          onError(
            new Error(
              'database cannot be closed while a transaction is in progress',
            ),
          );
          return;
        }
        const wasOpen = connections.has(name);
        closeConnection(name);
        scheduleTask(() =>
          wasOpen
            ? onSuccess?.()
            : onError?.('cannot close: database is not open'),
        );
      },
    };
  }

  return {
    databases,

    openDatabase({name}, onSuccess, onError) {
      if (!name || name.includes('/')) {
        throw new Error(`invalid database name=${name}`);
      }
      const handle = createHandle(name);
      runAsynchronously(
        () => {
          if (!databases.has(name)) {
            storeFile(name, new Uint8Array());
          }
          if (!connections.has(name)) {
            openConnection(name);
          }
          try {
            executeStatement(name, 'SELECT count(*) FROM sqlite_master');
          } catch (error) {
            closeConnection(name);
            throw new Error('Could not open database', {cause: error});
          }
          return handle;
        },
        onSuccess,
        onError,
      );
      return handle;
    },

    deleteDatabase({name}, onSuccess, onError) {
      runAsynchronously(
        () => {
          closeConnection(name);
          if (!databases.delete(name)) {
            throw new Error("couldn't delete database");
          }
          onChange(name, undefined);
        },
        onSuccess,
        onError,
      );
    },
  };
}
