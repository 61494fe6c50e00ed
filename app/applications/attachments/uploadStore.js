import { create } from 'zustand';

/**
 * The picked files that the server does not have yet, oldest first. An upload is
 * `{ id, applicationId, kind, mimeType, status, errorCode }`. Its `status` is `waiting`, `failed`
 * (sent again automatically) or `refused`. `pickerTarget` is the `{ applicationId, kind }` for
 * which a picker is open.
 */
export const uploadStore = {
  name: 'attachmentUploads',
  version: 1,
  initialState: { uploads: [], pickerTarget: null },
  createActions: (set, get) => ({
    addUpload: (upload) => set({ uploads: [...get().uploads, upload] }),

    updateUpload: (uploadId, changes) =>
      set({
        uploads: get().uploads.map((upload) =>
          upload.id === uploadId ? { ...upload, ...changes } : upload,
        ),
      }),

    removeUpload: (uploadId) => set({ uploads: get().uploads.filter(({ id }) => id !== uploadId) }),

    countUnsyncedItems: () => get().uploads.filter(isUploadPending).length,
  }),
};

export function isUploadPending({ status }) {
  return status !== 'refused';
}

/** The upload that is in flight. It changes too often to be persisted. */
export const useUploadProgress = create(() => ({ uploadId: null, fraction: 0 }));
