function openFileChooser(attributes) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...input.files].map((file) => ({
          uri: URL.createObjectURL(file),
          mimeType: file.type,
          byteCount: file.size,
        })),
      );
    input.click();
  });
}

/** Every source opens the browser's file chooser. Set `isCameraDenied` to refuse the camera. */
export function createPreviewPickers() {
  const pickers = {
    isCameraDenied: false,
    async takePhoto() {
      if (!pickers.isCameraDenied) return openFileChooser({ accept: 'image/*' });
      throw Object.assign(new Error('isCameraDenied is set'), { code: 'camera_permission_denied' });
    },
    pickPhotos: () => openFileChooser({ accept: 'image/*', multiple: true }),
    recoverPhotos: async () => [],
    pickFiles: () => openFileChooser({ accept: 'image/*,application/pdf', multiple: true }),
  };
  return pickers;
}
