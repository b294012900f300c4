import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {pathToFileURL} from 'node:url';

const COMPILER_PATH = path.resolve(
  __dirname,
  '../../server/src/openingHours/compileOpeningHours.js',
);

/** Compiles `hoursTexts` with the server's compiler, in a process of its own because that is an ES module. */
export function compileOnServer(hoursTexts) {
  const script = `
    const {compileOpeningHours} = await import(process.argv[1]);
    const texts = JSON.parse(process.argv[2]);
    console.log(JSON.stringify(texts.map(text => [text, compileOpeningHours(text)])));`;
  const output = execFileSync(process.execPath, [
    '--input-type=module',
    '--eval',
    script,
    pathToFileURL(COMPILER_PATH).href,
    JSON.stringify(hoursTexts),
  ]);
  return new Map(JSON.parse(output));
}
