import path from 'node:path';
import {loadEnvFile, parseConfig} from '../config.js';
import {createPool} from '../database/createPool.js';
import {
  isDatabaseUnavailableError,
  isMissingSchemaError,
} from '../database/databaseErrors.js';
import {InputError} from '../InputError.js';

/** Resolves a path argument against the directory in which the operator ran npm. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

async function assertDatabaseReachable(pool, databaseUrl) {
  try {
    (await pool.connect()).release();
  } catch (error) {
    const {host, pathname} = new URL(databaseUrl);
    throw new InputError(
      `Cannot connect to PostgreSQL at ${host}${pathname}: ${error.message || error.code}. Start it, or correct DATABASE_URL.`,
    );
  }
}

/** Returns one line for an error that the operator can fix, and the error itself for a defect. */
function describeError(error) {
  if (error instanceof InputError) {
    return error.message;
  }
  if (isMissingSchemaError(error)) {
    return `The database schema is not up to date (${error.message}). Run "npm run migrate".`;
  }
  if (isDatabaseUnavailableError(error)) {
    return `PostgreSQL stopped answering: ${error.message || error.code}. Run the command again.`;
  }
  // A failed system call, such as a write to a full disk, names its own cause and path.
  return error.syscall ? error.message : error;
}

/**
 * Calls `executeCommand({config, pool, args})`, closes the pool and sets the exit
 * code. `getPoolOptions(config)` returns options for `createPool`.
 */
export async function runCommand(executeCommand, {getPoolOptions} = {}) {
  let pool;
  try {
    loadEnvFile();
    const config = parseConfig(process.env);
    pool = createPool(config.databaseUrl, getPoolOptions?.(config));
    await assertDatabaseReachable(pool, config.databaseUrl);
    await executeCommand({config, pool, args: process.argv.slice(2)});
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  } finally {
    await pool?.end();
  }
}
