import { decode, encode } from 'cborg/extended';

import type { EngineFunctions } from '../server/engine-session';
import type { StorageFunctions } from '../server/storage-functions';

/** A WebSocket for calls, because the engine relies on their order. */
export const RPC_ROUTE = '/host/rpc';

/**
 * HTTP for file contents. GET reads `?path`, with ranges. PUT replaces it, or with `&position`
 * writes into it at that byte offset.
 */
export const FILE_ROUTE = '/host/file';

export type HostFunctions = EngineFunctions & StorageFunctions;

/** CBOR keeps typed arrays, errors and undefined. A render may take any time, so no timeout. */
export const RPC_OPTIONS = {
  serialize: encode,
  deserialize: (bytes: ArrayBuffer): unknown => decode(new Uint8Array(bytes)),
  timeout: -1,
};
