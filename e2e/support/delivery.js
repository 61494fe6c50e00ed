import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { buildApplicationFields } from '../../server/dev/fixtures/applications.js';
import { reviewDraft } from '../../server/dev/fixtures/packets.js';
import { findDistrict } from '../../server/src/modules/addresses/regions.js';
import { createCard, createUser, sendDevRequest } from './api.js';
import { navigateTo, openApp } from './app.js';

/**
 * Creates a family with a reviewed draft. Tests share one server, so a test that changes the fax
 * outcome or the confirmation passes a `regionCode` whose branch no other test uses.
 */
export async function createReviewedDraft(regionCode = '52111') {
  const user = await createUser();
  const { sendRequest } = user;
  const { id: cardId } = await createCard(user);
  const applicationId = randomUUID();
  const url = `/applications/${applicationId}`;
  const { province, name, neighborhoods } = findDistrict(regionCode);
  const address = `${province} ${name} ${neighborhoods[0].name} 1`;
  const formData = { applicant: { registeredAddress: { address, regionCode } } };

  await sendRequest('PUT', url, buildApplicationFields({ cardId, formData }));
  const packet = await reviewDraft(sendRequest, applicationId);
  const { faxNumber } = await sendRequest('GET', `/branch-routes/${regionCode}`);
  const getDelivery = () => sendRequest('GET', `${url}/delivery`);

  return {
    user,
    cardId,
    applicationId,
    url,
    getDelivery,
    sendPacket: () => sendRequest('POST', `${url}/send`, { packetId: packet.id }),
    setFaxOutcome: (outcome) => sendDevRequest('PUT', `/fax-outcomes/${faxNumber}`, { outcome }),
    removeConfirmation: () => sendDevRequest('DELETE', `/branch-confirmations/${regionCode}`),
    waitForStatus: (status) =>
      expect.poll(getDelivery, { timeout: 60_000 }).toMatchObject({ status }),
  };
}

export async function createSentApplication() {
  const application = await createReviewedDraft();
  await application.sendPacket();
  await application.waitForStatus('sent');
  return application;
}

export async function openStatus(page, { user, applicationId }) {
  await openApp(page, user);
  await navigateTo(page, 'ApplicationStatus', { applicationId });
}
