/** Downloads each document instead of opening a system dialog, and records it. */
export function createPreviewDocuments() {
  const openedDocuments = [];

  async function downloadDocument(action, content, fileName) {
    openedDocuments.push({ action, content, fileName });
    const href = URL.createObjectURL(new Blob([content]));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  }

  return {
    openedDocuments,
    printPdf: (content, fileName) => downloadDocument('print', content, fileName),
    sharePdf: (content, fileName) => downloadDocument('share', content, fileName),
    printHtml: (html) => downloadDocument('print', html, 'document.html'),
    shareHtmlAsPdf: (html) => downloadDocument('share', html, 'document.html'),
  };
}
