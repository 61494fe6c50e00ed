/** An `onRequest` hook that keeps documents out of the phone's HTTP cache. */
export async function forbidCaching(_request, reply) {
  reply.header('cache-control', 'no-store');
}

/** An image is sent as a data URL, because a native image loader would cache a URL on disk. */
export function buildImageResponse(mimeType, content) {
  return { dataUrl: `data:${mimeType};base64,${Buffer.from(content).toString('base64')}` };
}
