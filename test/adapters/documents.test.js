import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';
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
  mockFiles.clear();
  Print.printAsync.mockResolvedValue();
});

afterEach(() => jest.restoreAllMocks());

function recordSharedContents() {
  const contents = [];
  Sharing.shareAsync.mockImplementation(async (uri) => contents.push(mockFiles.get(uri)));
  return contents;
}

test('shares a PDF and then deletes its copy', async () => {
  const sharedContents = recordSharedContents();

  await documents.sharePdf('%PDF', 'application.pdf');

  expect(sharedContents).toEqual(['%PDF']);
  expect(mockFiles.size).toBe(0);
});

test('deletes the copy when sharing fails', async () => {
  Sharing.shareAsync.mockRejectedValue(new Error('Sharing failed'));

  await expect(documents.sharePdf('%PDF', 'application.pdf')).rejects.toThrow('Sharing failed');

  expect(mockFiles.size).toBe(0);
});

test('shares HTML as a PDF and then deletes it', async () => {
  const sharedContents = recordSharedContents();
  mockFiles.set('file:///cache/Print/1.pdf', '%PDF');
  Print.printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/1.pdf' });

  await documents.shareHtmlAsPdf('<p>Summary</p>');

  expect(sharedContents).toEqual(['%PDF']);
  expect(mockFiles.size).toBe(0);
});

test('on iOS, closing the print dialog is no error and deletes the copy', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Print.printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await documents.printPdf('%PDF', 'application.pdf');

  expect(mockFiles.size).toBe(0);
});

test('on Android, the printed copy stays until the app is active again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await documents.printPdf('%PDF', 'application.pdf');
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  notifyAppState('background');
  expect(mockFiles.size).toBe(1);

  notifyAppState('active');
  expect(mockFiles.size).toBe(0);
});

test('deletes at start a copy that a terminated run left', () => {
  mockFiles.set('file:///cache/pdfCopies/application.pdf', '%PDF');

  createDocuments();

  expect(mockFiles.size).toBe(0);
});
