import {existsSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {InputError} from './InputError.js';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ENV_FILE_PATH = path.resolve(SERVER_DIRECTORY, '../.env');

const integerSchema = z.coerce.number().int();

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'expected postgres://user:password@host:port/database',
  }),
  HOST: z.string().default('127.0.0.1'),
  PORT: integerSchema.min(0).max(65535).default(3000),
  ARTIFACT_DIRECTORY: z
    .string()
    .default(path.join(SERVER_DIRECTORY, 'artifacts')),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: integerSchema.min(0).max(10).default(0),
  REQUEST_LIMIT_PER_MINUTE: integerSchema.min(1).default(6000),
  REVIEW_LIMIT_PER_HOUR: integerSchema.min(1).default(120),
  DATABASE_POOL_SIZE: integerSchema.min(1).max(100).default(10),
  STATEMENT_TIMEOUT_MS: integerSchema.min(100).max(60_000).default(3000),
});

/** Adds the repository's `.env` to `process.env`; variables already set take precedence. */
export function loadEnvFile() {
  if (existsSync(ENV_FILE_PATH)) {
    process.loadEnvFile(ENV_FILE_PATH);
  }
}

/**
 * Validates `environment` and throws an `InputError` that names every invalid
 * variable. An empty variable counts as unset.
 */
export function parseConfig(environment) {
  const {data, error} = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value?.trim()),
    ),
  );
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
    logLevel: data.LOG_LEVEL,
    trustedProxyCount: data.TRUSTED_PROXY_COUNT,
    requestLimitPerMinute: data.REQUEST_LIMIT_PER_MINUTE,
    reviewLimitPerHour: data.REVIEW_LIMIT_PER_HOUR,
    databasePoolSize: data.DATABASE_POOL_SIZE,
    statementTimeoutMs: data.STATEMENT_TIMEOUT_MS,
  };
}
