import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { createBirpc } from 'birpc';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { type WebSocket, WebSocketServer } from 'ws';

import { confinePath } from '../../host/node-file-store';
import { FILE_ROUTE, RPC_OPTIONS, RPC_ROUTE } from '../transport/protocol';
import { openEngineSession, type ProgressFunctions } from './engine-session';
import { handleFileRequest } from './file-handler';
import { createStorageFunctions } from './storage-functions';

/** Browsers let any site open a WebSocket to any host, but always name the site in Origin. */
function isOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  return ['127.0.0.1', 'localhost'].some(
    hostname => headers.origin === `http://${hostname}:${socket.localPort}`,
  );
}

function serveConnection(dataDirectory: string, socket: WebSocket): void {
  const page = createBirpc<ProgressFunctions>(
    {},
    {
      ...RPC_OPTIONS,
      eventNames: ['reportAnalysisProgress', 'reportRenderProgress'],
      post: bytes => socket.send(bytes),
      on: listener => socket.on('message', listener),
    },
  );
  const engineSession = openEngineSession(path => confinePath(dataDirectory, path), page);
  Object.assign(page.$functions, engineSession.functions, createStorageFunctions(dataDirectory));
  socket.on('close', engineSession.close);
}

/** Gives the page the engine and `dataDirectory`, in `vite` and in `vite preview` alike. */
export function createHostPlugin(dataDirectory: string): Plugin {
  function attachHost({ httpServer, middlewares }: ViteDevServer | PreviewServer): void {
    const socketServer = new WebSocketServer({ noServer: true });
    httpServer!.on('upgrade', (request: IncomingMessage, stream: Duplex, head: Buffer) => {
      // Other upgrades belong to Vite's own socket.
      if (request.url !== RPC_ROUTE) {
        return;
      }
      if (isOwnOrigin(request)) {
        socketServer.handleUpgrade(request, stream, head, socket =>
          serveConnection(dataDirectory, socket),
        );
      } else {
        stream.destroy();
      }
    });
    middlewares.use(FILE_ROUTE, (request, response) =>
      handleFileRequest(dataDirectory, request, response),
    );
  }
  return { name: 'host', configureServer: attachHost, configurePreviewServer: attachHost };
}
