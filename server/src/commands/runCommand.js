import path from 'node:path';
import {loadEnvFile, parseConfig} from '../config.js';
import {createPool} from '../database/createPool.js';
import {InputError} from '../InputError.js';

/** Resolves a path argument against the directory in which the operator ran npm. */
export function resolveArgumentPath(argument) {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

/** Calls `executeCommand({config, pool, args})`, closes the pool and sets the exit code. */
export async function runCommand(executeCommand) {
  let pool;
  try {
    loadEnvFile();
    const config = parseConfig(process.env);
    pool = createPool(config.databaseUrl);
    await executeCommand({config, pool, args: process.argv.slice(2)});
  } catch (error) {
    console.error(error instanceof InputError ? error.message : error);
    process.exitCode = 1;
  } finally {
    await pool?.end();
  }
}
