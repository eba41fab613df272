import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

interface PreviewServer {
  url: string;
  close: () => void;
}

/** Serves dev/dist on a free loopback port, unless PREVIEW_URL names a running preview. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL)
    return { url: process.env.PREVIEW_URL, close: () => undefined };

  const server = createServer(sirv('dev/dist', { dotfiles: true }));
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => server.close() };
}
