import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A loopback TCP proxy that stands for one client's network link to `targetPort`. */
export async function startNetworkProxy(targetPort: number, targetHost = '127.0.0.1') {
  const sockets = new Set<Socket>();
  const link = { isOnline: true, responseDelayMs: 0 };
  const server = createServer({ noDelay: true }, (client) => {
    if (!link.isOnline) return void client.destroy();
    const target = connect({ port: targetPort, host: targetHost, noDelay: true });
    client.pipe(target);
    target.on('data', (data) => setTimeout(() => client.write(data), link.responseDelayMs));
    target.on('close', () => setTimeout(() => client.end(), link.responseDelayMs));
    client.on('close', () => target.destroy());
    for (const socket of [client, target]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  function setOnline(isOnline: boolean) {
    link.isOnline = isOnline;
    if (!isOnline) for (const socket of sockets) socket.destroy();
  }

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    setOnline,
    setResponseDelay(delayMs: number) {
      link.responseDelayMs = delayMs;
    },
    close() {
      setOnline(false);
      server.close();
    },
  };
}
