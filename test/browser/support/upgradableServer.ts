import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Proxies `serverUrl`. After `upgrade()` it serves a new build, marked `data-release="next"`. */
export async function startUpgradableServer(serverUrl: string) {
  let isUpgraded = false;
  const edits: Record<string, (text: string) => string> = {
    '/index.html': (html) => html.replace('<html', '<html data-release="next"'),
    '/sw.js': (worker) => worker.replace(/(url:"index\.html",revision:")\w+/, '$1next'),
  };

  const proxy = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url!, serverUrl);
    const edit = isUpgraded && edits[url.pathname];
    if (edit) {
      const original = await fetch(url);
      outgoing
        .writeHead(200, { 'content-type': original.headers.get('content-type')! })
        .end(edit(await original.text()));
      return;
    }
    const upstreamRequest = request(
      url,
      { method: incoming.method, headers: incoming.headers },
      (response) => response.pipe(outgoing.writeHead(response.statusCode!, response.headers))
    );
    incoming.pipe(upstreamRequest).on('error', () => outgoing.destroy());
    outgoing.on('close', () => upstreamRequest.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    upgrade: () => void (isUpgraded = true),
    stop: () => proxy.close().closeAllConnections(),
  };
}
