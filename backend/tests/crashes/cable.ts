import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy in front of a test's own PostgreSQL database, which the test can break. */
export async function cableTo(databaseUrl: string) {
  const address = new URL(databaseUrl);
  const target = { host: address.hostname, port: Number(address.port || 5432) };
  const sockets = new Set<Socket>();
  const cutAll = () => sockets.forEach((socket) => socket.destroy());
  let state: 'whole' | 'unplugged' | 'silent' = 'whole';
  let cutsAt: ((packet: Buffer) => boolean) | undefined;

  function carry(from: Socket, to: Socket) {
    sockets.add(from.setNoDelay());
    from.on('error', () => undefined);
    from.on('close', () => sockets.delete(from) && state !== 'silent' && to.destroy());
    from.on('data', (packet) => {
      if (cutsAt?.(packet)) cutAll();
      else if (state === 'whole') to.write(packet);
    });
  }
  const proxy = createServer((near) => {
    if (state === 'unplugged') return near.resetAndDestroy();
    const far = connect(target);
    carry(near, far);
    carry(far, near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    proxy.close();
    cutAll();
  });
  address.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: address.href,
    unplug() {
      state = 'unplugged';
      cutAll();
    },
    /** Nothing passes, and neither end is told. */
    silence: () => void (state = 'silent'),
    /** Cuts every connection in place of passing such a packet, in either direction. */
    cutAt: (test: (packet: Buffer) => boolean) => void (cutsAt = test),
    mend: () => void ([state, cutsAt] = ['whole', undefined]),
  };
}
