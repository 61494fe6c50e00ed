import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import { createDocuments } from '@/adapters/documents';

const mockFiles = new Map();

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function Entry(...segments) {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    const listDescendants = () => [...mockFiles.keys()].filter((key) => key.startsWith(uri));
    return {
      uri,
      exists: listDescendants().length > 0,
      create() {},
      delete: () => listDescendants().forEach((key) => mockFiles.delete(key)),
      write: async (content) => mockFiles.set(uri, content),
      async move(destination) {
        mockFiles.set(destination.uri, mockFiles.get(uri));
        mockFiles.delete(uri);
      },
    };
  }
  return { Directory: Entry, File: Entry, Paths: { cache: 'file:///cache' } };
});

const documents = createDocuments();

beforeEach(() => {
  jest.useFakeTimers();
  mockFiles.clear();
  Sharing.shareAsync.mockResolvedValue();
  Print.printAsync.mockResolvedValue();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function recordSharedContents() {
  const contents = [];
  Sharing.shareAsync.mockImplementation(async (uri) => contents.push(mockFiles.get(uri)));
  return contents;
}

test('shares a PDF and then deletes its copy', async () => {
  const sharedContents = recordSharedContents();

  await documents.sharePdf('%PDF', 'application.pdf');
  jest.runAllTimers();

  expect(sharedContents).toEqual(['%PDF']);
  expect(mockFiles.size).toBe(0);
});

test('deletes the copy when sharing fails', async () => {
  Sharing.shareAsync.mockRejectedValue(new Error('Sharing failed'));

  await expect(documents.sharePdf('%PDF', 'application.pdf')).rejects.toThrow('Sharing failed');
  jest.runAllTimers();

  expect(mockFiles.size).toBe(0);
});

test('shares HTML as a PDF and then deletes it', async () => {
  const sharedContents = recordSharedContents();
  mockFiles.set('file:///cache/Print/1.pdf', '%PDF');
  Print.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });

  await documents.shareHtmlAsPdf('<p>Summary</p>');
  jest.runAllTimers();

  expect(sharedContents).toEqual(['%PDF']);
  expect(mockFiles.size).toBe(0);
});

test('on iOS, closing the print dialog is no error and deletes the copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await documents.printPdf('%PDF', 'application.pdf');

  expect(mockFiles.size).toBe(0);
});

test.each(['printPdf', 'sharePdf'])('on Android, %s keeps the copy for 5 minutes', async (name) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await documents[name]('%PDF', 'application.pdf');

  jest.advanceTimersByTime(5 * 60_000 - 1);
  expect(mockFiles.size).toBe(1);

  jest.advanceTimersByTime(1);
  expect(mockFiles.size).toBe(0);
});

test("on Android, an earlier copy's deletion does not remove a later copy", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await documents.sharePdf('%PDF', 'application.pdf');
  jest.advanceTimersByTime(4 * 60_000);

  await documents.sharePdf('%PDF', 'application.pdf');
  jest.advanceTimersByTime(4 * 60_000);

  expect(mockFiles.size).toBe(1);
});

test('deletes at start a copy that a terminated run left', () => {
  mockFiles.set('file:///cache/pdfCopies/application.pdf', '%PDF');

  createDocuments();

  expect(mockFiles.size).toBe(0);
});
