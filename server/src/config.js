import {existsSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {InputError} from './InputError.js';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ENV_FILE_PATH = path.resolve(SERVER_DIRECTORY, '../.env');

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected postgres://user:password@host:port/database',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  ARTIFACT_DIRECTORY: z
    .string()
    .default(path.join(SERVER_DIRECTORY, 'artifacts')),
});

/** Adds the repository's `.env` to `process.env`; variables already set take precedence. */
export function loadEnvFile() {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
}

/** Validates `environment` and throws an `InputError` that names every invalid variable. */
export function parseConfig(environment) {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    throw new InputError(
      error.issues
        .map(issue => `Invalid ${issue.path[0]}: ${issue.message}`)
        .join('\n'),
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    artifactDirectory: path.resolve(data.ARTIFACT_DIRECTORY),
  };
}
