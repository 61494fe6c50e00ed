import { Directory, File, Paths } from 'expo-file-system';

// Callers store paths relative to this directory, because iOS moves it when the app is updated.
const ROOT_DIRECTORY_NAME = 'naranhi';

function getFile(path) {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getTemporaryFile(path) {
  return getFile(`${path}.tmp`);
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

export function createStorage() {
  return {
    /** `moveSync` deletes the destination first, so a crash can leave only the temporary file. */
    readText(path) {
      const file = [getFile(path), getTemporaryFile(path)].find((candidate) => candidate.exists);
      return file?.textSync() ?? null;
    },

    /** Writes a temporary file and renames it, so that a crash never leaves partial content. */
    writeText(path, text) {
      const temporaryFile = getTemporaryFile(path);
      createParentDirectory(temporaryFile);
      temporaryFile.writeSync(text);
      temporaryFile.moveSync(getFile(path), { overwrite: true });
    },

    /** Moves the temporary file at `sourceUri` to `path`. */
    async importFile(path, sourceUri) {
      const file = getFile(path);
      createParentDirectory(file);
      await new File(sourceUri).move(file, { overwrite: true });
    },

    getFileUri: async (path) => getFile(path).uri,

    /** Returns a value for `FormData.append`. Android needs the MIME `type` and an ASCII `name`. */
    createUploadPart: async (path, { name, type }) => ({ uri: getFile(path).uri, name, type }),

    removeFile: async (path) => deleteIfExists(getFile(path)),

    removeDirectory: async (path) =>
      deleteIfExists(new Directory(Paths.document, ROOT_DIRECTORY_NAME, path)),
  };
}
