import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';

const COMMAND_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../src/commands',
);

/** `fixture` is `{databaseUrl, directory}`. */
function spawnCommand(fixture, [commandName, ...args], environment) {
  const scriptPath = path.join(COMMAND_DIRECTORY, `${commandName}.js`);
  return spawn(process.execPath, [scriptPath, ...args], {
    env: {
      ...process.env,
      DATABASE_URL: fixture.databaseUrl,
      ARTIFACT_DIRECTORY: fixture.directory,
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
}

/** Runs a file of src/commands to its end. `commandLine` is its name, then its arguments. */
export async function executeCommand(fixture, commandLine, environment) {
  const child = spawnCommand(fixture, commandLine, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return {stdout, stderr, exitCode};
}

/** Starts the server in a process of its own. `stopServer()` resolves to its exit code. */
export async function spawnServer(fixture, environment) {
  const child = spawnCommand(fixture, ['startServer'], environment);
  child.stderr.pipe(process.stderr);
  const exitPromise = once(child, 'exit');
  const logLines = createInterface({input: child.stdout});
  const [startLine] = await Promise.race([
    once(logLines, 'line'),
    exitPromise.then(([exitCode]) => {
      throw new Error(`The server exited with exitCode=${exitCode}`);
    }),
  ]);
  logLines.close();
  child.stdout.resume();

  return {
    url: JSON.parse(startLine).url,
    pid: child.pid,
    async stopServer() {
      child.kill('SIGTERM');
      const [exitCode] = await exitPromise;
      return exitCode;
    },
  };
}
