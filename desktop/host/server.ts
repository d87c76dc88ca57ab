import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import sirv from 'sirv';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Biometrics } from '~/types/biometrics';
import { HOST_FILES_PATH, HOST_SOCKET_PATH, HOST_TAKEN_OVER } from '~/types/host';
import { MEGABYTE } from '~/types/limits';
import { createDesktopBrowser, type NetworkOptions } from '../services/browser';
import { folderFiles } from '../services/files';
import { filesFolderOf } from '../services/platform';
import { serveConnection } from './connection';

const MAX_MESSAGE_BYTES = 512 * MEGABYTE;
const SAMPLE_PATH = '/sample/';
const NO_BIOMETRICS: Biometrics = { enrolment: async () => 'none', checkOwner: async () => 'failed' };

export interface HostOptions {
  projectFolder: string;
  dataFolder: string;
  port?: number;
  network?: NetworkOptions;
  /** Only tests have any. */
  biometrics?: Biometrics;
}

export interface Host {
  /** Holds this run's secret, without which a page gets no services. */
  appUrl: string;
  sampleUrl: string;
  close(): Promise<void>;
}

/** Serves the app's web build on loopback, and a phone's services to the one page that holds the secret. */
export async function startHost(options: HostOptions): Promise<Host> {
  const { projectFolder, dataFolder, port = 0, network, biometrics = NO_BIOMETRICS } = options;
  const secret = randomBytes(24).toString('hex');
  const browser = createDesktopBrowser(network);
  const files = folderFiles(filesFolderOf(dataFolder));
  const serveApp = sirv(join(projectFolder, 'dist/web'), { single: true, dev: true });
  const serveSample = sirv(join(projectFolder, 'desktop'), { dev: true });
  let current: { socket: WebSocket; release(): void } | undefined;

  /** The request's query, if it asks for `path` with the secret. */
  function authorized(request: IncomingMessage, path: string): URLSearchParams | null {
    const [asked, query] = (request.url ?? '').split('?');
    const parameters = new URLSearchParams(query);
    const offered = Buffer.from(parameters.get('secret') ?? '');
    const matches = offered.length === secret.length && timingSafeEqual(offered, Buffer.from(secret));
    return asked === path && matches ? parameters : null;
  }

  async function serveFile(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const path = authorized(request, HOST_FILES_PATH)?.get('path');
    const exists = path && (await files.read(path, 0, 1).catch(() => null));
    if (!path || !exists) return void response.writeHead(path ? 404 : 403).end();
    response.writeHead(200, {
      // Browsers recognise every other kind of picture by its bytes.
      'content-type': path.endsWith('.svg') ? 'image/svg+xml' : 'application/octet-stream',
      // Stored SVG and HTML never run.
      'content-security-policy': "sandbox; default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    });
    // A backup can be larger than memory. Reading its first byte has shown that the path is inside the folder.
    await pipeline(createReadStream(resolve(filesFolderOf(dataFolder), path)), response).catch(() => undefined);
  }

  const server = createServer((request, response) => {
    const path = request.url ?? '';
    if (path.startsWith(`${HOST_FILES_PATH}?`)) void serveFile(request, response);
    else if (/^\/sample(\/[\w-]*(\.\w+)?)?(\?|$)/.test(path)) serveSample(request, response);
    else serveApp(request, response);
  });

  function release(): void {
    current?.release();
    current?.socket.close(HOST_TAKEN_OVER);
    current = undefined;
  }

  const sockets = new WebSocketServer({
    server,
    maxPayload: MAX_MESSAGE_BYTES,
    verifyClient: ({ req }: { req: IncomingMessage }) => authorized(req, HOST_SOCKET_PATH) !== null,
  });
  sockets.on('connection', (socket) => {
    // A device runs one copy of the app, so the newest tab takes over.
    release();
    current = { socket, release: serveConnection(socket, { browser, dataFolder, biometrics }) };
    socket.on('close', () => current?.socket === socket && release());
    socket.on('error', () => socket.terminate());
  });

  server.listen(port, '127.0.0.1');
  await once(sockets, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    appUrl: `${origin}/#secret=${secret}`,
    sampleUrl: origin + SAMPLE_PATH,
    async close() {
      sockets.clients.forEach((socket) => socket.terminate());
      release();
      server.closeAllConnections();
      server.close();
      await browser.close();
    },
  };
}
