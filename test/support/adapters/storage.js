/** `files` maps a path to its text, or to the source URI of an imported file. */
export function createMockStorage() {
  const files = new Map();
  return {
    files,
    readText: (path) => files.get(path) ?? null,
    writeText: jest.fn((path, text) => void files.set(path, text)),
    importFile: async (path, sourceUri) => void files.set(path, sourceUri),
    getFileUri: async (path) => `file:///documents/${path}`,
    createUploadPart: async (path, options) => ({ uri: `file:///documents/${path}`, ...options }),
    removeFile: async (path) => void files.delete(path),
    async removeDirectory(directory) {
      for (const path of files.keys()) {
        if (path.startsWith(`${directory}/`)) files.delete(path);
      }
    },
  };
}
