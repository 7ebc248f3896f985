import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  read,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {base64} from '@scure/base';

/** Resolves to the files of a system dialog, or to none if it is cancelled. */
async function waitForDialog(dialogPromise) {
  try {
    return await dialogPromise;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

// The picker speaks in percent-encoded URIs, react-native-fs in plain paths.
function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

// The system purges the caches directory, so a failed deletion is no error.
async function deletePaths(paths) {
  await Promise.allSettled(paths.map(path => unlink(path)));
}

async function readChunk(path, offset, length) {
  return base64.decode(await read(path, length, offset, 'base64'));
}

async function openCopy({name, size}, {localUri, copyError}) {
  const path = localUri ? convertUriToPath(localUri) : null;
  return {
    name,
    size: path ? (await stat(path)).size : size,
    async readBytes(offset, length) {
      // Android refuses to copy an empty file, and iOS reads a `length` of 0
      // as "to the end".
      if (length === 0) {
        return new Uint8Array(0);
      }
      if (path === null) {
        throw new Error(`keepLocalCopy failed for ${name}: ${copyError}`);
      }
      return readChunk(path, offset, length);
    },
  };
}

/** The system's pick and save dialogs, and their files in chunks. */
export const documents = {
  /**
   * Resolves to `{name, size}` for each chosen file; `size` may be null. Any
   * type can be chosen, because providers disagree on those of .zip and .md.
   */
  async pickFiles({allowsMultiple}) {
    const pickedFiles = await waitForDialog(
      pick({mode: 'import', allowMultiSelection: allowsMultiple}),
    );
    return pickedFiles.map(({uri, name, size}) => ({
      uri,
      name: name ?? uri,
      size,
    }));
  },

  /**
   * Resolves to `files`, each `{name, size, readBytes(offset, length)}`, and to
   * `close()`. They are local copies: a cloud provider's stream cannot seek.
   */
  async openFiles(pickedFiles) {
    const copies = await keepLocalCopy({
      // Two picked files can have the same name.
      files: pickedFiles.map(({uri}, index) => ({uri, fileName: `${index}`})),
      destination: 'cachesDirectory',
    });
    const paths = copies
      .filter(({localUri}) => localUri)
      .map(({localUri}) => convertUriToPath(localUri));
    const files = await Promise.all(
      pickedFiles.map((pickedFile, index) =>
        openCopy(pickedFile, copies[index]),
      ),
    );
    return {files, close: () => deletePaths(paths)};
  },

  /** Resolves to a temporary file to append to, save and then close. */
  async createFile(fileName, mimeType) {
    // iOS suggests the name of the source file, so its directory is unique.
    const directory = `${CachesDirectoryPath}/export-${Date.now()}`;
    const path = `${directory}/${fileName}`;
    await mkdir(directory);
    await writeFile(path, '');
    return {
      appendBytes: bytes => appendFile(path, base64.encode(bytes), 'base64'),

      /** Resolves to false if the user cancels. */
      async showSaveDialog() {
        const sourceUris = [encodeURI(`file://${path}`)];
        const [savedFile] = await waitForDialog(
          saveDocuments({sourceUris, fileName, mimeType, copy: true}),
        );
        if (savedFile?.error) {
          throw new Error(`saveDocuments failed: ${savedFile.error}`);
        }
        return savedFile !== undefined;
      },

      close: () => deletePaths([directory]),
    };
  },
};
