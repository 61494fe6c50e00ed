import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAttachmentCapacityError, getAttachmentFileError } from '../index.js';

const buildAttachments = (pageCounts) => pageCounts.map((pageCount) => ({ pageCount }));

for (const [mimeType, byteCount, expectedCode] of [
  ['application/pdf', 10_485_760, null],
  ['application/pdf', 10_485_761, 'file_too_large'],
  ['image/png', 0, 'file_empty'],
  ['application/x-hwp', 1000, 'file_type_unsupported'],
]) {
  test(`a file of type ${mimeType} and ${byteCount} bytes gives ${expectedCode}`, () => {
    assert.equal(getAttachmentFileError({ mimeType, byteCount }), expectedCode);
  });
}

for (const [description, pageCounts, addedPageCount, expectedCode] of [
  ['a tenth file', Array(9).fill(1), 1, null],
  ['an eleventh file', Array(10).fill(1), 1, 'too_many_attachments'],
  ['a total of 20 pages', [12, 5], 3, null],
  ['a total of 21 pages', [12, 5], 4, 'too_many_pages'],
]) {
  test(`${description} gives ${expectedCode}`, () => {
    const attachments = buildAttachments(pageCounts);

    assert.equal(getAttachmentCapacityError(attachments, addedPageCount), expectedCode);
  });
}
