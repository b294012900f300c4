const {once} = require('node:events');
const net = require('node:net');
const {SetupError} = require('./SetupError');

/** Listens on `port` and closes again. Returns the port, which the system chooses for 0. */
async function probePort(host, port) {
  const server = net.createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

function findFreePort() {
  return probePort('127.0.0.1', 0);
}

async function checkPortIsFree({host, port, variableName}) {
  try {
    await probePort(host, port);
  } catch (error) {
    throw new SetupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to a free port.`
        : `Cannot listen on ${host}:${port} (${error.code}). Set HOST to an address of this computer and ${variableName} to a port above 1023.`,
    );
  }
}

module.exports = {checkPortIsFree, findFreePort};
