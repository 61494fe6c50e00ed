import { getSeoulDate } from '@naranhi/domain';
import { ApiError, NotFoundError, ValidationError } from '../../errors.js';
import { assertEditable, getApplication } from '../applications/service.js';
import { lockDraft } from '../attachments/service.js';
import { runInWorker } from '../attachments/workerPool.js';
import { loadPacketContent } from './packetContent.js';
import * as repository from './repository.js';

const WORKER_URL = new URL('rendering/worker.js', import.meta.url);

/** A packet of an earlier day is not reused, because the form states the date. */
async function findReusablePacket(database, application, today) {
  const packet = await repository.findCurrentPacket(database, application);
  return packet && getSeoulDate(packet.createdAt) === today ? packet : null;
}

function storePacket(database, applicationKey, packet) {
  return database.runTransaction(async (transaction) => {
    const draft = await lockDraft(transaction, applicationKey);
    if (draft.contentRevision !== packet.contentRevision) {
      throw new ApiError(409, 'packet_outdated', 'The draft changed while its packet was rendered');
    }
    const concurrentPacket = await findReusablePacket(
      transaction,
      draft,
      getSeoulDate(packet.createdAt),
    );
    return concurrentPacket ?? repository.replacePacket(transaction, packet);
  });
}

/** Renders and stores the PDF of a complete draft. An unchanged draft keeps its packet. */
export async function createPacket(dependencies, applicationKey) {
  const { database, cipher, clock } = dependencies;
  const createdAt = clock.now();
  const today = getSeoulDate(createdAt);
  const application = await getApplication(dependencies, applicationKey);
  assertEditable(application);
  const content = await loadPacketContent(dependencies, application, today);

  const reusablePacket = await findReusablePacket(database, application, today);
  if (reusablePacket) return reusablePacket;

  const { fieldErrors, pdf, pageCount } = await runInWorker(WORKER_URL, 'renderPacket', content);
  if (fieldErrors) throw new ValidationError(fieldErrors);
  return storePacket(database, applicationKey, {
    applicationId: application.id,
    contentRevision: application.contentRevision,
    regionCode: content.regionCode,
    pageCount,
    encryptedPdf: cipher.encryptBuffer(pdf),
    createdAt,
  });
}

/** Returns `{ pdf, pageCount }`. Throws a 404 if the packet is erased or older than the draft. */
export async function getPacket(dependencies, applicationKey) {
  const application = await getApplication(dependencies, applicationKey);
  const packet = await repository.findCurrentPacket(dependencies.database, application);
  if (!packet) throw new NotFoundError('Packet');
  return {
    pdf: dependencies.cipher.decryptBuffer(packet.encryptedPdf),
    pageCount: packet.pageCount,
  };
}

/** Returns `{ png, pageCount }`. */
export async function getPacketPage(dependencies, applicationKey, pageNumber) {
  const { pdf, pageCount } = await getPacket(dependencies, applicationKey);
  if (pageNumber > pageCount) throw new NotFoundError('Page');
  return { png: await runInWorker(WORKER_URL, 'renderPagePng', { pdf, pageNumber }), pageCount };
}
