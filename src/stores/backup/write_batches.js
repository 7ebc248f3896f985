import {runInAction} from 'mobx';
import {FileError} from '../../storage/FileError';

// Few enough for one transaction of the write queue, with the records that
// change along with them.
const BATCH_WRITE_COUNT = 100;

/**
 * Calls the functions in `writes` in order. Each batch is in storage before the
 * next one starts, so a full disk stops the work early.
 */
export async function writeBatches(rootStore, writes, context) {
  context.startStep('adding', {isCancellable: false});
  let doneCount = 0;
  // It flushes even with no `writes`: an earlier attempt's may still be queued.
  do {
    const batch = writes.slice(doneCount, doneCount + BATCH_WRITE_COUNT);
    runInAction(() => batch.forEach(applyWrite => applyWrite()));
    if (!(await rootStore.flushWrites())) {
      throw new FileError('storageFull', `batch at ${doneCount} is unwritten`);
    }
    doneCount += batch.length;
    await context.reportProgress(doneCount / Math.max(1, writes.length));
  } while (doneCount < writes.length);
}
