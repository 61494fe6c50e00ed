/** An image is sent as a data URL, because a native image loader would cache a URL on disk. */
export function buildImageResponse(mimeType, content) {
  return { dataUrl: `data:${mimeType};base64,${Buffer.from(content).toString('base64')}` };
}
