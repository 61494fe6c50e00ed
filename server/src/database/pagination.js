import { ValidationError } from '../errors.js';
import { compileSchema } from '../plugins/validation.js';
import { defineObject, timestampSchema, uuidSchema } from '../schemas.js';

export const PAGE_SIZE = 20;

/**
 * Defines keyset pagination over the sort keys in `keySchemas` (`{ rowProperty: schema }`).
 * The query selects `PAGE_SIZE + 1` rows after the decoded cursor; the extra row signals a next page.
 */
export function definePagination(keySchemas) {
  const isValidCursor = compileSchema(defineObject(keySchemas));

  function encodeCursor(row) {
    return Buffer.from(JSON.stringify(row, Object.keys(keySchemas))).toString('base64url');
  }

  /** Returns the sort keys of the previous page's last row, or `{}` for the first page. */
  function decodeCursor(cursor) {
    if (!cursor) return {};
    const sortKeys = parseJson(Buffer.from(cursor, 'base64url').toString());
    if (!isValidCursor(sortKeys)) throw new ValidationError({ cursor: 'invalid_format' });
    return sortKeys;
  }

  function buildPage(rows) {
    const items = rows.slice(0, PAGE_SIZE);
    return { items, nextCursor: rows.length > PAGE_SIZE ? encodeCursor(items.at(-1)) : null };
  }

  return { decodeCursor, buildPage };
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** For lists ordered by `created_at` and `id`, in either direction. */
export const createdAtPagination = definePagination({
  createdAt: timestampSchema,
  id: uuidSchema,
});
