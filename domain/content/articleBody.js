const HEADING_PATTERN = /^#{1,3}\s+/;
const LIST_MARKER_PATTERN = /^(?:[-*•·]|(\d{1,2})[.)])\s+/;

function parseLine(line) {
  if (HEADING_PATTERN.test(line))
    return { type: 'heading', text: line.replace(HEADING_PATTERN, '') };

  const [prefix, itemNumber] = LIST_MARKER_PATTERN.exec(line) ?? [];
  if (!prefix) return { type: 'paragraph', text: line };
  return {
    type: 'listItem',
    marker: itemNumber ? `${itemNumber}.` : '•',
    text: line.slice(prefix.length),
  };
}

/**
 * Returns one block for each non-empty line of `body`. `# ` starts a heading, and `- ` or `1. ` a
 * list item. Nothing else is markup.
 */
export function parseArticleBody(body) {
  return body
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseLine);
}

/** Returns the first paragraph of `body`. */
export function getArticleSummary(body) {
  return parseArticleBody(body).find(({ type }) => type === 'paragraph')?.text ?? '';
}
