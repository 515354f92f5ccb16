import { createBirpc } from 'birpc';

import type { ProgressFunctions } from '../server/engine-session';
import { type HostFunctions, RPC_OPTIONS, RPC_ROUTE } from './protocol';

const socket = new WebSocket(`ws://${location.host}${RPC_ROUTE}`);
socket.binaryType = 'arraybuffer';
const socketOpened = new Promise(resolve => socket.addEventListener('open', resolve));

/** The functions of the Vite process. */
export const host = createBirpc<HostFunctions, Partial<ProgressFunctions>>(
  {},
  {
    ...RPC_OPTIONS,
    post: bytes => socketOpened.then(() => socket.send(bytes)),
    on: listener => socket.addEventListener('message', event => listener(event.data)),
  },
);
