function pickFiles({allowsMultiple}) {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = allowsMultiple;
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = () => resolve(Array.from(input.files));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

async function openFiles(pickedFiles) {
  const files = pickedFiles.map(file => ({
    name: file.name,
    size: file.size,
    async readBytes(offset, length) {
      const chunk = file.slice(offset, offset + length);
      return new Uint8Array(await chunk.arrayBuffer());
    },
  }));
  return {files, async close() {}};
}

async function createFile(fileName, mimeType) {
  const chunks = [];
  return {
    async appendBytes(bytes) {
      chunks.push(bytes);
    },
    async showSaveDialog() {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob(chunks, {type: mimeType}));
      link.download = fileName;
      link.click();
      return true;
    },
    async close() {},
  };
}

/** A file input and a download stand in for the system's dialogs. */
export function createBackupServices() {
  return {documents: {pickFiles, openFiles, createFile}};
}
