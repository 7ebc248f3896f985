import {observable, runInAction} from 'mobx';
import {FileError} from '../../storage/FileError';

// A timer fires on the next frame at the earliest, so a shorter slice would
// spend most of a job waiting.
const SLICE_DURATION_MS = 32;

const IDLE_STATE = {status: 'idle'};

/** What a running task uses to report progress and to share the thread. */
class JobContext {
  isCancelled = false;
  sliceStartTime = Date.now();
  resolveConfirmation = null;

  constructor(onState) {
    this.onState = onState;
  }

  /** `step` names the message that is shown with the progress bar. */
  startStep(step, {isCancellable = true} = {}) {
    this.throwIfCancelled();
    this.stepState = {status: 'running', step, isCancellable, progress: 0};
    this.onState(this.stepState);
  }

  /** Yields the thread if the slice is used up, and rejects once cancelled. */
  reportProgress = async progress => {
    this.throwIfCancelled();
    if (Date.now() - this.sliceStartTime >= SLICE_DURATION_MS) {
      this.onState({...this.stepState, progress});
      await new Promise(resolve => setTimeout(resolve));
      this.sliceStartTime = Date.now();
      this.throwIfCancelled();
    }
  };

  async waitForConfirmation(preview) {
    this.throwIfCancelled();
    await new Promise(resolve => {
      this.resolveConfirmation = resolve;
      this.onState({status: 'confirming', preview});
    });
    this.throwIfCancelled();
  }

  cancel() {
    this.isCancelled = true;
    this.resolveConfirmation?.();
  }

  throwIfCancelled() {
    if (this.isCancelled) {
      throw new Error('job was cancelled');
    }
  }
}

/**
 * Runs one long task at a time. Its observable `state` is one of
 * `{status: 'idle'}`, `{status: 'running', step, progress, isCancellable}`,
 * `{status: 'confirming', preview}`, `{status: 'done', result}` and
 * `{status: 'failed', errorCode}`.
 */
export class Job {
  stateBox = observable.box(IDLE_STATE, {deep: false});
  context = null;

  /** `runTask(context)` resolves to a result, or to null if the user backs out. */
  constructor(runTask) {
    this.runTask = runTask;
  }

  get state() {
    return this.stateBox.get();
  }

  setState(state) {
    runInAction(() => this.stateBox.set(state));
  }

  /** Closing the picker keeps an earlier result, with its list of skipped files. */
  getCancelledState() {
    return this.state.status === 'done' ? this.state : IDLE_STATE;
  }

  /** Resolves when the task has ended, however it ends. */
  async start() {
    if (this.context) {
      return;
    }
    const context = new JobContext(state => this.setState(state));
    this.context = context;
    const endState = await this.runTask(context).then(
      result => (result ? {status: 'done', result} : this.getCancelledState()),
      error => ({
        status: 'failed',
        errorCode: error instanceof FileError ? error.code : 'unexpected',
      }),
    );
    if (!context.isCancelled) {
      this.context = null;
      this.setState(endState);
    }
  }

  confirm() {
    this.context?.resolveConfirmation();
  }

  /** Returns to idle, unless the task is in a step that must finish. */
  dismiss() {
    const {status, isCancellable} = this.state;
    if (status !== 'running' || isCancellable) {
      this.abort();
    }
  }

  abort() {
    this.context?.cancel();
    this.context = null;
    this.setState(IDLE_STATE);
  }
}
