/** Merges message files by top-level key, so that each can add to `errors` and `notificationTypes`. */
export function mergeMessages(files) {
  const messages = {};
  for (const [key, section] of files.flatMap(Object.entries)) {
    messages[key] = { ...messages[key], ...section };
  }
  return messages;
}
