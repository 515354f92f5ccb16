import type { DeliveryOutcome, OutgoingFile } from '../../../src/native/share-sheet';
import { FILE_ROUTE } from './protocol';

export function getFileUrl(path: string): string {
  return `${FILE_ROUTE}?${new URLSearchParams({ path })}`;
}

/** The body of an error response is the message of an AppError. */
async function fetchBlob(url: string, options?: RequestInit): Promise<Blob> {
  const response = await fetch(url, options);
  if (!response.ok) {
    throw new Error(await response.text());
  }
  return response.blob();
}

/** Reads from byte `start` up to, but not including, byte `end`. */
export async function readFileRange(path: string, start: number, end: number): Promise<Uint8Array> {
  const headers = { Range: `bytes=${start}-${end - 1}` };
  return new Uint8Array(await (await fetchBlob(getFileUrl(path), { headers })).arrayBuffer());
}

export async function writeFile(path: string, body: Blob): Promise<void> {
  await fetchBlob(getFileUrl(path), { method: 'PUT', body });
}

/** The file must exist. A gap before `position` reads as zeros. */
export async function writeFileAt(path: string, position: number, body: Blob): Promise<void> {
  await fetchBlob(`${getFileUrl(path)}&position=${position}`, { method: 'PUT', body });
}

/** Downloads from a Blob, so that the app may delete the file as soon as this resolves. */
export async function downloadFile({ path, fileName }: OutgoingFile): Promise<DeliveryOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchBlob(getFileUrl(path)));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'completed';
}
