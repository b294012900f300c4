import {once} from 'node:events';
import {connect, createServer} from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards loopback connections to the test database, and simulates its outages. */
export async function startTcpProxy(testContext, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {
    host: url.hostname,
    port: Number(url.port || DEFAULT_POSTGRES_PORT),
  };
  const sockets = new Set();
  let mode = 'forwarding';

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', data => mode === 'forwarding' && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
  }

  function resetConnections() {
    mode = 'resetting';
    sockets.forEach(socket => socket.destroy());
    sockets.clear();
  }

  const server = createServer(clientSocket => {
    if (mode === 'resetting') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(target);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => {
    resetConnections();
    server.close();
  });

  url.host = `127.0.0.1:${server.address().port}`;
  return {
    databaseUrl: url.href,
    resetConnections,
    dropPackets() {
      mode = 'dropping';
    },
    resumeForwarding() {
      mode = 'forwarding';
    },
  };
}
