import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { WebSocket } from 'ws';

import { expect, test } from './support/fixtures';

const SAME_ORIGIN = { 'Sec-Fetch-Site': 'same-origin' };

test.use({ baseURL: ({ server }, provide) => provide(server.url) });

test('serves a file whose name has URL syntax and emoji', async ({ phone, request }) => {
  const path = join(phone.storage.cacheDirectory, '100% #1? 🎤.txt');
  await phone.storage.writeText(path, 'content');

  const response = await request.get('/host/file', { params: { path }, headers: SAME_ORIGIN });

  expect(await response.text()).toBe('content');
});

test('refuses a file request from another site', async ({ phone, request }) => {
  const path = join(phone.storage.cacheDirectory, 'take.txt');
  await phone.storage.writeText(path, 'content');

  const response = await request.get('/host/file', {
    params: { path },
    headers: { 'Sec-Fetch-Site': 'cross-site' },
  });

  expect(response.status()).toBe(403);
});

test('refuses to read outside the data directory', async ({ media, request }) => {
  const path = await media.createFile('outside.txt', 'content');

  const response = await request.get('/host/file', { params: { path }, headers: SAME_ORIGIN });

  expect(await response.text()).toContain('is outside the data directory');
});

test('refuses to write through parent segments', async ({ media, request, server }) => {
  const outsidePath = await media.createFile('outside.txt', 'original');
  const path = `${server.dataDirectory}/${relative(server.dataDirectory, outsidePath)}`;

  await request.put('/host/file', { params: { path }, headers: SAME_ORIGIN, data: 'changed' });

  expect(await readFile(outsidePath, 'utf8')).toBe('original');
});

test('refuses a socket from another origin', async ({ server }) => {
  const socket = new WebSocket(new URL('/host/rpc', server.url), { origin: 'http://other.test' });

  await expect(once(socket, 'open')).rejects.toThrow('socket hang up');
});
