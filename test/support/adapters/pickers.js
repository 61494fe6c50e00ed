const PHOTO = { uri: 'file:///cache/소견서.jpg', mimeType: 'image/jpeg', byteCount: 900_000 };
const PDF = { uri: 'file:///cache/소견서.pdf', mimeType: 'application/pdf', byteCount: 200_000 };

export function createMockPickers() {
  return {
    takePhoto: jest.fn(async () => [PHOTO]),
    pickPhotos: jest.fn(async () => [PHOTO]),
    recoverPhotos: jest.fn(async () => [PHOTO]),
    pickFiles: jest.fn(async () => [PDF]),
  };
}
