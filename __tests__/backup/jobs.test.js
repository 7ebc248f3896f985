import {autorun, when} from 'mobx';
import {destroy} from 'mobx-state-tree';
import {buildTakeoutFile} from '../../test/backup/files';
import {importFiles} from '../../test/backup/jobs';
import {createTestStore} from '../../test/store';

const TAKEOUT_FILE = buildTakeoutFile(
  ['A', 'B', 'C', 'D'].map(title => ({title})),
);

function runAtStep(job, step, callback) {
  when(() => job.state.step === step, callback);
}

/** Makes every unit of work use up a job's time slice. */
function simulateSlowPhone() {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 100));
}

afterEach(() => Date.now.mockRestore?.());

test('long work reports its progress', async () => {
  const {store} = await createTestStore();
  const states = [];
  const job = store.backupStore.importJob;
  autorun(() => states.push(job.state));
  simulateSlowPhone();

  await importFiles(store, [TAKEOUT_FILE]);

  const progressValues = states
    .filter(({step}) => step === 'reading')
    .map(({progress}) => progress);
  expect([...new Set(progressValues)]).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('long work lets other events run', async () => {
  const {store} = await createTestStore();
  simulateSlowPhone();

  const importPromise = importFiles(store, [TAKEOUT_FILE]);
  await new Promise(resolve => setTimeout(resolve));

  expect(store.backupStore.importJob.state.status).toBe('running');
  await importPromise;
});

test('cancelling while files are read adds nothing and closes them', async () => {
  const {store, services} = await createTestStore();
  const job = store.backupStore.importJob;
  runAtStep(job, 'reading', () => job.dismiss());

  const state = await importFiles(store, [TAKEOUT_FILE]);

  expect(state).toEqual({status: 'idle'});
  expect(store.noteStore.activeNotes).toEqual([]);
  expect(services.documents.openFileCount).toBe(0);
});

test('a job that is adding notes finishes when it is dismissed', async () => {
  const {store} = await createTestStore();
  const job = store.backupStore.importJob;
  runAtStep(job, 'adding', () => job.dismiss());

  const {result} = await importFiles(store, [TAKEOUT_FILE]);

  expect(result.counts.addedNotes).toBe(4);
});

test('a second start opens no second dialog', async () => {
  const {store, services} = await createTestStore();
  const job = store.backupStore.importJob;
  const pickFiles = jest.spyOn(services.documents, 'pickFiles');

  await Promise.all([job.start(), job.start()]);

  expect(pickFiles).toHaveBeenCalledTimes(1);
});

test('a job stops when its store is destroyed', async () => {
  const {store} = await createTestStore();

  const importPromise = importFiles(store, [TAKEOUT_FILE]);
  destroy(store);

  expect(await importPromise).toEqual({status: 'idle'});
});
