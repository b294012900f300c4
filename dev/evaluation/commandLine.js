const {readFileSync} = require('node:fs');
const path = require('node:path');

/** npm runs a script in the project root and passes the caller's directory as INIT_CWD. */
function resolveArgumentPath(filePath) {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

function readJsonArgument(filePath) {
  try {
    return JSON.parse(readFileSync(resolveArgumentPath(filePath), 'utf8'));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${error.message}`);
  }
}

/** Runs `main` with the command-line arguments; a failure becomes one message and exit code 1. */
function runScript(main) {
  main(process.argv.slice(2)).catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

module.exports = {readJsonArgument, runScript};
