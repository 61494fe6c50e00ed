// Text is in localStorage and files are in Cache Storage, so both survive a reload.

const openCache = () => caches.open('files');
const getCacheKey = (path) => `${location.origin}/${path}`;

async function readBlob(path) {
  const response = await (await openCache()).match(getCacheKey(path));
  return response.blob();
}

export function createPreviewStorage() {
  return {
    readText: (path) => localStorage.getItem(path),
    writeText: (path, text) => localStorage.setItem(path, text),

    async importFile(path, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await (await openCache()).put(getCacheKey(path), new Response(blob));
    },

    getFileUri: async (path) => URL.createObjectURL(await readBlob(path)),
    createUploadPart: async (path, { name, type }) =>
      new File([await readBlob(path)], name, { type }),

    async removeFile(path) {
      localStorage.removeItem(path);
      await (await openCache()).delete(getCacheKey(path));
    },

    async removeDirectory(path) {
      for (const key of Object.keys(localStorage)) {
        if (key.startsWith(`${path}/`)) localStorage.removeItem(key);
      }
      const cache = await openCache();
      for (const request of await cache.keys()) {
        if (request.url.startsWith(getCacheKey(`${path}/`))) await cache.delete(request);
      }
    },
  };
}
