import {getEnv} from 'mobx-state-tree';
import {FileError} from '../../storage/FileError';
import {checkFileType, listNoteSources} from '../../storage/read_note_files';
import {ImportPlan} from './ImportPlan';
import {writeBatches} from './write_batches';

function getSkipReason(error) {
  return error instanceof FileError ? error.code : 'readFailed';
}

// Opening a file copies it, so one that will not be read is left out first.
function selectReadableFiles(pickedFiles, plan) {
  return pickedFiles.filter(pickedFile => {
    try {
      checkFileType(pickedFile);
      return true;
    } catch (error) {
      plan.skipFile(pickedFile.name, getSkipReason(error));
      return false;
    }
  });
}

/** Adds the notes of `file` to `plan`. A fault skips only what it affects. */
async function planFile(file, plan, reportProgress) {
  const sources = await listNoteSources(file, () => reportProgress(0));
  const failures = [];
  for (const [index, source] of sources.entries()) {
    const importedNote = await source.readNote().catch(error => {
      failures.push({name: source.name, reason: getSkipReason(error)});
    });
    await reportProgress((index + 1) / sources.length);
    if (importedNote) {
      plan.addNote(source.name, importedNote);
    }
  }
  const foreignCount = failures.filter(
    ({reason}) => reason === 'notKeepNote',
  ).length;
  if (foreignCount === sources.length) {
    plan.skipFile(file.name, 'notKeepNote');
  } else {
    failures.forEach(({name, reason}) => plan.skipFile(name, reason));
  }
}

async function planFiles(files, plan, context) {
  context.startStep('reading');
  for (const [index, file] of files.entries()) {
    try {
      await planFile(file, plan, progress =>
        context.reportProgress((index + progress) / files.length),
      );
    } catch (error) {
      context.throwIfCancelled();
      plan.skipFile(file.name, getSkipReason(error));
    }
  }
}

// A restore that is running as well may have added an edited `note` by now.
function addMissingNote(noteStore, note) {
  if (!noteStore.getNote(note.id)) {
    noteStore.admitNote(note);
  }
}

/** Has the user pick files, reads them all, and only then adds their notes. */
export async function importNotes(rootStore, context) {
  const {documents} = getEnv(rootStore);
  const pickedFiles = await documents.pickFiles({allowsMultiple: true});
  if (pickedFiles.length === 0) {
    return null;
  }
  context.startStep('opening');
  const plan = new ImportPlan(rootStore);
  const {files, close} = await documents.openFiles(
    selectReadableFiles(pickedFiles, plan),
  );
  try {
    await planFiles(files, plan, context);
  } finally {
    await close();
  }
  const writes = plan
    .listNotes()
    .map(note => () => addMissingNote(rootStore.noteStore, note));
  await writeBatches(rootStore, writes, context);
  return plan.buildSummary();
}
