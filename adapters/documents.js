import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { AppState, Platform } from 'react-native';

const A4_SIZE = { width: 595, height: 842 };

const getCopyDirectory = () => new Directory(Paths.cache, 'pdfCopies');

function deleteCopies() {
  const directory = getCopyDirectory();
  if (directory.exists) directory.delete();
}

function prepareCopy(fileName) {
  const directory = getCopyDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

function deleteCopiesOnReturn() {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    subscription.remove();
    deleteCopies();
  });
}

/** iOS rejects when the user closes the dialog without printing. */
async function openPrintDialog(options) {
  try {
    await Print.printAsync(options);
  } catch (error) {
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

function shareCopy(file) {
  const options = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
  return Sharing.shareAsync(file.uri, options).finally(deleteCopies);
}

/** Prints and shares PDFs. The phone keeps a copy only while the system dialog needs it. */
export function createDocuments() {
  // A copy remains if the app was terminated while a dialog was open.
  deleteCopies();

  return {
    async printPdf(content, fileName) {
      const file = prepareCopy(fileName);
      await file.write(content);
      // On Android, printAsync resolves before the dialog has read the file.
      const scheduleDeletion = Platform.OS === 'android' ? deleteCopiesOnReturn : deleteCopies;
      await openPrintDialog({ uri: file.uri }).finally(scheduleDeletion);
    },

    async sharePdf(content, fileName) {
      const file = prepareCopy(fileName);
      await file.write(content);
      await shareCopy(file);
    },

    printHtml: (html) => openPrintDialog({ html, ...A4_SIZE }),

    async shareHtmlAsPdf(html, fileName = 'naranhi.pdf') {
      const { uri } = await Print.printToFileAsync({ html, ...A4_SIZE });
      const file = prepareCopy(fileName);
      await new File(uri).move(file, { overwrite: true });
      await shareCopy(file);
    },
  };
}
