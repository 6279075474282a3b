import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Stands before the server, and after `upgrade` serves its app as a build with another title. */
export async function startUpgradableServer(serverUrl: string) {
  let title: string | null = null;
  const edits: Record<string, (text: string) => string> = {
    '/index.html': (html) => html.replace(/<title>.*<\/title>/, `<title>${title}</title>`),
    '/sw.js': (worker) => worker.replace(/(url:"index\.html",revision:")\w+/, '$1next'),
  };

  const proxy = createServer(async (incoming, outgoing) => {
    const url = new URL(incoming.url!, serverUrl);
    const edit = title && edits[url.pathname];
    if (edit) {
      const original = await fetch(url);
      outgoing
        .writeHead(200, { 'content-type': original.headers.get('content-type')! })
        .end(edit(await original.text()));
      return;
    }
    const relayed = request(url, { method: incoming.method, headers: incoming.headers }, (answer) =>
      answer.pipe(outgoing.writeHead(answer.statusCode!, answer.headers))
    );
    incoming.pipe(relayed).on('error', () => outgoing.destroy());
    outgoing.on('close', () => relayed.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    upgrade: (newTitle: string) => void (title = newTitle),
    stop: () => proxy.close().closeAllConnections(),
  };
}
