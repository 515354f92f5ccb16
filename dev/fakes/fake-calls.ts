import { AppError, type ErrorCode } from '../../src/native/errors';

export type CallName =
  | 'analyze'
  | 'copyLibraryVideo'
  | 'copyPickedFile'
  | 'createStillVideo'
  | 'createThumbnail'
  | 'decodeAudio'
  | 'encodeAudio'
  | 'estimateDurationSec'
  | 'listVideos'
  | 'openPlayer'
  | 'pickFile'
  | 'probeMedia'
  | 'render'
  | 'replaceVideoAudio'
  | 'saveFile'
  | 'saveVideo'
  | 'shareFile'
  | 'startOutput'
  | 'startRecording';

type ProgressListener = (fraction: number) => void;

/** A native call that stays pending until the test ends it or the app cancels it. */
export interface HeldCall {
  /** Resolves when the app has made the call. */
  started: Promise<void>;
  reportProgress: ProgressListener;
  finish(): void;
  fail(code: ErrorCode): void;
}

interface Hold extends HeldCall {
  /** Resolves with the error code, if any, once the call may continue. */
  start(onProgress?: ProgressListener): Promise<ErrorCode | undefined>;
}

function createDeferred<Value>(): { promise: Promise<Value>; resolve(value: Value): void } {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>(resolvePromise => (resolve = resolvePromise));
  return { promise, resolve };
}

function createHold(): Hold {
  const start = createDeferred<void>();
  const outcome = createDeferred<ErrorCode | undefined>();
  let progressListener: ProgressListener | undefined;
  return {
    started: start.promise,
    reportProgress: fraction => progressListener?.(fraction),
    finish: () => outcome.resolve(undefined),
    fail: outcome.resolve,
    start(onProgress) {
      progressListener = onProgress;
      start.resolve();
      return outcome.promise;
    },
  };
}

/** Every slow native call passes through here. It succeeds at once unless a test intervenes. */
export class FakeCalls {
  /** The calls since launch, in order. */
  readonly names: CallName[] = [];
  private readonly nextHolds = new Map<CallName, Hold>();
  private readonly heldTasks = new Map<number, Hold>();

  holdNext(name: CallName): HeldCall {
    const hold = createHold();
    this.nextHolds.set(name, hold);
    return hold;
  }

  failNext(name: CallName, code: ErrorCode): void {
    this.holdNext(name).fail(code);
  }

  cancelTask(taskId: number): void {
    this.heldTasks.get(taskId)?.fail('cancelled');
  }

  async runCall(name: CallName, taskId?: number, onProgress?: ProgressListener): Promise<void> {
    this.names.push(name);
    const hold = this.nextHolds.get(name);
    this.nextHolds.delete(name);
    if (hold && taskId !== undefined) {
      this.heldTasks.set(taskId, hold);
    }
    const errorCode = await hold?.start(onProgress);
    if (errorCode) {
      throw new AppError(errorCode, `${name} did not finish`);
    }
    onProgress?.(1);
  }
}
