export function createMockDocuments() {
  return {
    printPdf: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    printHtml: jest.fn(async () => {}),
    shareHtmlAsPdf: jest.fn(async () => {}),
  };
}
