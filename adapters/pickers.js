import { MAX_ATTACHMENT_COUNT } from '@naranhi/domain';
import * as DocumentPicker from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const PDF_MIME_TYPE = 'application/pdf';

// More than the 2292 lines of a fax page, and small enough for a slow connection.
const MAX_IMAGE_SIZE = { maxWidth: 3000, maxHeight: 3000 };
const JPEG_QUALITY = 0.85;

class CameraPermissionError extends Error {
  code = 'camera_permission_denied';
}

/** A photo can be HEIC whatever its name. A PNG stays one, because JPEG has no transparency. */
async function encodeImage({ uri, mimeType }) {
  const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(uri, MAX_IMAGE_SIZE);
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format, compress: JPEG_QUALITY })
    .finally(() => image.release());
  // `uri` is the picker's copy in the cache directory, not the user's original.
  new File(uri).delete();
  return { uri: result.uri, mimeType: `image/${format}` };
}

/** An image that the phone cannot decode stays as it is, so that the server names the cause. */
async function convertAsset(asset) {
  const { uri, mimeType } =
    asset.mimeType === PDF_MIME_TYPE ? asset : await encodeImage(asset).catch(() => asset);
  return { uri, mimeType, byteCount: new File(uri).size };
}

/** Converts one asset at a time, because a decoded photo takes tens of megabytes. */
async function convertAssets({ assets }) {
  const files = [];
  for (const asset of assets ?? []) files.push(await convertAsset(asset));
  return files;
}

/**
 * Each method resolves to temporary files, `{ uri, mimeType, byteCount }`, or to none if the user
 * cancels. The system's photo and file pickers need no permission.
 */
export function createPickers() {
  return {
    async takePhoto() {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) throw new CameraPermissionError('The camera permission is not granted');
      return convertAssets(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
    },

    async pickPhotos() {
      const result = await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: MAX_ATTACHMENT_COUNT,
      });
      return convertAssets(result);
    },

    /** Android can destroy the app's activity while the camera is open, and keeps the result. */
    async recoverPhotos() {
      return convertAssets((await ImagePicker.getPendingResultAsync()) ?? {});
    },

    async pickFiles() {
      const result = await DocumentPicker.getDocumentAsync({
        type: [PDF_MIME_TYPE, 'image/jpeg', 'image/png', 'image/heic'],
        multiple: true,
        copyToCacheDirectory: true,
      });
      return convertAssets(result);
    },
  };
}
