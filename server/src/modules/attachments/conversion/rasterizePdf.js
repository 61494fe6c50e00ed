import { PDFiumLibrary } from '@hyzyla/pdfium';
import { fitToFaxPage } from './faxPage.js';

const RENDER_OPTIONS = { colorSpace: 'Gray', render: 'bitmap', renderFormFields: true };

let libraryPromise;

/** Yields `{ bitmap, hasText }` at fax resolution for each of `pageIndexes`, or for every page. */
export async function* rasterizePdf(content, pageIndexes) {
  libraryPromise ??= PDFiumLibrary.init();
  const document = await (await libraryPromise).loadDocument(content);
  try {
    for (const pageIndex of pageIndexes ?? Array(document.getPageCount()).keys()) {
      const page = document.getPage(pageIndex);
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const size = fitToFaxPage({ width: originalWidth, height: originalHeight });
      const hasText = page.getText() !== '';
      const { data } = await page.render({ ...size, ...RENDER_OPTIONS });
      yield { bitmap: { pixels: data, ...size }, hasText };
    }
  } catch (error) {
    // A WebAssembly trap can corrupt the instance, which must not fail the next user's file.
    libraryPromise = null;
    throw error;
  } finally {
    document.destroy();
  }
}
