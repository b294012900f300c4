// Usage: npm run stand-in-server -- [--port 3100] [--mode slow|500|offline] [--route reviews]
const {parseArgs} = require('node:util');
const {startStandInServer} = require('./startStandInServer');

async function runCommand() {
  const {values} = parseArgs({
    options: {
      port: {type: 'string', default: '3100'},
      mode: {type: 'string', default: 'normal'},
      route: {type: 'string'},
    },
  });
  const server = await startStandInServer({port: Number(values.port)});
  server.setMode(values.mode, values.route);
  console.log(`Stand-in server: API_BASE_URL=${server.baseUrl}`);
}

runCommand().catch(error => {
  console.error(error.message);
  process.exit(1);
});
