import { resolve } from 'node:path';

/** Holds the preview's data, its bundle, Vite's cache and the end-to-end test results. */
export const PREVIEW_DIRECTORY = resolve(process.env.PREVIEW_DIRECTORY ?? '.preview');
