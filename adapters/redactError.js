const IDENTIFIER_PATTERN = /^[A-Za-z_]{1,60}$/;
const STACK_FRAME_PATTERN = /^\s+at /;
const URL_QUERY_PATTERN = /\?[^\s:)]*/g;

/**
 * Returns an Error with only the name, the code and the stack frames of `thrownValue`. The message
 * is dropped, because it can quote a URL, a request body or what the user typed.
 */
export function redactError(thrownValue) {
  const { name, code, message, stack } = thrownValue instanceof Error ? thrownValue : new Error();
  const label = [name, code].filter((part) => IDENTIFIER_PATTERN.test(part ?? '')).join(' ');
  const frames = String(stack)
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line))
    .map((line) => line.replace(URL_QUERY_PATTERN, ''));
  return Object.assign(new Error(label), { stack: [label, ...frames].join('\n') });
}
