import { createWriteStream } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';

import send from 'send';

import { AppError } from '../../../src/native/errors';
import { confinePath } from '../../host/node-file-store';

function sendError(response: ServerResponse, error: NodeJS.ErrnoException): void {
  const code = error.code === 'ENOSPC' ? 'storage-full' : 'io-failed';
  response.statusCode = 500;
  response.end(new AppError(code, error.message).message);
}

/** Serves FILE_ROUTE for files in `dataDirectory`, and only to the preview's own pages. */
export function handleFileRequest(
  dataDirectory: string,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  if (request.headers['sec-fetch-site'] !== 'same-origin') {
    response.writeHead(403).end();
    return;
  }
  response.setHeader('Cache-Control', 'no-store');
  transferFile(dataDirectory, request, response).catch(error => sendError(response, error));
}

async function transferFile(
  dataDirectory: string,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const query = new URLSearchParams(request.url!.split('?')[1]);
  const path = confinePath(dataDirectory, query.get('path') ?? '');
  if (request.method === 'PUT') {
    const flags = query.has('position') ? 'r+' : 'w';
    await pipeline(
      request,
      createWriteStream(path, { flags, start: Number(query.get('position')) }),
    );
    response.end();
  } else {
    send(request, encodeURI(path), { dotfiles: 'allow' })
      .on('error', error => sendError(response, error))
      .pipe(response);
  }
}
