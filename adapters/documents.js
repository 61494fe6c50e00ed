import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

const A4_SIZE = { width: 595, height: 842 };
const ANDROID_DELETION_DELAY_MS = 5 * 60_000;

let deletionTimeoutId;

const getCopyDirectory = () => new Directory(Paths.cache, 'pdfCopies');

function deleteCopies() {
  const directory = getCopyDirectory();
  if (directory.exists) directory.delete();
}

function prepareCopy(fileName) {
  clearTimeout(deletionTimeoutId);
  const directory = getCopyDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** On Android, printing and sharing can resolve before the other app has read the file. */
function scheduleDeletion() {
  if (Platform.OS === 'ios') deleteCopies();
  else deletionTimeoutId = setTimeout(deleteCopies, ANDROID_DELETION_DELAY_MS);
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
  return Sharing.shareAsync(file.uri, options).finally(scheduleDeletion);
}

/** Prints and shares PDFs. The phone keeps a copy only while another app may need it. */
export function createDocuments() {
  // A copy remains if the app was terminated before its deletion.
  deleteCopies();

  return {
    async printPdf(content, fileName) {
      const file = prepareCopy(fileName);
      await file.write(content);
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
