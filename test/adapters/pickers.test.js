import * as DocumentPicker from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createPickers } from '@/adapters/pickers';

const mockDeleteFile = jest.fn();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { size: 1000, delete: () => mockDeleteFile(uri) };
  },
}));

const HEIC_ASSET = { uri: 'file:///cache/photo.jpg', mimeType: 'image/heic' };
const pickers = createPickers();

function mockDecoder(renderAsync) {
  ImageManipulator.manipulate.mockReturnValue({ renderAsync, release() {} });
}

function mockSelection(openPicker, ...assets) {
  openPicker.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  mockDecoder(async () => ({
    saveAsync: async ({ format }) => ({ uri: `file:///cache/encoded.${format}` }),
    release() {},
  }));
});

test.each([
  ['image/heic', 'jpeg'],
  ['image/jpeg', 'jpeg'],
  ['image/png', 'png'],
])('encodes a file stated as %s again as %s', async (mimeType, format) => {
  mockSelection(DocumentPicker.getDocumentAsync, { ...HEIC_ASSET, mimeType });

  expect(await pickers.pickFiles()).toEqual([
    { uri: `file:///cache/encoded.${format}`, mimeType: `image/${format}`, byteCount: 1000 },
  ]);
});

test("deletes the camera's copy of the photo", async () => {
  mockSelection(ImagePicker.launchCameraAsync, HEIC_ASSET);

  await pickers.takePhoto();

  expect(mockDeleteFile.mock.calls).toEqual([[HEIC_ASSET.uri]]);
});

test('returns a PDF unchanged', async () => {
  const asset = { uri: 'file:///cache/note.pdf', mimeType: 'application/pdf' };
  mockSelection(DocumentPicker.getDocumentAsync, asset);

  expect(await pickers.pickFiles()).toEqual([{ ...asset, byteCount: 1000 }]);
});

test('returns an image that cannot be decoded unchanged', async () => {
  mockSelection(ImagePicker.launchImageLibraryAsync, HEIC_ASSET);
  mockDecoder(() => Promise.reject(new Error('The image cannot be decoded')));

  expect(await pickers.pickPhotos()).toEqual([{ ...HEIC_ASSET, byteCount: 1000 }]);
});

test('returns no file when the user cancels', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickers.pickPhotos()).toEqual([]);
});

test.each([
  [{ canceled: false, assets: [HEIC_ASSET] }, 1],
  [null, 0],
])('recovers from the pending result %j %i photos', async (pendingResult, expectedCount) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await pickers.recoverPhotos()).toHaveLength(expectedCount);
});

test('does not open the camera without permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(pickers.takePhoto()).rejects.toMatchObject({ code: 'camera_permission_denied' });

  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});
