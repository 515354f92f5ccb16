const ERROR_CODES = [
  'audio-unavailable',
  'camera-unavailable',
  'cancelled',
  'cloud-only',
  'corrupt-analysis',
  'empty-recording',
  'file-missing',
  'interrupted',
  'io-failed',
  'newer-format',
  'no-audio',
  'photos-denied',
  'storage-full',
  'too-long',
  'unknown',
  'unsupported-format',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/**
 * The message is "[code] detail". Native errors have the same form, because only their message
 * crosses into JavaScript.
 */
export class AppError extends Error {
  constructor(code: ErrorCode, detail: string) {
    super(`[${code}] ${detail}`);
  }
}

const ERROR_CODE_PATTERN = new RegExp(`\\[(${ERROR_CODES.join('|')})\\]`);

export function getErrorCode(error: unknown): ErrorCode {
  const match = ERROR_CODE_PATTERN.exec(String(error));
  return match ? (match[1] as ErrorCode) : 'unknown';
}

/** Waits for work whose failure costs nothing, such as cleanup that the next launch repeats. */
export async function ignoreFailure(work: Promise<unknown> | undefined): Promise<void> {
  await Promise.allSettled([work]);
}
