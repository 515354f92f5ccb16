import { createStore } from 'zustand';

import type { RecordingEnd } from '../../native/audio-module';
import { getErrorCode, ignoreFailure, type ErrorCode } from '../../native/errors';
import type { RecordingDraft } from '../../projects/services';
import type { CaptureSource } from './capture-source';

/** Record and Stop are one button, so an earlier stop is the second half of a double tap. */
const MIN_TAKE_SEC = 0.5;

interface FinishedTake {
  draft: RecordingDraft;
  end: RecordingEnd;
}

export type TakeState =
  | { status: 'ready' | 'starting' | 'recording' | 'saving' | 'discarding' | 'discarded' }
  | { status: 'saved'; projectId: string; end: RecordingEnd }
  /** The take is still on disk. */
  | { status: 'save-failed'; errorCode: ErrorCode; take: FinishedTake }
  /** There is no take to keep. */
  | { status: 'failed'; errorCode: ErrorCode };

/** Records one take. Whatever ends the recording, it is saved unless `discardTake` was called. */
export class TakeRecorder {
  readonly store = createStore<TakeState>(() => ({ status: 'ready' }));

  constructor(
    readonly source: CaptureSource,
    private readonly createDraft: () => Promise<RecordingDraft>,
  ) {}

  async recordTake(): Promise<void> {
    if (!this.hasStatus('ready')) {
      return;
    }
    this.setState({ status: 'starting' });
    try {
      const draft = await this.createDraft();
      const end = this.hasStatus('starting') ? await this.captureInto(draft) : 'stopped';
      await (this.hasStatus('discarding')
        ? this.deleteDraft(draft)
        : this.saveTake({ draft, end }));
    } catch (error) {
      this.reportFailure(error);
    }
  }

  stopTake(): void {
    if (this.hasStatus('recording') && this.source.getDurationSec() >= MIN_TAKE_SEC) {
      this.setState({ status: 'saving' });
      this.source.stopRecording();
    }
  }

  discardTake(): void {
    const state = this.store.getState();
    if (state.status === 'recording') {
      this.setState({ status: 'discarding' });
      this.source.stopRecording();
    } else if (state.status === 'save-failed') {
      this.deleteDraft(state.take.draft);
    }
  }

  /** Saves a kept take again, or gets ready for a new one. */
  retryTake(): void {
    const state = this.store.getState();
    if (state.status === 'save-failed') {
      this.saveTake(state.take);
    } else if (state.status === 'failed') {
      this.setState({ status: 'ready' });
    }
  }

  /** For unmounting: a take in progress stops and is saved, and one that is starting never does. */
  close(): void {
    if (this.hasStatus('starting')) {
      this.setState({ status: 'discarding' });
    }
    this.source.stopRecording();
  }

  private async captureInto(draft: RecordingDraft): Promise<RecordingEnd> {
    this.setState({ status: 'recording' });
    try {
      return await this.source.recordTake(draft.outputPath);
    } catch (error) {
      await ignoreFailure(draft.discard());
      throw error;
    }
  }

  private async saveTake(take: FinishedTake): Promise<void> {
    this.setState({ status: 'saving' });
    try {
      this.setState({ status: 'saved', projectId: await take.draft.save(), end: take.end });
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'empty-recording') {
        this.setState({
          status: 'failed',
          errorCode: take.end === 'full' ? 'storage-full' : errorCode,
        });
      } else {
        this.setState({ status: 'save-failed', errorCode, take });
      }
    }
  }

  private async deleteDraft(draft: RecordingDraft): Promise<void> {
    this.setState({ status: 'discarding' });
    try {
      await draft.discard();
      this.setState({ status: 'discarded' });
    } catch (error) {
      this.reportFailure(error);
    }
  }

  private reportFailure(error: unknown): void {
    this.setState({ status: 'failed', errorCode: getErrorCode(error) });
  }

  private hasStatus(status: TakeState['status']): boolean {
    return this.store.getState().status === status;
  }

  private setState(state: TakeState): void {
    this.store.setState(state, true);
  }
}
