// Fetches blocks for the speaker's processor off the main thread, where a slow render would cause gaps.

import { host } from '../transport/host';
import { BLOCK_FRAMES } from './speaker-queue';

self.onmessage = ({ ports: [processorPort] }) => {
  processorPort.onmessage = async () =>
    processorPort.postMessage(await host.renderPlayerFrames(BLOCK_FRAMES));
};
