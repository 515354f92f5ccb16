export interface StorageOperation {
  /** The method's name, such as `writeText` or `setItem`. */
  name: string;
  /** The path or key. */
  target: string;
  isWrite: boolean;
}

export interface ScheduledFault {
  /** 0 is the next operation. */
  operationIndex: number;
  /** After `terminate`, no later operation has any effect. */
  type: 'fail' | 'terminate';
  /** How much of the operation happens first, from 0 to 1. */
  completedFraction: number;
}

/** Decides which operations of the fake file store and key-value store fail. */
export class StorageFaults {
  /** Every operation since launch. */
  readonly operations: StorageOperation[] = [];
  /** True once the operation of `scheduleFault` has been reached. */
  hasFaulted = false;
  private isTerminated = false;
  private scheduledFault: ScheduledFault | undefined;
  private shouldFail: ((operation: StorageOperation) => boolean) | undefined;

  /** Matching operations reject without effect until `clear` is called. */
  failWhen(shouldFail: (operation: StorageOperation) => boolean): void {
    this.shouldFail = shouldFail;
  }

  scheduleFault(fault: ScheduledFault): void {
    const operationIndex = this.operations.length + fault.operationIndex;
    this.scheduledFault = { ...fault, operationIndex };
  }

  clear(): void {
    this.shouldFail = undefined;
    this.scheduledFault = undefined;
  }

  terminate(): void {
    this.isTerminated = true;
  }

  /** `applyPartially` leaves what an interrupted operation would. An atomic one has none. */
  async runOperation<Result>(
    operation: StorageOperation,
    apply: () => Result,
    applyPartially?: (completedFraction: number) => void,
  ): Promise<Result> {
    // Native calls are asynchronous, so concurrent callers interleave.
    await Promise.resolve();
    const operationIndex = this.operations.push(operation) - 1;
    const fault = this.scheduledFault;
    if (fault?.operationIndex === operationIndex && !this.isTerminated) {
      this.hasFaulted = true;
      this.isTerminated = fault.type === 'terminate';
      applyPartially?.(fault.completedFraction);
    } else if (!this.isTerminated && !this.shouldFail?.(operation)) {
      return apply();
    }
    throw new Error(`ENOENT: ${operation.name} failed for ${operation.target}`);
  }
}
