/**
 * Runs `callback` concurrently on `parts`, which are in recording order, and keeps that order. The
 * last part is the longest, so it starts first.
 */
export async function mapLongestFirst(parts, callback) {
  return (await Promise.all(parts.toReversed().map(callback))).toReversed();
}
